import type { JobEvent } from "@ridgeboard/domain/jobs/job-activity";
import { sql, type Updateable } from "kysely";

import type { CompanyTransactionContext } from "../../platform/http/command";
import { recordJobActivity } from "./record-job-activity";
import type { JobsTables } from "./tables";

interface JobChange {
  readonly columns: Updateable<JobsTables["jobs"]>;
  readonly event: JobEvent;
}

/** Writes an edit or a status change to a locked job, increments its version and logs `event`. */
export async function saveJobChange(
  context: CompanyTransactionContext,
  jobId: string,
  { columns, event }: JobChange,
): Promise<void> {
  await context.transaction
    .updateTable("jobs")
    .set({ ...columns, version: sql`version + 1`, updatedAt: sql`clock_timestamp()` })
    .where("id", "=", jobId)
    .execute();
  await recordJobActivity(context, jobId, [event]);
}
