import { hasPermission } from "@ridgeboard/domain/permissions/permissions";
import { listCodeVariants, normalizeBarcode } from "@ridgeboard/domain/scanning/barcode";
import { parseLabelCode } from "@ridgeboard/domain/scanning/label-code";
import { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";

import { defineHandler } from "../define-handler";
import { attachStock, findMaterial, selectMaterials } from "./inventory-handlers";

export const scanningHandlers = [
  defineHandler(scanningRoutes.lookUpCode, ({ database, actor, query: { code } }) => {
    const { companyId, role } = actor;
    const barcode = database.find("barcodes", {
      companyId,
      normalizedCode: normalizeBarcode(code),
    });
    const materials = selectMaterials(database, actor)
      .filter(({ id, sku }) => id === barcode?.materialId || matchesCode(code, id, sku))
      .map((material) => attachStock(database, material));
    const equipment = database
      .select("equipment", { companyId })
      .filter(({ id, serial }) => matchesCode(code, id, serial));
    return {
      materials: hasPermission(role, "inventory", "view") ? materials : [],
      equipment: hasPermission(role, "equipment", "view") ? equipment : [],
    };
  }),

  defineHandler(scanningRoutes.listBarcodes, ({ database, actor, params }) => ({
    items: database.select("barcodes", { materialId: findMaterial(database, actor, params.id).id }),
  })),

  defineHandler(scanningRoutes.linkBarcode, ({ database, actor, params, body: { code } }) =>
    database.insert("barcodes", {
      companyId: actor.companyId,
      materialId: findMaterial(database, actor, params.id).id,
      code,
      normalizedCode: normalizeBarcode(code),
    }),
  ),
];

function matchesCode(code, id, skuOrSerial) {
  const variants = listCodeVariants(code).map((variant) => variant.toLowerCase());
  return parseLabelCode(code)?.id === id || variants.includes(skuOrSerial.toLowerCase());
}
