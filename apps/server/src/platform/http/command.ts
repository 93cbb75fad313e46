import type { RouteDefinition, RouteOutput } from "@ridgeboard/domain/api/route";
import { IDEMPOTENT_REPLAY_HEADER } from "@ridgeboard/domain/api/send-request";

import { runTransaction, type TransactionContext } from "../database/run-transaction";
import type { Change } from "../events/change-bus";
import type { AccountActor, CompanyActor } from "./authenticate";
import { type Endpoint, implementRoute, type RequestContext } from "./endpoint";
import {
  type IdempotentRequest,
  readIdempotentRequest,
  replayResponseOrThrow,
  storeResponses,
} from "./idempotency";

/** It has no `database`: a second connection taken inside a transaction can exhaust the pool. */
export type CommandContext<Route extends RouteDefinition> = TransactionContext &
  Omit<RequestContext<Route>, "database">;

/** The part of a CommandContext that steps shared between commands need. */
export interface CompanyTransactionContext extends TransactionContext {
  readonly actor: CompanyActor;
}

type CommandHandler<Route extends RouteDefinition> = (
  context: CommandContext<Route>,
) => Promise<RouteOutput<Route>>;

interface CommandResult<Route extends RouteDefinition> {
  readonly context: RequestContext<Route>;
  readonly idempotentRequest: IdempotentRequest | null;
  readonly response: unknown;
}

export function implementCommand<Route extends RouteDefinition>(
  route: Route,
  handle: CommandHandler<NoInfer<Route>>,
): Endpoint {
  return implementRoute<RouteDefinition>(route, (context) =>
    executeCommand(context as unknown as RequestContext<Route>, handle),
  );
}

/**
 * Runs `handle` in one transaction, or replays the response stored under the Idempotency-Key.
 * An upload calls this after reading its file, with `fileHash`.
 */
export async function executeCommand<Route extends RouteDefinition>(
  context: RequestContext<Route>,
  handle: CommandHandler<NoInfer<Route>>,
  fileHash?: string,
): Promise<RouteOutput<Route>> {
  const { route, actor, request, services } = context;
  const idempotentRequest = readIdempotentRequest(route, request, actor, fileHash);
  try {
    return await runTransaction(services, async (transactionContext) => {
      const response = await handle({ ...context, ...transactionContext });
      await recordResults(transactionContext, [{ context, idempotentRequest, response }]);
      return response;
    });
  } catch (error) {
    if (!idempotentRequest) throw error;
    const response = await replayResponseOrThrow(services.database, idempotentRequest, error);
    context.reply.header(IDEMPOTENT_REPLAY_HEADER, "true");
    return response as RouteOutput<Route>;
  }
}

/** Stores each response under its Idempotency-Key, and publishes its route's topics on commit. */
export async function recordResults<Route extends RouteDefinition>(
  { transaction, publishChange }: TransactionContext,
  results: readonly CommandResult<Route>[],
): Promise<void> {
  await storeResponses(
    transaction,
    results.flatMap(({ idempotentRequest, response }) =>
      idempotentRequest ? [{ ...idempotentRequest, response }] : [],
    ),
  );
  for (const { context, response } of results) {
    const { route, actor, request } = context;
    if (actor) publishChange(describeChange(route, actor, request.params, response));
  }
}

/** The audience follows from the path, so that no new job route can announce a hidden job. */
function describeChange(
  { path, topics }: RouteDefinition,
  actor: AccountActor | CompanyActor,
  params: unknown,
  response: unknown,
): Change {
  if (!("companyId" in actor)) return { topics, userId: actor.userId };
  if (path.startsWith("/notifications")) {
    return { topics, companyId: actor.companyId, userId: actor.userId };
  }
  if (!path.startsWith("/jobs")) return { topics, companyId: actor.companyId };
  const jobId = (params as { id?: string }).id ?? (response as { id?: string }).id;
  return { topics, companyId: actor.companyId, jobId };
}
