import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { countStock } from "./count-stock";
import { createMaterial } from "./create-material";
import { deleteMaterial } from "./delete-material";
import { getMaterial } from "./get-material";
import { listMaterialHistory } from "./list-material-history";
import { listMaterialJobs } from "./list-material-jobs";
import { listMaterials } from "./list-materials";
import { receiveStock } from "./receive-stock";
import { transferStock } from "./transfer-stock";
import { updateMaterial } from "./update-material";

export const inventoryModule: ServerModule = {
  endpoints: [
    implementRoute(materialRoutes.listMaterials, listMaterials),
    implementRoute(materialRoutes.getMaterial, ({ database, actor, params }) =>
      getMaterial(database, actor.companyId, params.id),
    ),
    implementRoute(materialRoutes.listMaterialJobs, listMaterialJobs),
    implementRoute(materialRoutes.listMaterialHistory, listMaterialHistory),
    implementCommand(materialRoutes.createMaterial, createMaterial),
    implementCommand(materialRoutes.updateMaterial, updateMaterial),
    implementCommand(materialRoutes.deleteMaterial, deleteMaterial),
    implementCommand(stockRoutes.receiveStock, receiveStock),
    implementCommand(stockRoutes.transferStock, transferStock),
    implementCommand(stockRoutes.countStock, countStock),
  ],
};
