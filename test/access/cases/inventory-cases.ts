import { randomBytes } from "node:crypto";

import { importRoutes } from "@ridgeboard/domain/imports/import-routes";
import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { labelRoutes } from "@ridgeboard/domain/labels/label-routes";
import { buildLabelCode } from "@ridgeboard/domain/scanning/label-code";
import { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";

import { createMaterial } from "../../support/inventory-fixtures";
import { linkBarcode } from "../../support/scanning-fixtures";
import { createWarehouse } from "../../support/warehouse-fixtures";
import {
  ALL_CALLERS,
  DEFAULT_ROLES,
  MANAGERS,
  MANAGERS_AND_WORKERS,
} from "../support/route-company";
import { buildInput, defineCase } from "./define-case";

export const inventoryCases = [
  defineCase(warehouseRoutes.listWarehouses, MANAGERS),
  defineCase(warehouseRoutes.listWarehouseOptions, DEFAULT_ROLES),
  defineCase(warehouseRoutes.createWarehouse, MANAGERS, () => ({ body: { name: "North Depot" } })),
  defineCase(warehouseRoutes.updateWarehouse, MANAGERS, ({ warehouse }) =>
    buildInput(warehouse, { location: "7 Quarry Lane" }),
  ),
  defineCase(warehouseRoutes.archiveWarehouse, MANAGERS, async ({ admin }) =>
    buildInput(await createWarehouse(admin)),
  ),

  defineCase(materialRoutes.listMaterials, MANAGERS_AND_WORKERS, ({ warehouse }) => ({
    query: { warehouseId: warehouse.id },
  })),
  defineCase(materialRoutes.getMaterial, MANAGERS_AND_WORKERS, selectMaterial),
  defineCase(materialRoutes.listMaterialJobs, MANAGERS_AND_WORKERS, selectMaterial),
  defineCase(materialRoutes.listMaterialHistory, MANAGERS_AND_WORKERS, (company) => ({
    ...selectMaterial(company),
    query: { warehouseId: company.warehouse.id },
  })),
  defineCase(materialRoutes.createMaterial, MANAGERS, ({ warehouse }) => {
    const stock = [{ warehouseId: warehouse.id, quantity: "5" }];
    return {
      body: { name: "Drip edge", sku: generateCode(), unit: "m", unitPrice: "2.10", stock },
    };
  }),
  defineCase(materialRoutes.updateMaterial, MANAGERS, async ({ admin, warehouse }) => {
    const stock = [{ warehouseId: warehouse.id, quantity: "5", expectedQuantity: "0" }];
    return buildInput(await createMaterial(admin), { stock });
  }),
  defineCase(materialRoutes.deleteMaterial, MANAGERS, async ({ admin }) =>
    buildInput(await createMaterial(admin)),
  ),

  defineCase(stockRoutes.receiveStock, MANAGERS, ({ warehouse, material }) => ({
    body: {
      warehouseId: warehouse.id,
      lines: [{ materialId: material.id, quantity: "5", unitPrice: "13.00" }],
    },
  })),
  defineCase(stockRoutes.transferStock, MANAGERS, async ({ admin, warehouse, material }) => ({
    body: {
      fromWarehouseId: warehouse.id,
      toWarehouseId: (await createWarehouse(admin)).id,
      lines: [{ materialId: material.id, quantity: "5" }],
    },
  })),
  defineCase(stockRoutes.countStock, MANAGERS, async ({ admin, warehouse }) => {
    const materialId = (await createMaterial(admin)).id;
    const lines = [{ materialId, quantity: "5", expectedQuantity: "0" }];
    return { body: { warehouseId: warehouse.id, lines } };
  }),

  defineCase(scanningRoutes.lookUpCode, MANAGERS_AND_WORKERS, ({ server, material }) => ({
    query: { code: buildLabelCode(server.url, { type: "material", id: material.id }) },
  })),
  defineCase(scanningRoutes.listBarcodes, MANAGERS_AND_WORKERS, selectMaterial),
  defineCase(scanningRoutes.linkBarcode, MANAGERS, async ({ admin }) =>
    buildInput(await createMaterial(admin), { code: generateCode() }),
  ),
  defineCase(scanningRoutes.unlinkBarcode, MANAGERS, async ({ admin }) =>
    buildInput(await linkBarcode(admin, await createMaterial(admin), generateCode())),
  ),
  defineCase(labelRoutes.printMaterialLabels, MANAGERS, ({ material }) => ({
    body: { ids: [material.id], paperSize: "a4" },
  })),

  defineCase(importRoutes.getImportTemplate, ALL_CALLERS, () => ({
    params: { kind: "materials" },
  })),
  defineCase(importRoutes.importMaterials, MANAGERS, ({ warehouse }) => ({
    query: { warehouseId: warehouse.id },
    file: new File(
      [`Name,SKU,Unit,Unit price,Quantity\nFelt,${generateCode()},roll,31,4`],
      "a.csv",
    ),
  })),
  defineCase(importRoutes.importEquipment, MANAGERS, ({ warehouse }) => ({
    query: { warehouseId: warehouse.id },
    file: new File([`Name,Serial\nDrill,${generateCode()}`], "a.csv"),
  })),
];

function selectMaterial({ material }) {
  return buildInput(material);
}

function generateCode() {
  return `R-${randomBytes(6).toString("hex")}`;
}
