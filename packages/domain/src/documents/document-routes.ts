import { z } from "zod";

import { PUBLIC_ACCESS, requirePermission } from "../api/access";
import { createPageSchema, searchPageQuery } from "../api/pagination";
import { createMultilineField, createTextField, idField, idParams } from "../api/request-fields";
import { emptyResponse } from "../api/response-fields";
import { defineRoute } from "../api/route";
import {
  captionField,
  documentSchema,
  fileVariantSchema,
  MAX_DOCUMENT_NAME_LENGTH,
  photoTagSchema,
} from "./document-schemas";

/** A page that fills the app's photo grid. */
export const GALLERY_QUERY = { limit: 60 };

const MAX_NOTE_LENGTH = 2000;
const VIEW_ACCESS = requirePermission("jobs", "view");
const jobDocumentParams = idParams.extend({ documentId: idField });

export const documentRoutes = {
  listDocuments: defineRoute({
    method: "GET",
    path: "/jobs/:id/documents",
    summary: "List a job's documents and photos, newest first",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: idParams,
    query: searchPageQuery,
    response: createPageSchema(documentSchema),
  }),
  uploadDocument: defineRoute({
    method: "POST",
    path: "/jobs/:id/documents",
    summary: "Add a PDF, JPEG or PNG of up to 20 MiB; `name` overrides the part's file name",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: idParams,
    query: z.object({
      name: createTextField(MAX_DOCUMENT_NAME_LENGTH).optional(),
      tag: photoTagSchema.optional(),
      caption: captionField.default(""),
    }),
    isMultipart: true,
    response: documentSchema,
  }),
  getDocument: defineRoute({
    method: "GET",
    path: "/documents/:id",
    summary: "Get a document with a newly signed `url`",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: idParams,
    response: documentSchema,
  }),
  updateDocument: defineRoute({
    method: "PATCH",
    path: "/jobs/:id/documents/:documentId",
    summary: "Change a caption or a photo's tag (the uploader until completion, or jobs.edit)",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: jobDocumentParams,
    body: z.object({ tag: photoTagSchema.nullable(), caption: captionField }).partial(),
    response: documentSchema,
  }),
  deleteDocument: defineRoute({
    method: "DELETE",
    path: "/jobs/:id/documents/:documentId",
    summary: "Remove a document and its file (the uploader until completion, or jobs.edit)",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: jobDocumentParams,
    response: emptyResponse,
  }),
  downloadFile: defineRoute({
    method: "GET",
    path: "/files/:id/:variant",
    summary: "Download the file behind a document's signed URL; supports Range",
    access: PUBLIC_ACCESS,
    topics: [],
    params: idParams.extend({ variant: fileVariantSchema }),
    query: z.object({ expires: z.string().default(""), signature: z.string().default("") }),
    responseContentType: "application/octet-stream",
  }),
  addNote: defineRoute({
    method: "POST",
    path: "/jobs/:id/notes",
    summary: "Add a note to a job's activity",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: idParams,
    body: z.object({ text: createMultilineField(MAX_NOTE_LENGTH).min(1) }),
    response: emptyResponse,
  }),
};
