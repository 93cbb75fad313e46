import type { Readable } from "node:stream";

import type { eventRoutes } from "@ridgeboard/domain/notifications/event-routes";

import type { RequestContext } from "../../platform/http/endpoint";

export async function streamEvents({
  route,
  services,
  actor,
  reply,
}: RequestContext<typeof eventRoutes.streamEvents>): Promise<Readable> {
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
