import type { Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { sql } from "kysely";

import type { CommandContext } from "../../platform/http/command";
import { createNotifications } from "../notifications/create-notifications";
import { buildJobSearchText } from "./build-job-search-text";
import { checkAssignments } from "./check-assignments";
import { readJob } from "./get-job";
import { recordJobActivity } from "./record-job-activity";

export async function createJob(context: CommandContext<typeof jobRoutes.createJob>): Promise<Job> {
  const { transaction, actor, body } = context;
  await checkAssignments(context, body);

  // Serializes a company's creates until the commit, so job numbers have no duplicates or gaps.
  const lockName = `job_number:${actor.companyId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
  const { id } = await transaction
    .insertInto("jobs")
    .values({
      ...body,
      companyId: actor.companyId,
      number: sql`(select coalesce(max(number), 0) + 1 from jobs where company_id = ${actor.companyId})`,
      searchText: buildJobSearchText(body),
      createdBy: actor.userId,
    })
    .returning("id")
    .executeTakeFirstOrThrow();

  await recordJobActivity(context, id, [{ kind: "job_created", payload: {} }]);
  await createNotifications(context, {
    event: "job_assigned",
    targetId: id,
    payload: { targetName: body.title },
    recipients: { userIds: body.memberIds },
  });
  return readJob(transaction, actor.companyId, id);
}
