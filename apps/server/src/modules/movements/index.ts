import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { createLoad } from "./create-load";
import { createMovement } from "./create-movement";
import { getJobMaterials } from "./get-job-materials";
import { listMovements } from "./list-movements";
import { replacePlan } from "./replace-plan";
import { returnLeftovers } from "./return-leftovers";

export const movementsModule: ServerModule = {
  endpoints: [
    implementRoute(movementRoutes.listMovements, listMovements),
    implementRoute(movementRoutes.getJobMaterials, getJobMaterials),
    implementCommand(movementRoutes.createMovement, createMovement),
    implementCommand(movementRoutes.createLoad, createLoad),
    implementCommand(movementRoutes.returnLeftovers, returnLeftovers),
    implementCommand(movementRoutes.replacePlan, replacePlan),
  ],
};
