import { findChangedJobFields, subtractIds } from "@ridgeboard/domain/jobs/job-changes";
import type { Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { assertJobVersion } from "@ridgeboard/domain/jobs/job-transitions";

import type { CommandContext, CompanyTransactionContext } from "../../platform/http/command";
import { createNotifications } from "../notifications/create-notifications";
import { buildJobSearchText } from "./build-job-search-text";
import { checkAssignments } from "./check-assignments";
import { readJob } from "./get-job";
import { lockVisibleJob } from "./job-access";
import { saveJobChange } from "./save-job-change";

export async function updateJob(context: CommandContext<typeof jobRoutes.updateJob>): Promise<Job> {
  const { transaction, actor, params } = context;
  const { version, ...edits } = context.body;
  assertJobVersion(await lockVisibleJob(context, params.id), version);

  const oldJob = await readJob(transaction, actor.companyId, params.id);
  const newJob = { ...oldJob, ...edits };
  const changedFields = findChangedJobFields(oldJob, newJob);
  if (changedFields.length === 0) return oldJob;

  // An archived warehouse or a deactivated member may stay on the job, but cannot be added.
  await checkAssignments(context, {
    warehouseIds: subtractIds(newJob.warehouseIds, oldJob.warehouseIds),
    memberIds: subtractIds(newJob.memberIds, oldJob.memberIds),
  });
  await saveJobChange(context, params.id, {
    columns: { ...edits, searchText: buildJobSearchText(newJob) },
    event: { kind: "job_updated", payload: { fields: changedFields } },
  });
  await notifyTeam(context, oldJob, newJob);
  return readJob(transaction, actor.companyId, params.id);
}

async function notifyTeam(
  context: CompanyTransactionContext,
  oldJob: Job,
  newJob: Job,
): Promise<void> {
  const addedIds = subtractIds(newJob.memberIds, oldJob.memberIds);
  const target = { targetId: newJob.id, payload: { targetName: newJob.title } };
  await createNotifications(context, {
    ...target,
    event: "job_assigned",
    recipients: { userIds: addedIds },
  });
  await createNotifications(context, {
    ...target,
    event: "job_updated",
    recipients: { userIds: subtractIds(newJob.memberIds, addedIds) },
  });
  // A removed member may no longer see the job, so the job's own change event skips them.
  for (const userId of subtractIds(oldJob.memberIds, newJob.memberIds)) {
    context.publishChange({
      topics: ["jobs", "notifications"],
      companyId: newJob.companyId,
      userId,
    });
  }
}
