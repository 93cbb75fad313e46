export const equipmentMigration = /* sql */ `
-- Enums sort in the order of their values.
create type equipment_status as enum ('available', 'assigned', 'under_maintenance');
create type equipment_condition as enum ('excellent', 'good', 'normal', 'fair', 'damaged');

create table equipment (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  name text not null,
  serial text not null,
  warehouse_id uuid not null,
  status equipment_status not null default 'available',
  condition equipment_condition not null,
  holder_id uuid,
  search_text text collate "C" not null,
  archived boolean not null default false,
  unique (company_id, id),
  foreign key (company_id, warehouse_id) references warehouses (company_id, id),
  foreign key (company_id, holder_id) references memberships,
  constraint equipment_assigned_has_holder check ((status = 'assigned') = (holder_id is not null)),
  constraint equipment_archived_has_no_holder check (not archived or holder_id is null)
);
create unique index equipment_serial_unique on equipment (company_id, lower(serial))
  where not archived;
create index equipment_by_name on equipment (company_id, search_text, id) where not archived;
create index equipment_by_status on equipment (company_id, status, search_text, id)
  where not archived;
create index equipment_by_condition on equipment (company_id, condition, search_text, id)
  where not archived;
create index equipment_by_holder on equipment (company_id, holder_id, search_text, id)
  where holder_id is not null;
create index equipment_by_warehouse on equipment (warehouse_id) where not archived;
create index equipment_search on equipment using gin (company_id, search_text gin_trgm_ops)
  where not archived;
create index equipment_characters on equipment using gin (string_to_array(search_text, null));

create table signatures (
  id uuid not null default gen_random_uuid(),
  company_id uuid not null,
  signer_id uuid not null,
  png bytea not null,
  at timestamptz not null default now(),
  primary key (company_id, id),
  foreign key (company_id, signer_id) references memberships
);

create table equipment_usages (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  equipment_id uuid not null,
  requester_id uuid not null,
  state text not null default 'requested'
    check (state in ('requested', 'approved', 'declined', 'returned')),
  expected_return date not null,
  checkout_signature_id uuid not null,
  condition_out equipment_condition not null,
  requested_at timestamptz not null default clock_timestamp(),
  decided_by uuid,
  decided_at timestamptz,
  decline_reason text,
  returned_by uuid,
  returned_at timestamptz,
  return_signature_id uuid,
  condition_in equipment_condition,
  notes text not null default '',
  unique (company_id, id),
  foreign key (company_id, equipment_id) references equipment (company_id, id),
  foreign key (company_id, requester_id) references memberships,
  foreign key (company_id, decided_by) references memberships,
  foreign key (company_id, returned_by) references memberships,
  foreign key (company_id, checkout_signature_id) references signatures,
  foreign key (company_id, return_signature_id) references signatures,
  constraint usages_declined_has_reason check ((state = 'declined') = (decline_reason is not null)),
  constraint usages_return_complete check (
    num_nonnulls(returned_by, returned_at, return_signature_id, condition_in)
      = case when state = 'returned' then 4 else 0 end
  )
);
create unique index usages_one_approved on equipment_usages (equipment_id) where state = 'approved';
create unique index usages_one_open_request on equipment_usages (equipment_id, requester_id)
  where state = 'requested';
create index usages_history on equipment_usages (equipment_id, requested_at, id);
create index usages_request_queue on equipment_usages (company_id, requested_at, id)
  where state = 'requested';
create index usages_by_due_date on equipment_usages (company_id, expected_return, equipment_id)
  where state = 'approved';

-- The primary key makes each reminder go out once, however many servers run the task.
create table equipment_reminders (
  company_id uuid not null,
  usage_id uuid not null,
  expected_return date not null,
  event text not null,
  primary key (usage_id, expected_return, event),
  foreign key (company_id, usage_id) references equipment_usages (company_id, id)
);

create table maintenance_entries (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  equipment_id uuid not null,
  actor_id uuid not null,
  kind text not null check (kind in ('started', 'returned_damaged', 'finished')),
  condition equipment_condition not null,
  notes text not null,
  at timestamptz not null default clock_timestamp(),
  foreign key (company_id, equipment_id) references equipment (company_id, id),
  foreign key (company_id, actor_id) references memberships
);
create index maintenance_entries_history on maintenance_entries (equipment_id, at, id);
`;
