import fastifyCookie from "@fastify/cookie";
import fastifyHelmet from "@fastify/helmet";
import fastifyMultipart from "@fastify/multipart";
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";

import { WEB_BUILD_DIRECTORY } from "../../paths";
import type { Services } from "../services";
import { registerAppAssociation } from "./app-association";
import { registerCompression } from "./compression";
import type { Endpoint } from "./endpoint";
import { handleError } from "./handle-error";
import { registerOpenApi } from "./openapi";
import { configureEndpoints, registerEndpoint } from "./register-endpoint";
import { registerWebApp } from "./web-app";

const MAX_JSON_BODY_BYTES = 1024 * 1024;

export async function createApp(
  services: Services,
  endpoints: readonly Endpoint[],
): Promise<FastifyInstance> {
  const { settings } = services;
  const app = Fastify({
    loggerInstance: services.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: settings.LOG_LEVEL !== "debug" }),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  acceptEmptyJsonBodies(app);
  configureEndpoints(app);

  // The web app sets its own policy. On a PDF response, a policy can block the built-in viewer.
  await app.register(fastifyHelmet, { contentSecurityPolicy: false });
  await registerCompression(app);
  await app.register(fastifyCookie);
  await app.register(fastifyMultipart, { limits: { files: 1, fields: 10 } });
  await registerOpenApi(app, settings.PUBLIC_URL);
  for (const endpoint of endpoints) registerEndpoint(app, services, endpoint);
  registerAppAssociation(app, settings);
  await registerWebApp(app, WEB_BUILD_DIRECTORY);
  await app.ready();
  return app;
}

/** Many HTTP clients send Content-Type: application/json on a POST or DELETE that has no body. */
function acceptEmptyJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => parseJson(request, body || "{}", done),
  );
}
