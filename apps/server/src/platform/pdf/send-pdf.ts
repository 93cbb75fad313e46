import { create as createContentDisposition } from "content-disposition";
import type { FastifyReply } from "fastify";

export function sendPdf(reply: FastifyReply, fileName: string, content: Uint8Array): FastifyReply {
  return reply
    .type("application/pdf")
    .header("Content-Disposition", createContentDisposition(fileName))
    .send(content);
}
