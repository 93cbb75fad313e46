import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { archiveWarehouse } from "./archive-warehouse";
import { createWarehouse } from "./create-warehouse";
import { updateWarehouse } from "./update-warehouse";
import { listWarehouseOptions, listWarehouses } from "./warehouse-queries";

export const warehousesModule: ServerModule = {
  endpoints: [
    implementRoute(warehouseRoutes.listWarehouses, listWarehouses),
    implementRoute(warehouseRoutes.listWarehouseOptions, listWarehouseOptions),
    implementCommand(warehouseRoutes.createWarehouse, createWarehouse),
    implementCommand(warehouseRoutes.updateWarehouse, updateWarehouse),
    implementCommand(warehouseRoutes.archiveWarehouse, archiveWarehouse),
  ],
};
