import { addFieldPaths, assertExpectedNets } from "@ridgeboard/domain/movements/line-checks";
import type { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { assertCanMoveMaterials } from "@ridgeboard/domain/movements/movement-rules";
import type { Movement } from "@ridgeboard/domain/movements/movement-schemas";

import type { CommandContext } from "../../platform/http/command";
import { lockVisibleJob } from "../jobs/job-access";
import { pullLines } from "./pull-lines";
import { readNetQuantities } from "./read-net-quantities";

export async function createLoad(
  context: CommandContext<typeof movementRoutes.createLoad>,
): Promise<{ movements: Movement[] }> {
  const { transaction, actor, params, body } = context;
  const job = await lockVisibleJob(context, params.id);
  assertCanMoveMaterials(actor, job);

  const lines = addFieldPaths(body.lines);
  assertExpectedNets(lines, await readNetQuantities(transaction, job.id));
  const pulls = lines.map((line) => ({ ...line, actor, job }));
  return { movements: await pullLines(context, pulls) };
}
