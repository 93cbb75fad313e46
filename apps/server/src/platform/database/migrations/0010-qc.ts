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

create table checklist_items (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  title text not null,
  sort_index integer not null,
  archived boolean not null default false,
  unique (company_id, id)
);
create index checklist_items_in_order on checklist_items (company_id, sort_index) where not archived;

-- title is a snapshot, so editing the checklist never changes a past review.
create table qc_results (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  review_id uuid not null,
  item_id uuid not null,
  sort_index integer not null,
  title text not null,
  outcome text not null check (outcome in ('pass', 'fail', 'not_applicable')),
  note text not null,
  unique (company_id, id),
  unique (review_id, item_id),
  foreign key (company_id, review_id) references qc_reviews (company_id, id),
  foreign key (company_id, item_id) references checklist_items (company_id, id)
);

create table qc_fixes (
  result_id uuid primary key,
  company_id uuid not null,
  note text not null,
  fixed_by uuid not null,
  at timestamptz not null default clock_timestamp(),
  unique (company_id, result_id),
  foreign key (company_id, result_id) references qc_results (company_id, id),
  foreign key (company_id, fixed_by) references memberships
);

-- In both photo tables, the foreign key to documents prevents the deletion of a referenced photo.
create table qc_result_photos (
  company_id uuid not null,
  result_id uuid not null,
  document_id uuid not null,
  sort_index integer not null,
  primary key (result_id, sort_index),
  foreign key (company_id, result_id) references qc_results (company_id, id),
  foreign key (company_id, document_id) references documents (company_id, id)
);
create index qc_result_photos_by_document on qc_result_photos (document_id);

create table qc_fix_photos (
  company_id uuid not null,
  result_id uuid not null,
  document_id uuid not null,
  sort_index integer not null,
  primary key (result_id, sort_index),
  foreign key (company_id, result_id) references qc_fixes (company_id, result_id) on delete cascade,
  foreign key (company_id, document_id) references documents (company_id, id)
);
create index qc_fix_photos_by_document on qc_fix_photos (document_id);
`;
