import type pg from "pg";

/** Moves each started job's history to its planned start, and the opening stock before them all. */
export async function backdateJobHistory(client: pg.Client): Promise<void> {
  // The statements of one query are one transaction, so no other session sees the ledger writable.
  await client.query(`
    create temporary table job_ages on commit drop as
    select jobs.id as job_id,
      ((now() at time zone companies.time_zone)::date - planned_start) * interval '1 day' as age
    from jobs join companies on companies.id = jobs.company_id
    where status <> 'created';

    update jobs set created_at = created_at - age from job_ages where job_id = jobs.id;
    update job_activity set at = at - age from job_ages where job_ages.job_id = job_activity.job_id;
    update qc_reviews set at = at - age from job_ages where job_ages.job_id = qc_reviews.job_id;
    update documents set created_at = created_at - age
    from job_ages where job_ages.job_id = documents.job_id;

    alter table ledger_entries disable trigger reject_ledger_change;
    update ledger_entries set at = at - age
    from job_ages where job_ages.job_id = ledger_entries.job_id;
    update ledger_entries set at = at - (select max(age) from job_ages) where job_id is null;
    alter table ledger_entries enable trigger reject_ledger_change;
  `);
}
