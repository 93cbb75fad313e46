import type { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { assertCanMoveMaterials } from "@ridgeboard/domain/movements/movement-rules";
import {
  buildMovementResult,
  type MovementResult,
} from "@ridgeboard/domain/movements/movement-schemas";

import type { Batch } from "../../platform/create-batcher";
import type { TransactionContext } from "../../platform/database/run-transaction";
import type { RequestContext } from "../../platform/http/endpoint";
import { assertJobVisible, lockJobs } from "../jobs/job-access";
import { pullLines } from "./pull-lines";

/** Each of `requests` pulls one line. They come from one company, for any users and jobs. */
export async function createPulls(
  transactionContext: TransactionContext,
  requests: Batch<RequestContext<typeof movementRoutes.createMovement>>,
): Promise<MovementResult[]> {
  const context = { ...transactionContext, actor: requests[0].actor };
  const jobIds = requests.map(({ params }) => params.id);
  const jobsById = await lockJobs(context, jobIds);

  const lines = requests.map(({ actor, params, body }) => {
    const job = jobsById.get(params.id);
    assertJobVisible(actor, job);
    assertCanMoveMaterials(actor, job);
    return { ...body, fieldPath: "quantity", actor, job };
  });
  const movements = await pullLines(context, lines);
  return movements.map((movement) => buildMovementResult([movement]));
}
