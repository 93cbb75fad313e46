import { randomUUID } from "node:crypto";

import { DEFAULT_IMPORT_CONDITION } from "@ridgeboard/domain/imports/import-rules";

import type { CellError, ParsedRow } from "../parsed-file";
import { createMissingValueError, listChanges, type RowPlan } from "../plan-import";
import type { ExistingRecord } from "../record-index";
import type { ImportRequest } from "../run-import";
import type { WarehouseResolver } from "../warehouse-resolver";

interface ExistingEquipment extends ExistingRecord {
  readonly condition: string;
  readonly warehouseId: string;
  /** The warehouse's name. */
  readonly warehouse: string;
}

export interface EquipmentPlan extends RowPlan {
  readonly id: string;
  readonly serial: string;
  readonly condition: string;
  readonly warehouseId: string;
}

/** The chosen warehouse is for new equipment: existing equipment moves only where its row says. */
export function planEquipment(
  { file, options }: ImportRequest,
  resolveWarehouse: WarehouseResolver,
  row: ParsedRow,
  existing: ExistingEquipment | undefined,
): EquipmentPlan | CellError[] {
  const {
    name = existing?.name,
    condition = existing?.condition ?? options.defaultCondition ?? DEFAULT_IMPORT_CONDITION,
    warehouse: warehouseName = existing?.warehouse,
  } = row.values;
  if (!name) return [createMissingValueError(file, "name")];
  const warehouse =
    existing && warehouseName === existing.warehouse
      ? { id: existing.warehouseId, name: existing.warehouse }
      : resolveWarehouse(row);
  if ("code" in warehouse) return [warehouse];

  return {
    id: existing?.id ?? randomUUID(),
    serial: existing?.key ?? row.key,
    name,
    condition,
    warehouseId: warehouse.id,
    changes: listChanges({ name, condition, warehouse: warehouse.name }, existing),
  };
}
