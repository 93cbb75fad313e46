import { labelRoutes } from "@ridgeboard/domain/labels/label-routes";

import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { printEquipmentLabels, printMaterialLabels } from "./print-labels";

export const labelsModule: ServerModule = {
  endpoints: [
    implementRoute(labelRoutes.printMaterialLabels, printMaterialLabels),
    implementRoute(labelRoutes.printEquipmentLabels, printEquipmentLabels),
  ],
};
