import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";
import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import {
  assertStockAvailable,
  assertStockUnchanged,
  getStockQuantity,
  hasLowStock,
  hasStockFigures,
} from "@ridgeboard/domain/inventory/stock-rules";
import { isZero, negateDecimal, subtractDecimals } from "@ridgeboard/domain/numbers/decimal";
import { matchesSearch } from "@ridgeboard/domain/text/search";

import { defineHandler } from "../define-handler";
import { appendLedgerEntry, findOrCreateLevel, getLevelQuantity } from "../fake-ledger";
import { hasReturnableStock } from "../fake-movements";
import { paginateRows } from "../paginate-rows";
import { findWarehouse } from "./warehouse-handlers";

export const inventoryHandlers = [
  defineHandler(materialRoutes.listMaterials, ({ database, actor, query }) => {
    const { q, warehouseId, lowStock } = query;
    const matches = selectMaterials(database, actor)
      .map((material) => attachStock(database, material))
      .filter(({ name, sku }) => matchesSearch(`${name} ${sku}`, q))
      .filter(({ stock }) => !warehouseId || stock.some((row) => row.warehouseId === warehouseId))
      .filter((material) => !lowStock || hasLowStock(material, warehouseId))
      .sort((first, second) => first.name.localeCompare(second.name));
    return paginateRows(matches, query);
  }),

  defineHandler(materialRoutes.getMaterial, ({ database, actor, params }) =>
    attachStock(database, findMaterial(database, actor, params.id)),
  ),

  defineHandler(materialRoutes.createMaterial, ({ database, actor, body }) => {
    const { stock, ...fields } = body;
    for (const { warehouseId } of stock) findWarehouse(database, actor, warehouseId);
    assertSkuUnused(selectMaterials(database, actor), fields.sku);
    const material = database.insert("materials", {
      companyId: actor.companyId,
      archived: false,
      ...fields,
    });
    const targets = stock.map((row) => ({ ...row, materialId: material.id }));
    setStockLevels(database, actor, "opening", targets);
    return attachStock(database, material);
  }),

  defineHandler(materialRoutes.updateMaterial, ({ database, actor, params, body }) => {
    const { stock, ...fields } = body;
    const material = findMaterial(database, actor, params.id);
    const targets = stock.map((row) => ({ ...row, materialId: material.id }));
    const { unit = material.unit } = fields;
    if (unit !== material.unit && attachStock(database, material).isUnitFixed) {
      throw createFieldError("unit", "unit_fixed");
    }
    assertStockUnchanged("stock", targets, (target) => getLevelQuantity(database, target));
    assertSkuUnused(
      selectMaterials(database, actor).filter((other) => other !== material),
      fields.sku,
    );
    setStockLevels(database, actor, "adjustment", targets);
    return attachStock(database, Object.assign(material, fields));
  }),

  defineHandler(materialRoutes.deleteMaterial, ({ database, actor, params }) => {
    const material = findMaterial(database, actor, params.id);
    if (!isZero(getStockQuantity(attachStock(database, material)))) {
      throw new ApiError("material_has_stock");
    }
    if (hasReturnableStock(database, { materialId: material.id })) {
      throw new ApiError("material_has_returnable_stock");
    }
    material.archived = true;
    return {};
  }),

  defineHandler(stockRoutes.receiveStock, ({ database, actor, body }) => ({
    changes: body.lines.map(({ materialId, quantity, unitPrice }) => {
      if (unitPrice) findMaterial(database, actor, materialId).unitPrice = unitPrice;
      const entry = { materialId, warehouseId: body.warehouseId, quantityChange: quantity };
      return appendLedgerEntry(database, actor, { ...entry, type: "receipt" });
    }),
  })),

  defineHandler(stockRoutes.transferStock, ({ database, actor, body }) => {
    const { fromWarehouseId, toWarehouseId, lines } = body;
    assertStockAvailable(lines, (line) =>
      getLevelQuantity(database, { ...line, warehouseId: fromWarehouseId }),
    );
    const entries = lines.flatMap(({ materialId, quantity }) => [
      {
        type: "transfer_out",
        materialId,
        warehouseId: fromWarehouseId,
        quantityChange: negateDecimal(quantity),
      },
      { type: "transfer_in", materialId, warehouseId: toWarehouseId, quantityChange: quantity },
    ]);
    return { changes: entries.map((entry) => appendLedgerEntry(database, actor, entry)) };
  }),

  defineHandler(stockRoutes.countStock, ({ database, actor, body }) => {
    const targets = body.lines.map((line) => ({ ...line, warehouseId: body.warehouseId }));
    assertStockUnchanged("lines", targets, (target) => getLevelQuantity(database, target));
    return { changes: setStockLevels(database, actor, "count", targets) };
  }),
];

export function selectMaterials(database, { companyId }) {
  return database.select("materials", { companyId, archived: false });
}

export function findMaterial(database, { companyId }, id) {
  return database.findOrThrow("materials", { id, companyId, archived: false });
}

function assertSkuUnused(materials, sku) {
  if (materials.some((material) => material.sku.toLowerCase() === sku?.toLowerCase())) {
    throw createFieldError("sku", "duplicate_sku");
  }
}

export function attachStock(database, material) {
  const stock = database.select("stock", { materialId: material.id }).map((level) => ({
    ...level,
    expectedQuantity: level.quantity,
    warehouseName: database.findOrThrow("warehouses", { id: level.warehouseId }).name,
  }));
  const isUnitFixed = database
    .select("ledgerEntries", { materialId: material.id })
    .some(({ type }) => type !== "opening" && type !== "adjustment");
  return { ...material, stock, isUnitFixed };
}

function setStockLevels(database, actor, type, targets) {
  return targets.filter(hasStockFigures).flatMap((target) => {
    const { materialId, warehouseId } = target;
    const level = findOrCreateLevel(database, target);
    level.minimumQuantity = target.minimumQuantity ?? level.minimumQuantity;
    const quantityChange = subtractDecimals(target.quantity ?? level.quantity, level.quantity);
    if (isZero(quantityChange)) return [];
    return appendLedgerEntry(database, actor, { type, materialId, warehouseId, quantityChange });
  });
}
