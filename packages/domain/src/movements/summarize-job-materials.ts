import type { StockKey } from "../inventory/ledger";
import {
  isPositive,
  multiplyDecimals,
  roundMoney,
  subtractDecimals,
  sumDecimals,
} from "../numbers/decimal";
import { hasPermission, type RoleRights } from "../permissions/permissions";
import type { MovementJob } from "./movement-rules";
import type { JobLine, JobMaterials } from "./movement-schemas";

/** The stored figures of one line. `exactCost` is unrounded. */
export interface JobLineRecord extends StockKey {
  readonly materialName: string;
  readonly sku: string;
  readonly unit: string;
  readonly warehouseName: string;
  readonly unitPrice: string;
  readonly stockQuantity: string;
  readonly netQuantity: string;
  readonly exactCost: string;
  readonly plannedQuantity: string | null;
  readonly plannedUnitPrice: string | null;
}

/** Compares planned with used, for each line and for the cost. Totals are rounded once. */
export function summarizeJobMaterials(
  role: RoleRights,
  job: MovementJob,
  records: readonly JobLineRecord[],
): JobMaterials {
  const plannedCosts = records.flatMap((record) => computePlannedCost(record) ?? []);
  return {
    items: records.map((record) => summarizeLine(role, job, record)),
    cost: roundMoney(sumDecimals(records.map((record) => record.exactCost))),
    plannedCost: plannedCosts.length > 0 ? roundMoney(sumDecimals(plannedCosts)) : null,
  };
}

/** How far `value` is above `limit`; "0" when it is not. */
export function computeExcess(value: string, limit: string): string {
  const difference = subtractDecimals(value, limit);
  return isPositive(difference) ? difference : "0";
}

function summarizeLine(role: RoleRights, job: MovementJob, record: JobLineRecord): JobLine {
  const { unitPrice, stockQuantity, exactCost, ...line } = record;
  const { netQuantity, plannedQuantity } = line;
  const plannedCost = computePlannedCost(record);
  const remainingQuantity =
    job.status === "completed" ? "0" : computeExcess(plannedQuantity ?? "0", netQuantity);
  const availableQuantity = job.warehouseIds.includes(line.warehouseId) ? stockQuantity : "0";
  const shortageQuantity = computeExcess(remainingQuantity, availableQuantity);
  return {
    ...line,
    cost: roundMoney(exactCost),
    plannedCost: plannedCost === null ? null : roundMoney(plannedCost),
    remainingQuantity,
    overrunQuantity: plannedQuantity === null ? "0" : computeExcess(netQuantity, plannedQuantity),
    supply: hasPermission(role, "inventory", "view")
      ? { unitPrice, availableQuantity, shortageQuantity }
      : null,
  };
}

function computePlannedCost({ plannedQuantity, plannedUnitPrice }: JobLineRecord): string | null {
  if (plannedQuantity === null || plannedUnitPrice === null) return null;
  return multiplyDecimals(plannedQuantity, plannedUnitPrice);
}
