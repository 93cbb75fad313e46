import type { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { assertCanMoveMaterials } from "@ridgeboard/domain/movements/movement-rules";
import {
  buildMovementResult,
  type MovementResult,
} from "@ridgeboard/domain/movements/movement-schemas";

import type { CommandContext } from "../../platform/http/command";
import { lockVisibleJob } from "../jobs/job-access";
import { returnLines } from "./return-lines";

export async function createReturn(
  context: CommandContext<typeof movementRoutes.createMovement>,
): Promise<MovementResult> {
  const { actor, params, body } = context;
  const job = await lockVisibleJob(context, params.id);
  assertCanMoveMaterials(actor, job);

  return buildMovementResult(await returnLines(context, job, [{ ...body, fieldPath: "quantity" }]));
}
