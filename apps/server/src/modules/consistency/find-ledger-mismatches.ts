import { type RawBuilder, sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import type { Finding } from "./finding";

const STOCK_QUERY = sql<Finding>`
  select 'stock' as kind, company_id, format(
    'material %s in warehouse %s has quantity %s, but the ledger sums to %s',
    material_id, warehouse_id, stock.quantity, coalesce(ledger.quantity, 0)
  ) as description
  from stock_levels stock
  left join (
    select material_id, warehouse_id, sum(quantity_change) as quantity
    from ledger_entries group by material_id, warehouse_id
  ) ledger using (material_id, warehouse_id)
  where stock.quantity <> coalesce(ledger.quantity, 0)
`;

const BALANCE_QUERY = sql<Finding>`
  select 'balance' as kind, company_id, format(
    'ledger entry %s has balance %s, but the previous balance and its change sum to %s',
    id, balance_after, expected_balance
  ) as description
  from (
    select id, company_id, balance_after, quantity_change + lag(balance_after, 1, 0)
      over (partition by material_id, warehouse_id order by id) as expected_balance
    from ledger_entries
  ) entry
  where balance_after <> expected_balance
`;

const MATERIAL_TOTAL_QUERY = sql<Finding>`
  select 'material_total' as kind, material.company_id, format(
    'material %s has total quantity %s, but the ledger sums to %s',
    material.id, coalesce(total.quantity::text, 'none'), coalesce(ledger.quantity, 0)
  ) as description
  from materials material
  left join material_totals total on total.material_id = material.id
  left join (
    select material_id, sum(quantity_change) as quantity from ledger_entries group by material_id
  ) ledger on ledger.material_id = material.id
  where total.quantity is distinct from coalesce(ledger.quantity, 0)
`;

const MATERIAL_USAGE_QUERY = sql<Finding>`
  select 'material_usage' as kind, company_id, format(
    'material %s in warehouse %s has %s used costing %s, but the ledger sums to %s costing %s',
    material_id, warehouse_id, used_quantity, used_cost,
    coalesce(ledger.quantity, 0), coalesce(ledger.cost, 0)
  ) as description
  from stock_levels
  left join (
    select material_id, warehouse_id,
      -sum(quantity_change) as quantity, -sum(quantity_change * unit_price) as cost
    from ledger_entries where job_id is not null group by material_id, warehouse_id
  ) ledger using (material_id, warehouse_id)
  where used_quantity <> coalesce(ledger.quantity, 0) or used_cost <> coalesce(ledger.cost, 0)
`;

const MOVEMENT_COST_QUERY = sql<Finding>`
  select 'movement_cost' as kind, company_id, format(
    'ledger entry %s has cost %s, but the rounded cost of its job changed by %s',
    id, job_cost_change, expected_change
  ) as description
  from (
    select id, company_id, job_cost_change, -quantity_change * unit_price as exact_change,
      sum(-quantity_change * unit_price) over (partition by job_id order by id) as exact_cost
    from ledger_entries where job_id is not null
  ) entry,
  lateral (select round(exact_cost, 2) - round(exact_cost - exact_change, 2) as expected_change) expected
  where job_cost_change is distinct from expected_change
`;

const JOB_LINE_QUERY = sql<Finding>`
  select 'job_line' as kind, company_id, format(
    'job %s has %s of material %s from warehouse %s costing %s, but the ledger sums to %s costing %s',
    job_id, coalesce(line.net_quantity, 0), material_id, warehouse_id, coalesce(line.exact_cost, 0),
    coalesce(ledger.net_quantity, 0), coalesce(ledger.exact_cost, 0)
  ) as description
  from job_lines line
  full join (
    select company_id, job_id, material_id, warehouse_id,
      -sum(quantity_change) as net_quantity, -sum(quantity_change * unit_price) as exact_cost
    from ledger_entries where job_id is not null
    group by company_id, job_id, material_id, warehouse_id
  ) ledger using (company_id, job_id, material_id, warehouse_id)
  where coalesce(line.net_quantity, 0) <> coalesce(ledger.net_quantity, 0)
    or coalesce(line.exact_cost, 0) <> coalesce(ledger.exact_cost, 0)
`;

const JOB_COST_QUERY = sql<Finding>`
  select 'job_cost' as kind, company_id, format(
    'job %s has cost %s, but the ledger sums to %s',
    job.id, job.exact_cost, coalesce(ledger.exact_cost, 0)
  ) as description
  from jobs job
  left join (
    select job_id, -sum(quantity_change * unit_price) as exact_cost
    from ledger_entries group by job_id
  ) ledger on ledger.job_id = job.id
  where job.exact_cost <> coalesce(ledger.exact_cost, 0)
`;

const JOB_TOTALS_QUERY = sql<Finding>`
  select 'job_totals' as kind, company.id as company_id, format(
    'the totals are %s jobs, %s completed, cost %s, but the jobs sum to %s, %s completed, cost %s',
    stored.job_count, stored.completed_count, stored.cost,
    expected.job_count, expected.completed_count, expected.cost
  ) as description
  from companies company
  cross join lateral (
    select coalesce(sum(job_count), 0) as job_count,
      coalesce(sum(completed_count), 0) as completed_count, coalesce(sum(cost), 0) as cost
    from job_totals where company_id = company.id
  ) stored
  cross join lateral (
    select count(*) as job_count,
      count(*) filter (where status = 'completed') as completed_count, coalesce(sum(cost), 0) as cost
    from jobs where company_id = company.id and not archived
  ) expected
  where (stored.job_count, stored.completed_count, stored.cost)
    <> (expected.job_count, expected.completed_count, expected.cost)
`;

const HOLDER_QUERY = sql<Finding>`
  select 'holder' as kind, equipment.company_id, format(
    'equipment %s has holder %s, but its usage history gives %s',
    equipment.id, coalesce(holder_id::text, 'none'), coalesce(usage.requester_id::text, 'none')
  ) as description
  from equipment
  left join equipment_usages usage on usage.equipment_id = equipment.id and usage.state = 'approved'
  where holder_id is distinct from usage.requester_id
`;

const QUERIES: readonly RawBuilder<Finding>[] = [
  STOCK_QUERY,
  BALANCE_QUERY,
  MATERIAL_TOTAL_QUERY,
  MATERIAL_USAGE_QUERY,
  MOVEMENT_COST_QUERY,
  JOB_LINE_QUERY,
  JOB_COST_QUERY,
  JOB_TOTALS_QUERY,
  HOLDER_QUERY,
];

export async function findLedgerMismatches(snapshot: Database): Promise<Finding[]> {
  const results: Finding[][] = [];
  for (const query of QUERIES) results.push((await query.execute(snapshot)).rows);
  return results.flat();
}
