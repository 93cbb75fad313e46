import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";

import { createBatchedCommand } from "../../platform/http/batched-command";
import { executeCommand, implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { createLoad } from "./create-load";
import { createPulls } from "./create-pulls";
import { createReturn } from "./create-return";
import { getJobMaterials } from "./get-job-materials";
import { listMovements } from "./list-movements";
import { replacePlan } from "./replace-plan";
import { returnLeftovers } from "./return-leftovers";

const executePull = createBatchedCommand<typeof movementRoutes.createMovement>(createPulls);

export const movementsModule: ServerModule = {
  endpoints: [
    implementRoute(movementRoutes.listMovements, listMovements),
    implementRoute(movementRoutes.getJobMaterials, getJobMaterials),
    implementRoute(movementRoutes.createMovement, (request) =>
      request.body.type === "pull" ? executePull(request) : executeCommand(request, createReturn),
    ),
    implementCommand(movementRoutes.createLoad, createLoad),
    implementCommand(movementRoutes.returnLeftovers, returnLeftovers),
    implementCommand(movementRoutes.replacePlan, replacePlan),
  ],
};
