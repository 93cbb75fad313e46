import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { foldSearchText } from "@ridgeboard/domain/text/search";
import type { WarehouseOption } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { sql } from "kysely";

import type { CellError, ParsedRow } from "./parsed-file";
import type { ImportRequest } from "./run-import";

/** The warehouse that a row names, or else the chosen one. */
export type WarehouseResolver = (
  row: ParsedRow,
) => Pick<WarehouseOption, "id" | "name"> | CellError;

/** Unless the request is a preview, this also locks the company's warehouses against archiving. */
export async function createWarehouseResolver({
  database,
  actor,
  options,
}: ImportRequest): Promise<WarehouseResolver> {
  const warehouses = await database
    .selectFrom("warehouses")
    .select(["id", "name"])
    .where("companyId", "=", actor.companyId)
    .where("archived", "=", sql.lit(false))
    .$if(!options.preview, (query) => query.orderBy("id").forKeyShare())
    .execute();
  const chosenWarehouse = warehouses.find(({ id }) => id === options.warehouseId);
  if (options.warehouseId && !chosenWarehouse) throw new ApiError("not_found");

  // Names are not unique. A shared name maps to null, unless one of its warehouses was chosen.
  const warehousesByName = new Map<string, (typeof warehouses)[number] | null>();
  for (const warehouse of warehouses) {
    const name = foldSearchText(warehouse.name);
    warehousesByName.set(name, warehousesByName.has(name) ? null : warehouse);
  }
  if (chosenWarehouse) warehousesByName.set(foldSearchText(chosenWarehouse.name), chosenWarehouse);

  return ({ values: { warehouse: name } }) => {
    const field = "warehouse";
    if (name === undefined) return chosenWarehouse ?? { code: "warehouse_required", field };
    return warehousesByName.get(foldSearchText(name)) ?? { code: "warehouse_unknown", field };
  };
}
