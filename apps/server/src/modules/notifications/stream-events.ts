import type { Readable } from "node:stream";

import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { eventRoutes } from "@ridgeboard/domain/notifications/event-routes";

import type { RequestContext } from "../../platform/http/endpoint";

/** The app opens one stream per visible browser tab. */
export const MAX_STREAMS_PER_SESSION = 20;

export async function streamEvents({
  route,
  services,
  actor,
  reply,
}: RequestContext<typeof eventRoutes.streamEvents>): Promise<Readable> {
  if (services.eventHub.countSessionStreams(actor) >= MAX_STREAMS_PER_SESSION) {
    throw new ApiError("rate_limited", { values: { retryAfterSeconds: 60, minutes: 1 } });
  }
  // A proxy that buffers or compresses the response would delay the events.
  reply.headers({
    "Content-Type": route.responseContentType,
    "Cache-Control": "no-store, no-transform",
    "X-Accel-Buffering": "no",
  });
  const stream = services.eventHub.openStream(actor);
  // For a HEAD request Fastify drains the stream and does not destroy it.
  reply.raw.once("close", () => stream.destroy());
  return stream;
}
