import type { ParsedRouteInput, RouteDefinition, RouteOutput } from "@ridgeboard/domain/api/route";
import type { FastifyReply, FastifyRequest } from "fastify";

import type { Database } from "../database/create-database";
import type { Services } from "../services";
import type { AccountActor, CompanyActor } from "./authenticate";

interface ActorByAccessLevel {
  public: null;
  account: AccountActor;
  company: CompanyActor;
}

/** A request that has passed its route's access rule and schemas. */
export type RequestContext<Route extends RouteDefinition> = ParsedRouteInput<Route> & {
  readonly route: Route;
  readonly actor: ActorByAccessLevel[Route["access"]["level"]];
  readonly database: Database;
  readonly services: Services;
  readonly request: FastifyRequest;
  readonly reply: FastifyReply;
};

/** A route without a JSON response returns whatever Fastify can send, such as a stream. */
type HandlerResult<Route extends RouteDefinition> = "response" extends keyof Route
  ? RouteOutput<Route>
  : unknown;

export interface Endpoint {
  readonly route: RouteDefinition;
  readonly handle: (context: RequestContext<RouteDefinition>) => Promise<unknown>;
}

/** Binds a handler that runs outside a transaction. Ordinary writes use `implementCommand`. */
export function implementRoute<Route extends RouteDefinition>(
  route: Route,
  handle: (context: RequestContext<NoInfer<Route>>) => Promise<HandlerResult<NoInfer<Route>>>,
): Endpoint {
  return { route, handle: handle as unknown as Endpoint["handle"] };
}
