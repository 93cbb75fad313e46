import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { ExportDataset, ExportRoute } from "@ridgeboard/domain/reports/export-routes";
import type { TFunction } from "i18next";
import { type Expression, type RawBuilder, sql, type SqlBool } from "kysely";

import type { RequestContext } from "../../../platform/http/endpoint";
import {
  isMovementInScope,
  MOVEMENT_NAME_JOINS,
  selectRangeJobs,
  STOCK_LEVEL_VALUE,
} from "../report-scope";
import { buildExportColumns, type ExportColumn } from "./export-columns";

export type ExportContext = RequestContext<ExportRoute>;

export interface ExportSource {
  readonly columns: readonly ExportColumn[];
  readonly rowQuery: RawBuilder<unknown>;
}

interface WarehouseName {
  readonly id: string;
  readonly name: string;
}

const WAREHOUSE_COLUMN_WIDTH = 22;

/** Throws `not_found` when `query.warehouseId` is not one of the company's warehouses. */
export async function buildExportSource(
  context: ExportContext,
  dataset: ExportDataset,
  t: TFunction,
): Promise<ExportSource> {
  const { database, actor, query } = context;
  const warehouses = await database
    .selectFrom("warehouses")
    .select(["id", "name", "archived"])
    .where("companyId", "=", actor.companyId)
    .orderBy("searchText")
    .orderBy("id")
    .execute();
  if (query.warehouseId && !warehouses.some(({ id }) => id === query.warehouseId)) {
    throw new ApiError("not_found");
  }

  switch (dataset) {
    case "materials": {
      const liveWarehouses = warehouses.filter(({ archived }) => !archived);
      return buildMaterialSource(context, t, query.warehouseId ? [] : liveWarehouses);
    }
    case "equipment":
      return buildEquipmentSource(context, t);
    case "jobs":
      return buildJobSource(context, t);
    case "movements":
      return buildMovementSource(context, t);
  }
}

/** One row per SKU, as an import needs. Each of `warehouses` adds a column with its stock. */
function buildMaterialSource(
  context: ExportContext,
  t: TFunction,
  warehouses: readonly WarehouseName[],
): ExportSource {
  const warehouseColumns = warehouses.map(({ id, name }, index) => ({
    id,
    key: `warehouse${index}`,
    header: t("reports.columns.inWarehouse", { name }),
    type: "number" as const,
    width: WAREHOUSE_COLUMN_WIDTH,
  }));
  const selections = [
    sql`materials.name, materials.sku, materials.unit, materials.unit_price as "unitPrice"`,
    sql`trim_scale(coalesce(sum(quantity), 0)) as quantity`,
    sql`coalesce(sum(${STOCK_LEVEL_VALUE}), 0.00) as "stockValue"`,
    ...warehouseColumns.map(
      ({ id, key }) =>
        sql`trim_scale(sum(quantity) filter (where warehouse_id = ${id})) as ${sql.id(key)}`,
    ),
  ];
  return {
    columns: [...buildExportColumns("materials", t), ...warehouseColumns],
    rowQuery: sql`
      select ${sql.join(selections)}
      from materials left join stock_levels on stock_levels.material_id = materials.id
      where materials.company_id = ${context.actor.companyId} and not materials.archived
        and ${matchesWarehouse("stock_levels.warehouse_id", context)}
      group by materials.id
      order by materials.search_text, materials.id
    `,
  };
}

function buildEquipmentSource(context: ExportContext, t: TFunction): ExportSource {
  const conditionLabels = t("equipment.conditions", { returnObjects: true });
  const statusLabels = t("equipment.statuses", { returnObjects: true });
  return {
    columns: buildExportColumns("equipment", t),
    rowQuery: sql`
      select equipment.name, equipment.serial, warehouses.name as warehouse,
        ${translateColumn("equipment.condition", conditionLabels)} as condition,
        ${translateColumn("equipment.status", statusLabels)} as status,
        users.display_name as holder, usage.expected_return as "expectedReturn"
      from equipment
      join warehouses on warehouses.id = equipment.warehouse_id
      left join users on users.id = equipment.holder_id
      left join equipment_usages usage
        on usage.equipment_id = equipment.id and usage.state = 'approved'
      where equipment.company_id = ${context.actor.companyId} and not equipment.archived
        and ${matchesWarehouse("equipment.warehouse_id", context)}
      order by equipment.search_text, equipment.id
    `,
  };
}

function buildJobSource(context: ExportContext, t: TFunction): ExportSource {
  const { warehouseId } = context.query;
  const statusLabels = t("jobs.statuses", { returnObjects: true });
  return {
    columns: buildExportColumns("jobs", t),
    rowQuery: sql`
      select jobs.number as "jobNumber", jobs.title as job, jobs.customer_name as customer,
        jobs.address,
        case when jobs.archived then ${t("reports.deletedJob")}
          else ${translateColumn("jobs.status", statusLabels)} end as status,
        jobs.planned_start as "plannedStart",
        ${formatLocalTime("jobs.created_at", context)} as "createdAt", range_jobs.cost
      from (${selectRangeJobs(context)}) range_jobs join jobs on jobs.id = range_jobs.id
      where ${warehouseId ? sql`${warehouseId} = any(jobs.warehouse_ids)` : sql`true`}
      order by jobs.number
    `,
  };
}

function buildMovementSource(context: ExportContext, t: TFunction): ExportSource {
  const typeLabels = t("reports.movementTypes", { returnObjects: true });
  return {
    columns: buildExportColumns("movements", t),
    rowQuery: sql`
      select ${formatLocalTime("entry.at", context)} as at,
        ${translateColumn("entry.type", typeLabels)} as type,
        jobs.number as "jobNumber", jobs.title as job,
        materials.name as material, materials.sku, warehouses.name as warehouse,
        trim_scale(-entry.quantity_change) as quantity, materials.unit,
        entry.unit_price as "unitPrice", entry.job_cost_change as cost,
        users.display_name as performer
      from ledger_entries entry ${MOVEMENT_NAME_JOINS}
      join jobs on jobs.id = entry.job_id
      where ${isMovementInScope(context)} and ${matchesWarehouse("entry.warehouse_id", context)}
      order by entry.at, entry.id
    `,
  };
}

function matchesWarehouse(column: string, { query }: ExportContext): Expression<SqlBool> {
  return query.warehouseId ? sql`${sql.ref(column)} = ${query.warehouseId}` : sql`true`;
}

function translateColumn(column: string, labels: object): RawBuilder<string> {
  const cases = Object.entries(labels).map(([value, label]) => sql`when ${value} then ${label}`);
  return sql`case ${sql.ref(column)}::text ${sql.join(cases, sql` `)} end`;
}

function formatLocalTime(column: string, { actor }: ExportContext): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone ${actor.timeZone}, 'YYYY-MM-DD HH24:MI:SS')`;
}
