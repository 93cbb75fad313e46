import type { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { canAttachToJob } from "@ridgeboard/domain/jobs/job-rules";

import type { CommandContext } from "../../platform/http/command";
import { lockVisibleJob } from "../jobs/job-access";
import { recordJobActivity } from "../jobs/record-job-activity";

export async function addNote(
  context: CommandContext<typeof documentRoutes.addNote>,
): Promise<Record<string, never>> {
  const job = await lockVisibleJob(context, context.params.id);
  if (!canAttachToJob(context.actor, job)) throw new ApiError("forbidden");
  await recordJobActivity(context, job.id, [{ kind: "note_added", payload: context.body }]);
  return {};
}
