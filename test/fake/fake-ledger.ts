import { addDecimals } from "@ridgeboard/domain/numbers/decimal";

export function getLevelQuantity(database, { materialId, warehouseId }) {
  return database.find("stock", { materialId, warehouseId })?.quantity ?? "0";
}

export function findOrCreateLevel(database, { materialId, warehouseId }) {
  const key = { materialId, warehouseId };
  return (
    database.find("stock", key) ??
    database.insert("stock", { ...key, quantity: "0", minimumQuantity: "0" })
  );
}

/** `entry` has `type`, `materialId`, `warehouseId` and a signed `quantityChange`. */
export function appendLedgerEntry(database, actor, entry) {
  const level = findOrCreateLevel(database, entry);
  level.quantity = addDecimals(level.quantity, entry.quantityChange);
  return database.insert("ledgerEntries", {
    unitPrice: database.findOrThrow("materials", { id: entry.materialId }).unitPrice,
    warehouseName: database.findOrThrow("warehouses", { id: entry.warehouseId }).name,
    jobId: null,
    note: "",
    balanceAfter: level.quantity,
    performedBy: actor.userId,
    performedByName: actor.displayName,
    at: new Date().toISOString(),
    ...entry,
  });
}
