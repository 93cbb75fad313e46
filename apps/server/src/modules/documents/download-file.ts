import type { Readable } from "node:stream";

import type { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import type { DocumentMime } from "@ridgeboard/domain/documents/document-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { create as createContentDisposition } from "content-disposition";
import parseRange from "range-parser";

import type { ByteRange } from "../../platform/files/file-store";
import type { RequestContext } from "../../platform/http/endpoint";
import { buildFileKey } from "./document-files";
import { verifyFileUrl } from "./signed-urls";

const UNSATISFIABLE_RANGE = -1;

const FILE_EXTENSIONS: Readonly<Record<DocumentMime, readonly string[]>> = {
  "application/pdf": [".pdf"],
  "image/jpeg": [".jpg", ".jpeg"],
  "image/png": [".png"],
};

type DownloadContext = RequestContext<typeof documentRoutes.downloadFile>;

export async function downloadFile(context: DownloadContext): Promise<Readable> {
  const { database, services, params, reply } = context;
  verifyFileUrl(services.settings, context);
  const document = await database
    .selectFrom("documents")
    .select(["id", "companyId", "name", "mime", "sizeBytes"])
    .where("id", "=", params.id)
    .executeTakeFirst();
  if (!document) throw new ApiError("not_found");

  const isOriginal = params.variant === "original";
  const range = isOriginal ? readRange(context, document.sizeBytes) : undefined;
  const stream = await services.fileStore.openFile(buildFileKey(document, params.variant), range);
  if (!stream) throw new ApiError("not_found");

  const mime = isOriginal ? document.mime : "image/jpeg";
  const fileName = buildDownloadName(document.name, mime);
  reply.status(range ? 206 : 200).headers({
    "Content-Type": mime,
    "Content-Disposition": createContentDisposition(fileName, { type: "inline" }),
    "Cross-Origin-Resource-Policy": "cross-origin",
    ...(isOriginal && buildLengthHeaders(document.sizeBytes, range)),
  });
  return stream;
}

/** A malformed header or one with several ranges is ignored, and the whole file is sent. */
function readRange({ request, reply }: DownloadContext, sizeBytes: number): ByteRange | undefined {
  if (!request.headers.range?.startsWith("bytes=")) return undefined;
  const ranges = parseRange(sizeBytes, request.headers.range, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header("Content-Range", `bytes */${sizeBytes}`);
    throw new ApiError("range_not_satisfiable");
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

function buildLengthHeaders(sizeBytes: number, range?: ByteRange): Record<string, string | number> {
  return {
    "Accept-Ranges": "bytes",
    "Content-Length": range ? range.end - range.start + 1 : sizeBytes,
    ...(range && { "Content-Range": `bytes ${range.start}-${range.end}/${sizeBytes}` }),
  };
}

/** The extension must match the content, or a saved file could open as HTML or as a program. */
function buildDownloadName(name: string, mime: DocumentMime): string {
  const extensions = FILE_EXTENSIONS[mime];
  const hasExtension = extensions.some((extension) => name.toLowerCase().endsWith(extension));
  return name.replace(/[/\\]/g, "_") + (hasExtension ? "" : extensions[0]);
}
