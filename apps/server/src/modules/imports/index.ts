import { importRoutes } from "@ridgeboard/domain/imports/import-routes";

import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { equipmentImporter } from "./equipment/equipment-importer";
import { getTemplate } from "./get-template";
import { materialImporter } from "./materials/material-importer";
import { runImport } from "./run-import";

export const importsModule: ServerModule = {
  endpoints: [
    implementRoute(importRoutes.importMaterials, (context) => runImport(context, materialImporter)),
    implementRoute(importRoutes.importEquipment, (context) =>
      runImport(context, equipmentImporter),
    ),
    implementRoute(importRoutes.getImportTemplate, getTemplate),
  ],
};
