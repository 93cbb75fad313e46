import type { StockLevel } from "@ridgeboard/domain/inventory/material-routes";
import { sql } from "kysely";

import { IS_UNIT_FIXED, MATERIAL_COLUMNS } from "../../inventory/get-material";
import { BATCH_SIZE } from "../batches";
import { type ExistingRecord, indexRecords, mayMatchRows, type RecordIndex } from "../record-index";
import type { ImportRequest } from "../run-import";

export interface ExistingMaterial extends ExistingRecord {
  readonly unit: string;
  readonly unitPrice: string;
  readonly isUnitFixed: boolean;
  readonly stock: readonly StockLevel[];
}

/** The materials that the file can match. Unless the request is a preview, they are locked. */
export function readMaterials({
  database,
  actor,
  options,
  file,
}: ImportRequest): Promise<RecordIndex<ExistingMaterial>> {
  return indexRecords(
    database
      .selectFrom("materials")
      .select([...MATERIAL_COLUMNS, "sku as key", IS_UNIT_FIXED.as("isUnitFixed")])
      .where("companyId", "=", actor.companyId)
      .where("archived", "=", sql.lit(false))
      .where(mayMatchRows("sku", file.rows))
      .$if(!options.preview, (query) => query.orderBy("materials.id").forNoKeyUpdate())
      .stream(BATCH_SIZE),
  );
}
