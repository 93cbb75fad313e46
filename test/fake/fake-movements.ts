import { indexByStockKey } from "@ridgeboard/domain/inventory/ledger";
import { allocateReturn } from "@ridgeboard/domain/movements/allocate-return";
import { buildMovementEvent } from "@ridgeboard/domain/movements/build-movement-event";
import {
  assertEnoughStock,
  assertExpectedNets,
  assertWarehousesOnJob,
  assertWithinNet,
} from "@ridgeboard/domain/movements/line-checks";
import { assertCanMoveMaterials } from "@ridgeboard/domain/movements/movement-rules";
import {
  isZero,
  multiplyDecimals,
  negateDecimal,
  sumDecimals,
} from "@ridgeboard/domain/numbers/decimal";

import { recordJobActivity } from "./fake-jobs";
import { appendLedgerEntry, getLevelQuantity } from "./fake-ledger";

export function pullLines(context, job, lines) {
  assertLinesMovable(context, job, lines);
  assertWarehousesOnJob(job, lines);
  assertEnoughStock(lines, indexByStockKey(context.database.select("stock")));
  return lines.map((line) => recordMovement(context, job, "pull", line));
}

export function returnLines(context, job, lines) {
  assertLinesMovable(context, job, lines);
  assertWithinNet(lines, readNetQuantities(context, job));
  return lines.flatMap((line) =>
    allocateReturn(selectLineMovements(context, job, line), line.quantity).map((part) =>
      recordMovement(context, job, "return", { ...line, ...part }),
    ),
  );
}

export function readJobLines(context, job) {
  const rows = ["ledgerEntries", "jobPlanLines"].flatMap((tableName) =>
    context.database.select(tableName, { jobId: job.id }),
  );
  return [...indexByStockKey(rows).values()]
    .map((key) => readJobLine(context, job, key))
    .sort((first, second) => first.materialName.localeCompare(second.materialName));
}

/** `filter` has a `materialId` or a `warehouseId`. */
export function hasReturnableStock(database, filter) {
  const quantityChanges = database
    .select("ledgerEntries", filter)
    .filter(({ jobId }) => jobId && database.find("jobs", { id: jobId }).status !== "completed")
    .map((entry) => entry.quantityChange);
  return !isZero(sumDecimals(quantityChanges));
}

/** The names and the current price of a line. Throws `not_found` for a foreign id. */
export function describeLine({ database, actor: { companyId } }, { materialId, warehouseId }) {
  const material = database.findOrThrow("materials", { id: materialId, companyId });
  const { name: warehouseName } = database.findOrThrow("warehouses", {
    id: warehouseId,
    companyId,
  });
  const { name: materialName, sku, unit, unitPrice } = material;
  return { materialId, materialName, sku, unit, unitPrice, warehouseId, warehouseName };
}

function assertLinesMovable(context, job, lines) {
  assertCanMoveMaterials(context.actor, job);
  assertExpectedNets(lines, readNetQuantities(context, job));
  for (const line of lines) describeLine(context, line);
}

function recordMovement(context, job, type, line) {
  const { database, actor } = context;
  const movement = appendLedgerEntry(database, actor, {
    ...describeLine(context, line),
    ...line,
    type,
    jobId: job.id,
    quantityChange: type === "pull" ? negateDecimal(line.quantity) : line.quantity,
    performerName: actor.displayName,
  });
  recordJobActivity(database, actor, job.id, buildMovementEvent(movement));
  return movement;
}

function readJobLine(context, job, { materialId, warehouseId }) {
  const key = { materialId, warehouseId };
  const movements = selectLineMovements(context, job, key);
  const planLine = context.database.find("jobPlanLines", { jobId: job.id, ...key });
  const valueChanges = movements.map((row) => multiplyDecimals(row.quantityChange, row.unitPrice));
  return {
    ...describeLine(context, key),
    stockQuantity: getLevelQuantity(context.database, key),
    netQuantity: negateDecimal(sumDecimals(movements.map((row) => row.quantityChange))),
    exactCost: negateDecimal(sumDecimals(valueChanges)),
    plannedQuantity: planLine?.quantity ?? null,
    plannedUnitPrice: planLine?.unitPrice ?? null,
  };
}

function readNetQuantities(context, job) {
  const lines = readJobLines(context, job);
  return indexByStockKey(lines.map((line) => ({ ...line, quantity: line.netQuantity })));
}

function selectLineMovements({ database }, job, { materialId, warehouseId }) {
  return database.select("ledgerEntries", { jobId: job.id, materialId, warehouseId });
}
