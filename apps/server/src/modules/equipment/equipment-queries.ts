import { buildPage, getPageOffset, type Page } from "@ridgeboard/domain/api/pagination";
import { getToday } from "@ridgeboard/domain/dates/calendar-date";
import type {
  equipmentRoutes,
  EquipmentSortKey,
} from "@ridgeboard/domain/equipment/equipment-routes";
import { canViewEquipment } from "@ridgeboard/domain/equipment/equipment-rules";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { type RawBuilder, sql } from "kysely";

import { matchesIndexedSearchWords } from "../../platform/database/conditions";
import type { Database } from "../../platform/database/create-database";
import { CUSTOM_PLAN } from "../../platform/database/prepared-statements";
import type { CompanyActor } from "../../platform/http/authenticate";
import type { RequestContext } from "../../platform/http/endpoint";

type ListContext = RequestContext<typeof equipmentRoutes.listEquipment>;
type ListQuery = ListContext["query"];

const WAREHOUSE_JOIN = sql`join warehouses warehouse on warehouse.id = equipment.warehouse_id`;
const HOLDER_JOIN = sql`left join users holder on holder.id = equipment.holder_id`;
const USAGE_JOIN = sql`
  left join equipment_usages usage on usage.equipment_id = equipment.id and usage.state = 'approved'
`;

interface SortColumn {
  readonly column: RawBuilder<unknown>;
  readonly join?: RawBuilder<unknown>;
  /** The column is null exactly when the equipment has no holder. Nulls sort last. */
  readonly requiresHolder?: boolean;
}

const SORT_COLUMNS: Readonly<Record<EquipmentSortKey, SortColumn>> = {
  name: { column: sql`equipment.search_text` },
  serial: { column: sql`lower(equipment.serial)` },
  status: { column: sql`equipment.status` },
  condition: { column: sql`equipment.condition` },
  warehouse: { column: sql`warehouse.search_text`, join: WAREHOUSE_JOIN },
  holder: { column: sql`holder.search_text`, join: HOLDER_JOIN, requiresHolder: true },
  expectedReturn: {
    column: sql`usage.expected_return`,
    // usages_by_due_date starts with company_id.
    join: sql`${USAGE_JOIN} and usage.company_id = equipment.company_id`,
    requiresHolder: true,
  },
};

/** The page's ids are selected first, so the rows that the offset skips are not joined. */
export async function listEquipment(context: ListContext): Promise<Page<Equipment>> {
  const { database, actor, query } = context;
  if (!canViewEquipment(actor, query.holderId)) throw new ApiError("forbidden");
  const { rows } = await sql<Equipment>`
    ${selectEquipment(actor)}
    where equipment.id = any(array(
      select id from (${selectSortValues(context)}) equipment
      order by ${buildOrder(query, sql`sort_value`)}
      limit ${query.limit + 1} offset ${getPageOffset(query)}
    ))
    order by ${buildOrder(query, SORT_COLUMNS[query.sort].column)}
  `.execute(database);
  return buildPage(rows, query);
}

/** Throws `forbidden` or `not_found` unless `actor` may view the live equipment `equipmentId`. */
export async function getEquipment(
  database: Database,
  actor: CompanyActor,
  equipmentId: string,
): Promise<Equipment> {
  const { rows } = await sql<Equipment>`
    ${selectEquipment(actor)}
    where equipment.id = ${equipmentId}
      and equipment.company_id = ${actor.companyId}
      and not equipment.archived
  `.execute(database);
  const equipment = rows[0];
  if (!canViewEquipment(actor, equipment?.holderId)) throw new ApiError("forbidden");
  if (!equipment) throw new ApiError("not_found");
  return equipment;
}

export async function hasLiveEquipment(database: Database, warehouseId: string): Promise<boolean> {
  const equipment = await database
    .selectFrom("equipment")
    .select("id")
    .where("warehouseId", "=", warehouseId)
    .where("archived", "=", sql.lit(false))
    .limit(1)
    .executeTakeFirst();
  return equipment !== undefined;
}

function selectEquipment(actor: CompanyActor): RawBuilder<Equipment> {
  return sql`
    select equipment.id, equipment.company_id, equipment.name, equipment.serial,
      equipment.warehouse_id, equipment.status, equipment.condition, equipment.holder_id,
      warehouse.name as warehouse_name, holder.display_name as holder_name,
      usage.id as usage_id, usage.expected_return,
      requests.open_request_count, requests.own_request_id
    from equipment ${WAREHOUSE_JOIN} ${HOLDER_JOIN} ${USAGE_JOIN}
    cross join lateral (
      select count(*)::integer as open_request_count,
        min(id::text) filter (where requester_id = ${actor.userId}) as own_request_id
      from equipment_usages
      where equipment_id = equipment.id and state = 'requested'
    ) requests
  `;
}

/** Selects the sort keys of at least those matching rows that sort up to the page's end. */
function selectSortValues(context: ListContext): RawBuilder<unknown> {
  const { query } = context;
  const { column, join = sql``, requiresHolder } = SORT_COLUMNS[query.sort];
  const filter = buildFilter(context);
  const sortValues = sql`
    select equipment.id, equipment.search_text, ${column} as sort_value
    from equipment ${join} where ${filter}
  `;
  if (!requiresHolder) return sortValues;
  // No index can order an outer join, so the rows with and without a holder are read apart.
  const rowCount = getPageOffset(query) + query.limit + 1;
  return sql`${CUSTOM_PLAN} (
    ${sortValues} and ${column} is not null
    order by sort_value ${getDirection(query)}, ${buildNameOrder(query)} limit ${rowCount}
  ) union all (
    select id, search_text, null from equipment where ${filter} and holder_id is null
    order by ${buildNameOrder(query)} limit ${rowCount}
  )`;
}

function buildFilter({ actor, query }: ListContext): RawBuilder<unknown> {
  const conditions = [
    sql`equipment.company_id = ${actor.companyId} and not equipment.archived`,
    matchesIndexedSearchWords("equipment.search_text", query.q),
  ];
  if (query.status) conditions.push(sql`equipment.status = ${query.status}`);
  if (query.holderId) conditions.push(sql`equipment.holder_id = ${query.holderId}`);
  if (query.overdue) {
    conditions.push(sql`equipment.id in (
      select equipment_id from equipment_usages
      where company_id = ${actor.companyId}
        and state = 'approved'
        and expected_return < ${getToday(actor.timeZone)}
    )`);
  }
  return sql.join(conditions, sql` and `);
}

function buildOrder(query: ListQuery, sortValue: RawBuilder<unknown>): RawBuilder<unknown> {
  // On a column that is never null, NULLS LAST would rule out a backward scan.
  const nullOrder = SORT_COLUMNS[query.sort].requiresHolder ? sql`nulls last` : sql``;
  return sql`${sortValue} ${getDirection(query)} ${nullOrder}, ${buildNameOrder(query)}`;
}

function buildNameOrder(query: ListQuery): RawBuilder<unknown> {
  return sql`equipment.search_text ${getDirection(query)}, equipment.id ${getDirection(query)}`;
}

function getDirection({ order }: ListQuery): RawBuilder<unknown> {
  return order === "asc" ? sql`asc` : sql`desc`;
}
