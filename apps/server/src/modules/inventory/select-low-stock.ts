import type { WaitingItem } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { type RawBuilder, sql } from "kysely";

import type { CompanyActor } from "../../platform/http/authenticate";

/** Each low material with the warehouse that is furthest below its minimum, the emptiest first. */
export function selectLowStock({ companyId }: CompanyActor): RawBuilder<WaitingItem> {
  return sql`
    select material_id as id,
      (select name from materials where id = level.material_id) as title,
      (select name from warehouses where id = level.warehouse_id) as detail
    from (
      select distinct on (material_id)
        material_id, warehouse_id, quantity / minimum_quantity as remaining_ratio
      from stock_levels
      where company_id = ${companyId} and is_low
      order by material_id, remaining_ratio
    ) level
    order by remaining_ratio, material_id`;
}
