import type { RouteDefinition } from "@ridgeboard/domain/api/route";
import type { FastifyInstance, FastifySchema } from "fastify";
import type { z } from "zod";

import type { Services } from "../services";
import { type Actor, authenticateRequest } from "./authenticate";
import type { Endpoint } from "./endpoint";
import { validateRequestPart } from "./validate-request-part";

declare module "fastify" {
  interface FastifyRequest {
    actor: Actor;
  }
  interface FastifyContextConfig {
    route?: RouteDefinition;
  }
}

/** Installs what `registerEndpoint` relies on. Call it once, before any route is added. */
export function configureEndpoints(app: FastifyInstance): void {
  app.decorateRequest("actor", null);

  app.addHook("onRoute", ({ method, url, config }) => {
    if (url.startsWith("/api") && !config?.route?.access) {
      throw new Error(`Route ${method} ${url} declares no access rule`);
    }
  });

  app.setValidatorCompiler<z.ZodType>((part) => (input) => validateRequestPart(part, input ?? {}));

  // Parsing drops every property that the response schema does not declare.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => (response) => {
    return JSON.stringify(schema.parse(response));
  });
}

export function registerEndpoint(
  app: FastifyInstance,
  services: Services,
  { route, handle }: Endpoint,
): void {
  const { database } = services;
  app.route({
    method: route.method,
    url: `/api${route.path}`,
    config: { route },
    schema: buildSchema(route),
    // Runs before the body is read, so an unauthorized upload is refused at once.
    async onRequest(request, reply) {
      reply.header("Cache-Control", "no-store");
      request.actor = await authenticateRequest(database, route.access, request.headers);
    },
    handler(request, reply) {
      const { actor, params, query, body } = request;
      return handle({ route, actor, params, query, body, database, services, request, reply });
    },
  });
}

function buildSchema(route: RouteDefinition): FastifySchema {
  return {
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.response && { response: { 200: route.response } }),
  };
}
