import { randomUUID } from "node:crypto";

import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import {
  canChangeDocument,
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
      ...buildEvent("document_added", document),
      document,
    });
    return signUrls(document);
  }),

  defineHandler(documentRoutes.updateDocument, (context) =>
    Object.assign(findChangeableDocument(context), context.body),
  ),

  defineHandler(documentRoutes.deleteDocument, (context) => {
    const { database, actor } = context;
    const document = findChangeableDocument(context);
    if (isUsedByQcResult(database, document)) throw new ApiError("document_in_use");
    database.remove("documents", { id: document.id });
    delete database.find("jobActivity", { document }).document;
    recordJobActivity(database, actor, document.jobId, buildEvent("document_removed", document));
  }),

  defineHandler(documentRoutes.addNote, (context) => {
    const { database, actor, body } = context;
    const job = findAttachableJob(context);
    recordJobActivity(database, actor, job.id, { kind: "note_added", payload: body });
  }),
];

function findAttachableJob({ database, actor, params }) {
  const job = findVisibleJob(database, actor, params.id);
  if (!canAttachToJob(actor, job)) throw new ApiError("forbidden");
  return job;
}

function findChangeableDocument({ database, actor, params }) {
  const job = findVisibleJob(database, actor, params.id);
  const document = database.findOrThrow("documents", { id: params.documentId, jobId: job.id });
  if (!canChangeDocument(actor, job, document)) throw new ApiError("forbidden");
  return document;
}

function isUsedByQcResult(database, document) {
  return database
    .select("qcResults")
    .some(({ photos, fix }) => photos.includes(document) || fix?.photos.includes(document));
}

async function detectMime(file) {
  if (!file) throw createFieldError("file", "required");
  if (file.size === 0) throw createFieldError("file", "empty_file");
  if (file.size > MAX_DOCUMENT_BYTES) throw createFileTooLargeError(MAX_DOCUMENT_BYTES);
  const mime = MIME_BY_SIGNATURE[Buffer.from(await file.arrayBuffer()).toString("hex", 0, 3)];
  if (!mime) throw new ApiError("unsupported_file_type");
  return mime;
}

function buildEvent(kind, { id, name, mime }) {
  return { kind, payload: { documentId: id, name, mime } };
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
