import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { JOB_TRANSITIONS, type TransitionTarget } from "@ridgeboard/domain/jobs/job-transitions";

import type { CommandContext, CompanyTransactionContext } from "../../platform/http/command";
import { createNotifications } from "../notifications/create-notifications";
import { readJob } from "./get-job";
import { assertJobVersion, lockVisibleJob, type VisibleJob } from "./job-access";
import { saveJobChange } from "./save-job-change";

const EVENT_BY_TARGET = { in_progress: "job_started", qc: "job_sent_to_qc" } as const;

export async function transitionJob(
  context: CommandContext<typeof jobRoutes.transitionJob>,
): Promise<Job> {
  const job = await lockVisibleJob(context, context.params.id);
  await applyTransition(context, job, context.body);
  return readJob(context.transaction, context.actor.companyId, job.id);
}

/** Checks and makes a transition of the locked `job`, with its activity and notifications. */
export async function applyTransition(
  context: CompanyTransactionContext,
  job: VisibleJob,
  { to, version }: { readonly to: TransitionTarget; readonly version: number },
): Promise<void> {
  const transition = JOB_TRANSITIONS[to];
  if (!transition.isAllowed(context.actor, job)) throw new ApiError("forbidden");
  assertJobVersion(job, version);
  if (job.status !== transition.from) throw new ApiError("invalid_state");

  const event = EVENT_BY_TARGET[to];
  await saveJobChange(context, job.id, {
    columns: { status: to },
    event: { kind: event, payload: {} },
  });
  await createNotifications(context, {
    event,
    targetId: job.id,
    payload: { targetName: job.title },
    recipients: { userIds: job.memberIds, roleKind: to === "qc" ? "qc" : undefined },
  });
}
