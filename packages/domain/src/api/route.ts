import type { z } from "zod";

import type { Access } from "./access";
import type { Topic } from "./topics";

export type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/** One HTTP route. The server validates with it; the app and OpenAPI take their types from it. */
export interface RouteDefinition {
  readonly method: HttpMethod;
  /** Relative to `/api`, with `:name` path parameters. */
  readonly path: string;
  readonly summary: string;
  readonly access: Access;
  /** The data that a GET route reads, or that a write route changes. Drives cache invalidation. */
  readonly topics: readonly Topic[];
  readonly params?: z.ZodType;
  readonly query?: z.ZodType;
  readonly body?: z.ZodType;
  /** The request body is multipart/form-data with one part named `file`. */
  readonly isMultipart?: boolean;
  /** The JSON response. Absent when `responseContentType` names another format. */
  readonly response?: z.ZodType;
  readonly responseContentType?: string;
}

type RequestPart = "params" | "query" | "body";

/** What a client sends, before parsing. */
export type RouteInput<Route extends RouteDefinition> = {
  readonly [Part in Extract<keyof Route, RequestPart>]: z.input<Route[Part]>;
};

/** What a handler receives, after parsing. */
export type ParsedRouteInput<Route extends RouteDefinition> = {
  readonly [Part in Extract<keyof Route, RequestPart>]: z.output<Route[Part]>;
};

export type RouteOutput<Route extends RouteDefinition> = z.output<Route["response"]>;

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}
