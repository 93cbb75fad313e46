import { createHash } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { MultipartFile } from "@fastify/multipart";
import { createFileTooLargeError } from "@ridgeboard/domain/documents/document-rules";
import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";
import type { FastifyRequest } from "fastify";

import { throwStorageError } from "./file-store";

const IDLE_TIMEOUT_MS = 120_000;
const DISCARD_TIMEOUT_MS = 5000;

export interface UploadedFile {
  /** Inside a temporary directory of its own, which also takes files derived from this one. */
  readonly path: string;
  /** As the client sent it. */
  readonly name: string;
  /** SHA-256 of the content, for `executeCommand`. */
  readonly hash: string;
}

/** Streams the multipart part `file` to a temporary directory that is deleted after `handleFile`. */
export async function receiveUpload<Result>(
  request: FastifyRequest,
  maxBytes: number,
  handleFile: (file: UploadedFile) => Promise<Result>,
): Promise<Result> {
  request.raw.setTimeout(IDLE_TIMEOUT_MS);
  let directory: string | undefined;
  try {
    const part = await readFilePart(request);
    directory = await mkdtemp(join(tmpdir(), "ridgeboard-upload-")).catch(throwStorageError);
    const path = join(directory, "upload");
    const hash = await saveFilePart(part, path, maxBytes);
    return await handleFile({ path, name: part.filename ?? "", hash });
  } finally {
    discardRemainingBody(request.raw);
    if (directory) await rm(directory, { recursive: true, force: true });
  }
}

async function readFilePart(request: FastifyRequest): Promise<MultipartFile> {
  if (!request.isMultipart()) throw new ApiError("unsupported_content_type");
  // The parser's own size limit would read an oversized part to its end before reporting it.
  const part = await request.file({ limits: { fileSize: Infinity } }).catch(() => {
    throw new ApiError("incomplete_upload");
  });
  if (part?.fieldname !== "file") throw createFieldError("file", "required");
  return part;
}

/** Resolves to the content's hash. */
async function saveFilePart(part: MultipartFile, path: string, maxBytes: number): Promise<string> {
  const hash = createHash("sha256");
  let sizeBytes = 0;

  async function* readChunks(): AsyncGenerator<Buffer> {
    try {
      for await (const chunk of part.file) {
        sizeBytes += chunk.length;
        if (sizeBytes > maxBytes) return;
        hash.update(chunk);
        yield chunk;
      }
    } catch {
      throw new ApiError("incomplete_upload");
    }
  }

  await writeFile(path, readChunks()).catch((error) => {
    if (error instanceof ApiError) throw error;
    throwStorageError(error);
  });
  if (sizeBytes > maxBytes) throw createFileTooLargeError(maxBytes);
  if (sizeBytes === 0) throw createFieldError("file", "empty_file");
  return hash.digest("hex");
}

/** Closing the socket at once would reset it before a client that is still sending reads the reply. */
function discardRemainingBody(request: IncomingMessage): void {
  if (request.complete) return;
  request.unpipe().resume();
  setTimeout(() => {
    if (!request.complete) request.destroy();
  }, DISCARD_TIMEOUT_MS).unref();
}
