import { relative } from "node:path";

import fastifyStatic from "@fastify/static";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { FastifyInstance, FastifyReply } from "fastify";

const NON_PAGE_PATH = /^\/(api|_expo|assets|\.well-known)(\/|$)/;
/** Expo puts a content hash in the name of every file in these directories. */
const HASHED_FILE_PATH = /^(_expo|assets)[/\\]/;

/** It has no `upgrade-insecure-requests`, which would break a server that is reached over HTTP. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  // Expo's font loader, Uniwind and Reanimated insert <style> elements, and accept no nonce.
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self'",
  // Picked photos and drawn signatures are blob: and data: URLs.
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join("; ");

/** Serves the app's web build. Every page URL gets index.html, and the app's router takes over. */
export async function registerWebApp(app: FastifyInstance, buildDirectory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: buildDirectory,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) => setFileHeaders(reply, relative(buildDirectory, path)),
  });

  app.setNotFoundHandler((request, reply) => {
    const isPage = ["GET", "HEAD"].includes(request.method) && !NON_PAGE_PATH.test(request.url);
    if (!isPage) throw new ApiError("not_found");
    return reply.sendFile("index.html");
  });
}

function setFileHeaders(reply: FastifyReply, relativePath: string): void {
  const isHashed = HASHED_FILE_PATH.test(relativePath);
  reply.header("Cache-Control", isHashed ? "public, max-age=31536000, immutable" : "no-store");
  reply.header("Content-Security-Policy", CONTENT_SECURITY_POLICY);
}
