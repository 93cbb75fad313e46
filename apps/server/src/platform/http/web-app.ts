import fastifyStatic from "@fastify/static";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { FastifyInstance } from "fastify";

import { WEB_BUILD_DIRECTORY } from "../../paths";

const NON_PAGE_PATH = /^\/(api|_expo|assets|\.well-known)(\/|$)/;

/** Serves the app's web build. Every page URL gets index.html, and the app's router takes over. */
export async function registerWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: WEB_BUILD_DIRECTORY, suppressWarning: true });

  app.setNotFoundHandler((request, reply) => {
    const isPage = ["GET", "HEAD"].includes(request.method) && !NON_PAGE_PATH.test(request.url);
    if (!isPage) throw new ApiError("not_found");
    return reply.sendFile("index.html");
  });
}
