export const ledgerMigration = /* sql */ `
-- Every change of stock. quantity_change is signed from the warehouse's side: a pull is negative.
-- job_cost_change is the change in the job's rounded cost, so the sums of any periods add up.
create table ledger_entries (
  id bigint generated always as identity primary key,
  company_id uuid not null,
  type text not null check (type in (
    'opening', 'adjustment', 'receipt', 'transfer_out', 'transfer_in', 'count', 'pull', 'return'
  )),
  material_id uuid not null,
  warehouse_id uuid not null,
  job_id uuid,
  quantity_change numeric(18, 3) not null,
  balance_after numeric(18, 3) not null,
  unit_price numeric(11, 2) not null,
  job_cost_change numeric,
  note text not null default '',
  performed_by uuid not null,
  at timestamptz not null default clock_timestamp(),
  constraint ledger_job_matches_type check ((job_id is not null) = (type in ('pull', 'return'))),
  constraint ledger_sign_matches_type check (case
    when type in ('pull', 'transfer_out') then quantity_change < 0
    when type in ('adjustment', 'count') then quantity_change <> 0
    else quantity_change > 0
  end),
  foreign key (material_id, warehouse_id, company_id) references stock_levels,
  foreign key (company_id, job_id) references jobs (company_id, id),
  foreign key (company_id, performed_by) references memberships
);
create index ledger_entries_by_material on ledger_entries (material_id, id);
create index ledger_entries_by_job on ledger_entries (job_id, id) where job_id is not null;
create index ledger_entries_by_time on ledger_entries (company_id, at) include (job_cost_change);

-- The net of a job's pulls and returns of one material from one warehouse.
create table job_lines (
  company_id uuid not null,
  job_id uuid not null,
  material_id uuid not null,
  warehouse_id uuid not null,
  net_quantity numeric(18, 3) not null constraint job_lines_not_negative check (net_quantity >= 0),
  exact_cost numeric not null,
  primary key (job_id, material_id, warehouse_id),
  foreign key (company_id, job_id) references jobs (company_id, id),
  foreign key (material_id, warehouse_id, company_id) references stock_levels
) with (fillfactor = 90);
create index job_lines_by_material on job_lines (material_id);

-- Derives stock, job lines and job cost from each new entry, so they cannot drift from the ledger.
create function apply_ledger_entry() returns trigger language plpgsql as $$
declare
  cost_change numeric := -new.quantity_change * new.unit_price;
begin
  if new.job_id is null then
    update stock_levels set quantity = quantity + new.quantity_change
      where material_id = new.material_id and warehouse_id = new.warehouse_id
      returning quantity into new.balance_after;
    return new;
  end if;

  update stock_levels
    set quantity = quantity + new.quantity_change,
      used_quantity = used_quantity - new.quantity_change, used_cost = used_cost + cost_change
    where material_id = new.material_id and warehouse_id = new.warehouse_id
    returning quantity into new.balance_after;
  update job_lines
    set net_quantity = net_quantity - new.quantity_change, exact_cost = exact_cost + cost_change
    where job_id = new.job_id and material_id = new.material_id and warehouse_id = new.warehouse_id;
  if not found then
    insert into job_lines (company_id, job_id, material_id, warehouse_id, net_quantity, exact_cost)
    values (
      new.company_id, new.job_id, new.material_id, new.warehouse_id, -new.quantity_change, cost_change
    );
  end if;
  update jobs set exact_cost = exact_cost + cost_change where id = new.job_id
    returning cost - round(exact_cost - cost_change, 2) into new.job_cost_change;
  return new;
end $$;

create trigger apply_ledger_entry before insert on ledger_entries
  for each row execute function apply_ledger_entry();

-- Runs once per statement, so that it locks the totals in the order of their material ids.
create function update_material_totals() returns trigger language plpgsql as $$
begin
  insert into material_totals as totals (company_id, material_id, quantity)
  select company_id, material_id, sum(quantity_change) from new_entries
  group by material_id, company_id
  order by material_id
  on conflict (material_id) do update set quantity = totals.quantity + excluded.quantity;
  return null;
end $$;

create trigger update_material_totals after insert on ledger_entries
  referencing new table as new_entries
  for each statement execute function update_material_totals();

create function reject_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'ledger_entries is append-only: % is not allowed', tg_op;
end $$;

create trigger reject_ledger_change before update or delete or truncate on ledger_entries
  for each statement execute function reject_ledger_change();
`;
