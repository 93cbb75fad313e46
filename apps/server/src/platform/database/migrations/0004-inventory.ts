export const inventoryMigration = /* sql */ `
create table warehouses (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  location text not null,
  search_text text collate "C" not null,
  archived boolean not null default false,
  unique (company_id, id)
);

create table materials (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  sku text not null,
  unit text not null,
  unit_price numeric(11, 2) not null constraint materials_price_not_negative check (unit_price >= 0),
  search_text text collate "C" not null,
  archived boolean not null default false,
  unique (company_id, id)
);
create unique index materials_sku_unique on materials (company_id, lower(sku)) where not archived;
create index materials_by_name on materials (company_id, search_text, id) where not archived;
create index materials_by_price on materials (company_id, unit_price, id) where not archived;
create index materials_search on materials using gin (company_id, search_text gin_trgm_ops)
  where not archived;
-- Not partial, because the planner ignores the statistics of a partial index's expression.
create index materials_characters on materials using gin (string_to_array(search_text, null));

-- Only the trigger on ledger_entries writes quantity, and the net of all pulls and returns:
-- used_quantity and its exact used_cost.
create table stock_levels (
  company_id uuid not null,
  material_id uuid not null,
  warehouse_id uuid not null,
  quantity numeric(18, 3) not null default 0 constraint stock_not_negative check (quantity >= 0),
  used_quantity numeric not null default 0,
  used_cost numeric not null default 0,
  minimum_quantity numeric(18, 3) not null default 0
    constraint stock_minimum_not_negative check (minimum_quantity >= 0),
  is_low boolean not null generated always as (quantity < minimum_quantity) stored,
  primary key (material_id, warehouse_id, company_id),
  foreign key (company_id, material_id) references materials (company_id, id),
  foreign key (company_id, warehouse_id) references warehouses (company_id, id)
) with (fillfactor = 85);
create index stock_levels_by_warehouse on stock_levels (warehouse_id, material_id);
-- The predicate names is_low instead of quantity, so that most pulls stay heap-only updates.
create index stock_levels_low on stock_levels (company_id, material_id) where is_low;

-- A material's stock over all warehouses, for sorting. It has a table of its own, so that a pull
-- updates two narrow indexes instead of all those of materials. Only triggers write it.
create table material_totals (
  company_id uuid not null,
  material_id uuid primary key,
  quantity numeric not null default 0,
  foreign key (company_id, material_id) references materials (company_id, id)
);
create index material_totals_by_quantity on material_totals (company_id, quantity, material_id);

create function create_material_totals() returns trigger language plpgsql as $$
begin
  insert into material_totals (company_id, material_id) select company_id, id from new_materials;
  return null;
end $$;

create trigger create_material_totals after insert on materials
  referencing new table as new_materials
  for each statement execute function create_material_totals();
`;
