export const documentsMigration = /* sql */ `
-- A row's files are in the file store, under keys derived from company_id and id.
create table documents (
  id uuid primary key,
  company_id uuid not null,
  job_id uuid not null,
  name text not null,
  mime text not null check (mime in ('application/pdf', 'image/jpeg', 'image/png')),
  size_bytes integer not null check (size_bytes > 0),
  width integer,
  height integer,
  tag text check (tag in ('before', 'during', 'after')),
  caption text not null default '',
  uploaded_by uuid not null,
  created_at timestamptz not null default clock_timestamp(),
  unique (company_id, id),
  foreign key (company_id, job_id) references jobs (company_id, id),
  foreign key (company_id, uploaded_by) references memberships
);
create index documents_by_job on documents (job_id, created_at, id);
`;
