import type { CompanyAccess } from "@ridgeboard/domain/api/access";
import type { RouteDefinition, RouteOutput } from "@ridgeboard/domain/api/route";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import { type Batch, createBatcher } from "../create-batcher";
import { isConstraintViolation } from "../database/database-errors";
import { runTransaction, type TransactionContext } from "../database/run-transaction";
import { executeCommand, recordResults } from "./command";
import type { RequestContext } from "./endpoint";
import { readIdempotentRequest } from "./idempotency";

type CompanyRoute = RouteDefinition & { readonly access: CompanyAccess };

/** Resolves with one response per request, in order. All `requests` belong to one company. */
type BatchHandler<Route extends CompanyRoute> = (
  context: TransactionContext,
  requests: Batch<RequestContext<Route>>,
) => Promise<RouteOutput<Route>[]>;

/**
 * As `executeCommand`, but concurrent requests of one company share a transaction. If that
 * transaction is refused, each request runs again alone, and so gets its own outcome.
 */
export function createBatchedCommand<Route extends CompanyRoute>(
  handle: BatchHandler<Route>,
): (request: RequestContext<Route>) => Promise<RouteOutput<Route>> {
  const executeInBatch = createBatcher<RequestContext<Route>, RouteOutput<Route> | null>({
    canShareBatch: (first, second) =>
      first.services === second.services && first.actor.companyId === second.actor.companyId,
    async executeBatch(requests) {
      if (requests.length === 1) return [await executeAlone(requests[0])];
      try {
        return await commitBatch(requests, handle);
      } catch (error) {
        // After any other error, such as a lost connection, the batch may have been committed.
        if (!(error instanceof ApiError || isConstraintViolation(error))) throw error;
        return requests.map(() => null);
      }
    },
  });

  function executeAlone(request: RequestContext<Route>): Promise<RouteOutput<Route>> {
    return executeCommand(request, async (context) => {
      const [response] = await handle(context, [request]);
      return response as RouteOutput<Route>;
    });
  }

  return async (request) => (await executeInBatch(request)) ?? executeAlone(request);
}

function commitBatch<Route extends CompanyRoute>(
  requests: Batch<RequestContext<Route>>,
  handle: BatchHandler<Route>,
): Promise<RouteOutput<Route>[]> {
  return runTransaction(requests[0].services, async (transactionContext) => {
    const responses = await handle(transactionContext, requests);
    const results = requests.map((context, index) => ({
      context,
      idempotentRequest: readIdempotentRequest(context.route, context.request, context.actor),
      response: responses[index],
    }));
    await recordResults(transactionContext, results);
    return responses;
  });
}
