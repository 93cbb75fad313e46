import { accountErrors } from "../accounts/account-errors";
import { documentErrors } from "../documents/document-errors";
import { equipmentErrors } from "../equipment/equipment-errors";
import { importErrors } from "../imports/import-errors";
import { inventoryErrors } from "../inventory/inventory-errors";
import { jobErrors } from "../jobs/job-errors";
import { movementErrors } from "../movements/movement-errors";
import { peopleErrors } from "../people/people-errors";
import { qcErrors } from "../qc/qc-errors";
import { reportErrors } from "../reports/report-errors";
import { scanningErrors } from "../scanning/scanning-errors";
import { warehouseErrors } from "../warehouses/warehouse-errors";
import { commonErrors } from "./common-errors";

export const ERROR_CATALOG = {
  ...commonErrors,
  ...accountErrors,
  ...peopleErrors,
  ...warehouseErrors,
  ...inventoryErrors,
  ...jobErrors,
  ...movementErrors,
  ...qcErrors,
  ...equipmentErrors,
  ...documentErrors,
  ...reportErrors,
  ...importErrors,
  ...scanningErrors,
};

export type ErrorCode = keyof typeof ERROR_CATALOG;

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === "string" && Object.hasOwn(ERROR_CATALOG, value);
}
