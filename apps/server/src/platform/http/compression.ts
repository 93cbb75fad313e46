import { constants } from "node:zlib";

import fastifyCompress from "@fastify/compress";
import type { RouteDefinition } from "@ridgeboard/domain/api/route";
import type { FastifyInstance } from "fastify";

/** Above the size of a default page of any list, so the frequent reads spend no CPU on gzip. */
const MIN_COMPRESSED_BYTES = 16 * 1024;

/** Compresses large API responses. Call it before any route is added. */
export async function registerCompression(app: FastifyInstance): Promise<void> {
  // Runs before the plugin's own hook, which then adds nothing to an excluded route.
  app.addHook("onRoute", (options) => {
    if (!isCompressible(options.config?.route)) options.compress = false;
  });
  await app.register(fastifyCompress, {
    encodings: ["gzip"],
    threshold: MIN_COMPRESSED_BYTES,
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
}

function isCompressible(route: RouteDefinition | undefined): boolean {
  if (route?.responseContentType) return route.responseContentType.startsWith("text/csv");
  return route?.method === "GET" || route?.isMultipart === true;
}
