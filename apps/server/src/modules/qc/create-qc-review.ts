import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { assertJobVersion } from "@ridgeboard/domain/jobs/job-transitions";
import type { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import { STATUS_AFTER_REVIEW } from "@ridgeboard/domain/qc/qc-rules";
import type { QcReview } from "@ridgeboard/domain/qc/qc-schemas";

import type { CommandContext } from "../../platform/http/command";
import { lockVisibleJob } from "../jobs/job-access";
import { saveJobChange } from "../jobs/save-job-change";
import { createNotifications } from "../notifications/create-notifications";
import { insertResults } from "./insert-results";
import { readQcReviews } from "./list-qc-reviews";

export async function createQcReview(
  context: CommandContext<typeof qcRoutes.createQcReview>,
): Promise<QcReview> {
  const { transaction, services, actor } = context;
  const { decision, notes, version } = context.body;
  const job = await lockVisibleJob(context, context.params.id);
  assertJobVersion(job, version);
  if (job.status !== "qc") throw new ApiError("invalid_state");

  const event = `qc_${decision}` as const;
  await saveJobChange(context, job.id, {
    columns: { status: STATUS_AFTER_REVIEW[decision], wasRejected: decision === "rejected" },
    event: { kind: event, payload: { notes } },
  });
  await createNotifications(context, {
    event,
    targetId: job.id,
    payload: { targetName: job.title, notes },
    recipients: { userIds: job.memberIds },
  });
  const { id: reviewId } = await transaction
    .insertInto("qcReviews")
    .values({
      companyId: actor.companyId,
      jobId: job.id,
      reviewerId: actor.userId,
      decision,
      notes,
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  await insertResults(context, reviewId);

  const reviews = await readQcReviews(transaction, services.settings, job.id);
  const review = reviews.find(({ id }) => id === reviewId);
  if (!review) throw new Error(`Review ${reviewId} is missing after its insert`);
  return review;
}
