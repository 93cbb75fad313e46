export const qcMigration = /* sql */ `
create table qc_reviews (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  job_id uuid not null,
  reviewer_id uuid not null,
  decision text not null check (decision in ('approved', 'rejected')),
  notes text not null,
  at timestamptz not null default clock_timestamp(),
  constraint qc_rejection_has_notes check (decision = 'approved' or notes <> ''),
  unique (company_id, id),
  foreign key (company_id, job_id) references jobs (company_id, id),
  foreign key (company_id, reviewer_id) references memberships
);
create index qc_reviews_by_job on qc_reviews (job_id, at);
`;
