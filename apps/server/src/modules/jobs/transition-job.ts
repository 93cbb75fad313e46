import type { Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import {
  assertTransitionAllowed,
  JOB_TRANSITIONS,
  type TransitionRequest,
} from "@ridgeboard/domain/jobs/job-transitions";

import type { CommandContext, CompanyTransactionContext } from "../../platform/http/command";
import { createNotifications } from "../notifications/create-notifications";
import { readJob } from "./get-job";
import { lockVisibleJob, type VisibleJob } from "./job-access";
import { saveJobChange } from "./save-job-change";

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
  { to, version }: TransitionRequest,
): Promise<void> {
  assertTransitionAllowed(context.actor, job, { to, version });

  const { event } = JOB_TRANSITIONS[to];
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
