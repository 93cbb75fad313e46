import { getJobVisibility } from "@ridgeboard/domain/jobs/job-rules";
import { sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import type { CompanyActor } from "../../platform/http/authenticate";
import { isJobVisibleTo } from "../jobs/job-access";

interface JobTotals {
  readonly jobCount: number;
  readonly completedCount: number;
  readonly cost: string;
}

/** Sums the company's shards for a viewer of all jobs, and the visible jobs for anyone else. */
export function getJobTotals(database: Database, actor: CompanyActor): Promise<JobTotals> {
  const subtotals =
    getJobVisibility(actor.role) === "all"
      ? sql`(select * from job_totals where company_id = ${actor.companyId})`
      : sql`(
          select 1 as job_count, (status = 'completed')::integer as completed_count, cost
          from jobs where ${isJobVisibleTo(actor)}
        )`;
  return database
    .selectFrom(subtotals.as("subtotals"))
    .select([
      sql<number>`coalesce(sum(job_count), 0)::integer`.as("jobCount"),
      sql<number>`coalesce(sum(completed_count), 0)::integer`.as("completedCount"),
      sql<string>`round(coalesce(sum(cost), 0), 2)`.as("cost"),
    ])
    .executeTakeFirstOrThrow();
}
