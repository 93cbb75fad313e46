import type { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { assertCanMoveMaterials } from "@ridgeboard/domain/movements/movement-rules";
import {
  buildMovementResult,
  type MovementResult,
} from "@ridgeboard/domain/movements/movement-schemas";

import type { CommandContext } from "../../platform/http/command";
import { lockVisibleJob } from "../jobs/job-access";
import { pullLines } from "./pull-lines";
import { returnLines } from "./return-lines";

export async function createMovement(
  context: CommandContext<typeof movementRoutes.createMovement>,
): Promise<MovementResult> {
  const { actor, params, body } = context;
  const job = await lockVisibleJob(context, params.id);
  assertCanMoveMaterials(actor, job);

  const moveLines = body.type === "pull" ? pullLines : returnLines;
  return buildMovementResult(await moveLines(context, job, [{ ...body, fieldPath: "quantity" }]));
}
