import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import type { JobReport, ReportJob, ReportNote } from "./job-report";

export const MAX_REPORT_NOTES = 100;

export async function readReportJob(database: Database, jobId: string): Promise<ReportJob> {
  const { rows } = await sql<ReportJob>`
    select jobs.number, jobs.title, jobs.status, jobs.address, jobs.customer_name,
      jobs.customer_phone, jobs.planned_start, companies.name as company_name,
      array(
        select display_name from users where id = any(jobs.member_ids) order by search_text, id
      ) as member_names,
      (select min(at) from job_activity where job_id = jobs.id and kind = 'job_started') as started_at,
      (select max(at) from qc_reviews where job_id = jobs.id and decision = 'approved') as completed_at
    from jobs join companies on companies.id = jobs.company_id
    where jobs.id = ${jobId}
  `.execute(database);
  const [job] = rows;
  if (!job) throw new ApiError("not_found");
  return job;
}

/** Reads the newest MAX_REPORT_NOTES notes, oldest first. */
export async function readReportNotes(
  database: Database,
  jobId: string,
): Promise<Pick<JobReport, "notes" | "omittedNoteCount">> {
  const { rows } = await sql<ReportNote & { noteCount: number }>`
    select users.display_name as author_name, payload ->> 'text' as text, at,
      (count(*) over ())::integer as note_count
    from job_activity join users on users.id = actor_id
    where job_id = ${jobId} and kind = 'note_added'
    order by at desc
    limit ${MAX_REPORT_NOTES}
  `.execute(database);
  const noteCount = rows[0]?.noteCount ?? 0;
  return { notes: rows.toReversed(), omittedNoteCount: noteCount - rows.length };
}
