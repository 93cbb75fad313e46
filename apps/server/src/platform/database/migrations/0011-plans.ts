export const plansMigration = /* sql */ `
-- unit_price is a snapshot from when the line was first planned, so a planned cost never drifts.
create table job_plan_lines (
  company_id uuid not null,
  job_id uuid not null,
  material_id uuid not null,
  warehouse_id uuid not null,
  quantity numeric(18, 3) not null constraint job_plan_lines_positive check (quantity > 0),
  unit_price numeric(11, 2) not null,
  primary key (job_id, material_id, warehouse_id),
  foreign key (company_id, job_id) references jobs (company_id, id),
  foreign key (company_id, material_id) references materials (company_id, id),
  foreign key (company_id, warehouse_id) references warehouses (company_id, id)
);
`;
