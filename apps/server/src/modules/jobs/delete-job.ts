import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { canDeleteJob } from "@ridgeboard/domain/jobs/job-rules";

import type { CommandContext } from "../../platform/http/command";
import { lockVisibleJob } from "./job-access";
import { saveJobChange } from "./save-job-change";

export async function deleteJob(
  context: CommandContext<typeof jobRoutes.deleteJob>,
): Promise<Record<string, never>> {
  const { transaction, actor } = context;
  const job = await lockVisibleJob(context, context.params.id);
  if (!canDeleteJob(actor.role, job)) throw new ApiError("completed_job_not_deletable");

  const unreturnedLine = await transaction
    .selectFrom("jobLines")
    .select("materialId")
    .where("jobId", "=", job.id)
    .where("netQuantity", ">", "0")
    .limit(1)
    .executeTakeFirst();
  if (unreturnedLine) throw new ApiError("job_has_unreturned_materials");

  await saveJobChange(context, job.id, {
    columns: { archived: true },
    event: { kind: "job_deleted", payload: {} },
  });
  // The job's notifications are hidden with it.
  context.publishChange({ topics: ["notifications"], companyId: actor.companyId, jobId: job.id });
  return {};
}
