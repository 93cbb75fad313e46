import { findChangedJobFields } from "@ridgeboard/domain/jobs/job-changes";
import type { Job, TeamMember } from "@ridgeboard/domain/jobs/job-routes";
import { getJobVisibility } from "@ridgeboard/domain/jobs/job-rules";
import { useState } from "react";

import { useFormat } from "../../i18n/use-format";
import { useDraft } from "../../state/use-draft";
import { useCompany, useProfile } from "../../state/use-session";
import { buildEmptyValues, buildJobValues, type JobFormValues } from "./job-form";

/** The saved state that an edit started from. A new job has empty values and version 0. */
export interface EditBase {
  readonly values: JobFormValues;
  readonly version: number;
}

interface JobDraft {
  readonly base: EditBase;
  readonly values: JobFormValues;
  readonly stepKey: string;
  /** Outlives a restart, so that a create whose reply was lost makes no second job. */
  readonly idempotencyKey: string;
}

interface JobDraftStore {
  /** The draft that was stored when the wizard opened. */
  readonly restoredDraft: JobDraft | undefined;
  /** The base for an edit that starts now. */
  readonly currentBase: EditBase;
  /** Stores `draft` if it differs from its base, and removes the stored draft otherwise. */
  readonly storeDraft: (draft: JobDraft) => void;
  readonly discardDraft: () => void;
}

export function useJobDraft(job: Job | undefined): JobDraftStore {
  const { getToday } = useFormat();
  const defaultTeam = useDefaultTeam();
  const { draft, saveDraft, clearDraft } = useDraft<JobDraft>(`job:${job?.id ?? "new"}`);
  const [restoredDraft, setRestoredDraft] = useState(draft);

  return {
    restoredDraft,
    currentBase: job
      ? buildEditBase(job)
      : { values: buildEmptyValues(getToday(), defaultTeam), version: 0 },
    storeDraft: (nextDraft) => {
      const hasChanges = findChangedJobFields(nextDraft.base.values, nextDraft.values).length > 0;
      if (hasChanges) saveDraft(nextDraft);
      else clearDraft();
    },
    discardDraft: () => {
      clearDraft();
      setRestoredDraft(undefined);
    },
  };
}

export function buildEditBase(job: Job): EditBase {
  return { values: buildJobValues(job), version: job.version };
}

/** A user who sees only assigned jobs starts on the team, or would lose the job on saving it. */
function useDefaultTeam(): TeamMember[] {
  const { id, displayName } = useProfile().user;
  const { role } = useCompany();
  if (getJobVisibility(role) !== "assigned") return [];
  return [{ id, displayName, roleKind: role.kind, roleName: role.name, active: true }];
}
