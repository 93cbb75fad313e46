export const jobsMigration = /* sql */ `
-- The team and the warehouses are columns, so the statement that locks a job reads them current.
-- Only the trigger on ledger_entries writes exact_cost.
create table jobs (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  number integer not null,
  title text not null,
  address text not null,
  customer_name text not null,
  customer_phone text not null default '',
  planned_start date not null,
  status text not null default 'created'
    check (status in ('created', 'in_progress', 'qc', 'completed')),
  was_rejected boolean not null default false,
  warehouse_ids uuid[] not null,
  member_ids uuid[] not null,
  exact_cost numeric not null default 0 constraint jobs_cost_not_negative check (exact_cost >= 0),
  cost numeric not null generated always as (round(exact_cost, 2)) stored,
  completed_cost numeric
    generated always as (case when status = 'completed' then round(exact_cost, 2) end) stored,
  version integer not null default 1,
  search_text text collate "C" not null,
  archived boolean not null default false,
  created_by uuid not null,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  unique (company_id, id),
  unique (company_id, number),
  foreign key (company_id, created_by) references memberships
) with (fillfactor = 85);
-- No index covers cost, and no pull changes completed_cost, so a pull stays a heap-only update.
create index jobs_by_completed_cost on jobs (company_id, completed_cost, number)
  where status = 'completed' and not archived;
create index jobs_by_number on jobs (company_id, number) where not archived;
create index jobs_by_status on jobs (company_id, status, number) where not archived;
create index jobs_active on jobs (company_id, number) where status <> 'completed' and not archived;
create index jobs_by_title on jobs (company_id, left(search_text, 100), number) where not archived;
create index jobs_by_planned_start on jobs (company_id, planned_start, number) where not archived;
create index jobs_not_started on jobs (company_id, planned_start, number)
  where status = 'created' and not archived;
create index jobs_in_rework on jobs (company_id, number)
  where status = 'in_progress' and was_rejected and not archived;
create index jobs_by_creator on jobs (company_id, created_by);
create index jobs_search on jobs using gin (company_id, search_text gin_trgm_ops) where not archived;
create index jobs_characters on jobs using gin (string_to_array(search_text, null));

-- These two tables mirror the id arrays, to give each element a foreign key and an index.
create table job_members (
  company_id uuid not null,
  job_id uuid not null,
  user_id uuid not null,
  primary key (job_id, user_id),
  foreign key (company_id, job_id) references jobs (company_id, id),
  foreign key (company_id, user_id) references memberships
);
create index job_members_by_user on job_members (company_id, user_id, job_id);

create table job_warehouses (
  company_id uuid not null,
  job_id uuid not null,
  warehouse_id uuid not null,
  primary key (job_id, warehouse_id),
  foreign key (company_id, job_id) references jobs (company_id, id),
  foreign key (company_id, warehouse_id) references warehouses (company_id, id)
);

create function mirror_job_assignments() returns trigger language plpgsql as $$
begin
  delete from job_members where job_id = new.id;
  insert into job_members (company_id, job_id, user_id)
    select new.company_id, new.id, unnest(new.member_ids);
  delete from job_warehouses where job_id = new.id;
  insert into job_warehouses (company_id, job_id, warehouse_id)
    select new.company_id, new.id, unnest(new.warehouse_ids);
  return null;
end $$;

create trigger mirror_job_assignments after insert or update of member_ids, warehouse_ids on jobs
  for each row execute function mirror_job_assignments();

create table job_activity (
  id bigint generated always as identity,
  company_id uuid not null,
  job_id uuid not null,
  actor_id uuid not null,
  kind text not null,
  payload jsonb not null,
  at timestamptz not null default clock_timestamp(),
  primary key (job_id, id),
  foreign key (company_id, job_id) references jobs (company_id, id),
  foreign key (company_id, actor_id) references memberships
);

-- A company's totals are the sum of its shards; one shard alone can be negative.
create table job_totals (
  company_id uuid not null references companies,
  shard smallint not null,
  job_count integer not null,
  completed_count integer not null,
  cost numeric not null,
  primary key (company_id, shard)
) with (fillfactor = 30);

-- The shard follows the connection, so concurrent pulls rarely wait for the same row.
create function update_job_totals() returns trigger language plpgsql as $$
declare
  job_change integer := 0;
  completed_change integer := 0;
  cost_change numeric := 0;
begin
  if not new.archived then
    job_change := 1;
    completed_change := (new.status = 'completed')::integer;
    cost_change := new.cost;
  end if;
  if tg_op = 'UPDATE' and not old.archived then
    job_change := job_change - 1;
    completed_change := completed_change - (old.status = 'completed')::integer;
    cost_change := cost_change - old.cost;
  end if;
  insert into job_totals as totals (company_id, shard, job_count, completed_count, cost)
  values (new.company_id, pg_backend_pid() % 64, job_change, completed_change, cost_change)
  on conflict (company_id, shard) do update set
    job_count = totals.job_count + excluded.job_count,
    completed_count = totals.completed_count + excluded.completed_count,
    cost = totals.cost + excluded.cost;
  return null;
end $$;

-- Deferred to the commit, which makes the shard the last lock that a transaction takes.
create constraint trigger update_job_totals
  after insert or update of exact_cost, status, archived on jobs
  deferrable initially deferred for each row execute function update_job_totals();
`;
