import fastifySwagger from "@fastify/swagger";
import type { RouteDefinition } from "@ridgeboard/domain/api/route";
import { ERROR_CATALOG } from "@ridgeboard/domain/errors/error-catalog";
import type { FastifyInstance, FastifySchema } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

const ERROR_RESPONSE = {
  description: "An error. The document's description lists every code.",
  type: "object",
  required: ["code", "message"],
  properties: {
    code: { type: "string" },
    message: { type: "string" },
    fields: { type: "object", additionalProperties: { type: "object" } },
    values: { type: "object", additionalProperties: true },
  },
};

const BINARY_CONTENT = { type: "string", format: "binary" };

export async function registerOpenApi(app: FastifyInstance, publicUrl: string): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Ridgeboard API", version: "1", description: describeErrorCodes() },
      servers: [{ url: `${publicUrl}/api` }],
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const route = input.route.config?.route;
      return { url, schema: route ? describeOperation(route, schema) : { hide: true } };
    },
  });
}

function describeOperation(route: RouteDefinition, jsonSchema: FastifySchema): FastifySchema {
  const { access, responseContentType } = route;
  const fileResponse = responseContentType && {
    200: { content: { [responseContentType]: { schema: BINARY_CONTENT } } },
  };
  return {
    ...jsonSchema,
    summary: route.summary,
    description: access.level === "company" ? `Requires ${access.description}.` : undefined,
    tags: route.path.split("/").slice(1, 2),
    security: access.level === "public" ? [] : [{ accessToken: [] }],
    headers: describeHeaders(route),
    response: { ...(jsonSchema.response ?? {}), ...fileResponse, default: ERROR_RESPONSE },
    ...(route.isMultipart && {
      consumes: ["multipart/form-data"],
      body: { type: "object", required: ["file"], properties: { file: BINARY_CONTENT } },
    }),
  };
}

function describeHeaders({ access, method, path }: RouteDefinition): object {
  const isCompanyRoute = access.level === "company";
  const acceptsKey = method !== "GET" && !path.startsWith("/auth/");
  return {
    type: "object",
    required: isCompanyRoute ? ["X-Company-Id"] : [],
    properties: {
      ...(isCompanyRoute && { "X-Company-Id": { type: "string", format: "uuid" } }),
      ...(acceptsKey && { "Idempotency-Key": { type: "string" } }),
    },
  };
}

function describeErrorCodes(): string {
  const rows = Object.entries(ERROR_CATALOG).map(
    ([code, { status, message }]) => `| \`${code}\` | ${status} | ${message} |`,
  );
  return ["| Error code | Status | Meaning |", "| --- | --- | --- |", ...rows].join("\n");
}
