import { randomUUID } from "node:crypto";

import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import {
  createFileTooLargeError,
  isPhoto,
  MAX_DOCUMENT_BYTES,
  normalizeDocumentName,
} from "@ridgeboard/domain/documents/document-rules";
import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";
import { canAttachToJob } from "@ridgeboard/domain/jobs/job-rules";

import { defineHandler } from "../define-handler";
import { findVisibleJob, recordJobActivity } from "../fake-jobs";
import { paginateRows } from "../paginate-rows";

const MIME_BY_SIGNATURE = {
  "255044": "application/pdf",
  ffd8ff: "image/jpeg",
  "89504e": "image/png",
};

export const documentHandlers = [
  defineHandler(documentRoutes.listDocuments, ({ database, actor, params, query }) => {
    const job = findVisibleJob(database, actor, params.id);
    return paginateRows(
      database.select("documents", { jobId: job.id }).reverse().map(signUrls),
      query,
    );
  }),

  defineHandler(documentRoutes.getDocument, ({ database, actor, params }) => {
    const document = database.findOrThrow("documents", { id: params.id });
    findVisibleJob(database, actor, document.jobId);
    return signUrls(document);
  }),

  defineHandler(documentRoutes.uploadDocument, async (context) => {
    const { database, actor, query, formData } = context;
    const job = findAttachableJob(context);
    const file = formData?.get("file");
    const mime = await detectMime(file);
    const document = database.insert("documents", {
      jobId: job.id,
      name: normalizeDocumentName(query.name ?? file.name),
      mime,
      sizeBytes: file.size,
      width: null,
      height: null,
      tag: isPhoto({ mime }) ? (query.tag ?? null) : null,
      caption: query.caption,
      uploadedBy: actor.userId,
      uploaderName: actor.displayName,
    });
    recordJobActivity(database, actor, job.id, {
      kind: "document_added",
      payload: { documentId: document.id, name: document.name, mime },
      document,
    });
    return signUrls(document);
  }),
];

function findAttachableJob({ database, actor, params }) {
  const job = findVisibleJob(database, actor, params.id);
  if (!canAttachToJob(actor, job)) throw new ApiError("forbidden");
  return job;
}

async function detectMime(file) {
  if (!file) throw createFieldError("file", "required");
  if (file.size === 0) throw createFieldError("file", "empty_file");
  if (file.size > MAX_DOCUMENT_BYTES) throw createFileTooLargeError(MAX_DOCUMENT_BYTES);
  const mime = MIME_BY_SIGNATURE[Buffer.from(await file.arrayBuffer()).toString("hex", 0, 3)];
  if (!mime) throw new ApiError("unsupported_file_type");
  return mime;
}

/** Like the server's, the URLs differ at each read. The fake serves no file behind them. */
function signUrls(document) {
  const buildUrl = (variant) =>
    `https://ridgeboard.test/api/files/${document.id}/${variant}?signature=${randomUUID()}`;
  return Object.assign(document, {
    url: buildUrl("original"),
    thumbnailUrl: isPhoto(document) ? buildUrl("thumbnail") : null,
  });
}
