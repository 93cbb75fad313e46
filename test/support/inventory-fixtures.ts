import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { getStockQuantity } from "@ridgeboard/domain/inventory/stock-rules";

let nextSkuNumber = 1001;

/** The default SKU is unique. Without `fields.stock` the material is in no warehouse. */
export function createMaterial(member, fields = {}) {
  const sku = `MAT-${nextSkuNumber++}`;
  return member.call(materialRoutes.createMaterial, {
    body: { name: "TPO membrane", sku, unit: "m²", unitPrice: "12.50", ...fields },
  });
}

/** `fields` may also hold the warehouse's `minimumQuantity`. */
export function createStockedMaterial(member, warehouse, quantity, fields = {}) {
  const { minimumQuantity, ...materialFields } = fields;
  const stock = [{ warehouseId: warehouse.id, quantity, minimumQuantity }];
  return createMaterial(member, { ...materialFields, stock });
}

export function getMaterial(member, material) {
  return member.call(materialRoutes.getMaterial, { params: { id: material.id } });
}

/** Resolves with a decimal string: the stock in `warehouse`, or the total without it. */
export async function getStock(member, material, warehouse = undefined) {
  return getStockQuantity(await getMaterial(member, material), warehouse?.id);
}

export function updateMaterial(member, material, body) {
  return member.call(materialRoutes.updateMaterial, { params: { id: material.id }, body });
}

export function deleteMaterial(member, material) {
  return member.call(materialRoutes.deleteMaterial, { params: { id: material.id } });
}

/** Resolves with the first page of ledger entries, newest first. */
export async function listMaterialHistory(member, material, query = {}) {
  const params = { id: material.id };
  return (await member.call(materialRoutes.listMaterialHistory, { params, query })).items;
}

export function receiveStock(member, warehouse, lines, fields = {}) {
  return member.call(stockRoutes.receiveStock, {
    body: { warehouseId: warehouse.id, lines, ...fields },
  });
}

export function transferStock(member, source, destination, lines) {
  return member.call(stockRoutes.transferStock, {
    body: { fromWarehouseId: source.id, toWarehouseId: destination.id, lines },
  });
}

export function countStock(member, warehouse, lines, fields = {}) {
  return member.call(stockRoutes.countStock, {
    body: { warehouseId: warehouse.id, lines, ...fields },
  });
}
