import { addFieldPaths, assertExpectedNets } from "@ridgeboard/domain/movements/line-checks";
import type { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { assertCanMoveMaterials } from "@ridgeboard/domain/movements/movement-rules";
import type { Movement } from "@ridgeboard/domain/movements/movement-schemas";
import { isPositive } from "@ridgeboard/domain/numbers/decimal";

import type { CommandContext } from "../../platform/http/command";
import { lockVisibleJob } from "../jobs/job-access";
import { applyTransition } from "../jobs/transition-job";
import { readNetQuantities } from "./read-net-quantities";
import { returnLines } from "./return-lines";

export async function returnLeftovers(
  context: CommandContext<typeof movementRoutes.returnLeftovers>,
): Promise<{ movements: Movement[] }> {
  const { transaction, actor, params, body } = context;
  const job = await lockVisibleJob(context, params.id);
  await applyTransition(context, job, { to: "qc", version: body.version });
  const lines = addFieldPaths(body.lines).filter((line) => isPositive(line.quantity));
  if (lines.length === 0) return { movements: [] };

  assertCanMoveMaterials(actor, job);
  assertExpectedNets(lines, await readNetQuantities(transaction, job.id));
  return { movements: await returnLines(context, job, lines) };
}
