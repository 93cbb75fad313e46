import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";

import type { SampleTeam } from "./sample-context";
import { SAMPLE_MATERIALS } from "./sample-materials";

/** The last three are below their minimum once the sample jobs have pulled their materials. */
const MINIMUMS_BY_SKU: Readonly<Record<string, string>> = {
  "SH-1010": "300",
  "004410": "40",
  "UL-2030": "75",
  "AD-8050": "10",
  "GT-9040": "4",
};

export interface SampleInventory {
  readonly mainWarehouseId: string;
  readonly warehouseIds: readonly string[];
  readonly getMaterialId: (sku: string) => string;
}

export async function seedInventory({ manager }: SampleTeam): Promise<SampleInventory> {
  async function createWarehouse(name: string, location: string): Promise<string> {
    return (await manager.call(warehouseRoutes.createWarehouse, { body: { name, location } })).id;
  }

  const mainWarehouseId = await createWarehouse("Main Yard", "4100 Quarry Road, Fairmont");
  const depotId = await createWarehouse("North Depot", "18 Railside Drive, Longview");
  const truckId = await createWarehouse("Service Truck 2", "Parked at Main Yard");

  const materialIdsBySku = new Map<string, string>();
  for (const [index, [sku, name, unit, unitPrice, quantity]] of SAMPLE_MATERIALS.entries()) {
    const mainStock = {
      warehouseId: mainWarehouseId,
      quantity: String(quantity),
      minimumQuantity: MINIMUMS_BY_SKU[sku],
    };
    const depotStock = { warehouseId: depotId, quantity: String(Math.floor(quantity / 4)) };
    const stock = index % 2 === 0 ? [mainStock, depotStock] : [mainStock];
    const material = await manager.call(materialRoutes.createMaterial, {
      body: { sku, name, unit, unitPrice, stock },
    });
    materialIdsBySku.set(sku, material.id);
  }

  function getMaterialId(sku: string): string {
    const materialId = materialIdsBySku.get(sku);
    if (!materialId) throw new Error(`No sample material has the SKU ${sku}`);
    return materialId;
  }

  await manager.call(stockRoutes.receiveStock, {
    body: {
      warehouseId: mainWarehouseId,
      reference: "Front Range Supply 88214",
      lines: [
        { materialId: getMaterialId("SH-1010"), quantity: "168", unitPrice: "39.40" },
        { materialId: getMaterialId("004410"), quantity: "24" },
      ],
    },
  });
  await manager.call(stockRoutes.transferStock, {
    body: {
      fromWarehouseId: mainWarehouseId,
      toWarehouseId: truckId,
      lines: [
        { materialId: getMaterialId("AD-8020"), quantity: "24" },
        { materialId: getMaterialId("FL-5050"), quantity: "12" },
        { materialId: getMaterialId("004410"), quantity: "4" },
      ],
    },
  });

  return { mainWarehouseId, warehouseIds: [mainWarehouseId, depotId, truckId], getMaterialId };
}
