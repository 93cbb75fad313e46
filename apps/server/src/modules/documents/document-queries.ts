import type { Page } from "@ridgeboard/domain/api/pagination";
import type { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { isPhoto } from "@ridgeboard/domain/documents/document-rules";
import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { SelectQueryBuilder } from "kysely";

import { isOneOf } from "../../platform/database/conditions";
import type { Database } from "../../platform/database/create-database";
import { fetchMatchingPage } from "../../platform/database/fetch-page";
import type { RequestContext } from "../../platform/http/endpoint";
import type { Settings } from "../../platform/settings";
import type { DatabaseSchema } from "../database-schema";
import { getVisibleJob, isJobVisibleTo } from "../jobs/job-access";
import { signFileUrl } from "./signed-urls";

type DocumentRow = Omit<JobDocument, "url" | "thumbnailUrl">;

export async function listDocuments({
  database,
  services,
  actor,
  params,
  query,
}: RequestContext<typeof documentRoutes.listDocuments>): Promise<Page<JobDocument>> {
  const job = await getVisibleJob(database, actor, params.id);
  const documents = selectDocuments(database)
    .where("documents.jobId", "=", job.id)
    .orderBy("documents.createdAt", "desc")
    .orderBy("documents.id", "desc");
  const page = await fetchMatchingPage(documents, query, (row) => [row.name, row.caption]);
  return { ...page, items: page.items.map((row) => addSignedUrls(services.settings, row)) };
}

export async function getDocument({
  database,
  services,
  actor,
  params,
}: RequestContext<typeof documentRoutes.getDocument>): Promise<JobDocument> {
  const row = await selectDocuments(database)
    .innerJoin("jobs", "jobs.id", "documents.jobId")
    .where("documents.id", "=", params.id)
    .where(isJobVisibleTo(actor))
    .executeTakeFirst();
  if (!row) throw new ApiError("not_found");
  return addSignedUrls(services.settings, row);
}

/** Those of `documentIds` that belong to the job, by id. The caller checks the job's visibility. */
export async function readJobDocuments(
  database: Database,
  settings: Settings,
  jobId: string,
  documentIds: readonly string[],
): Promise<Map<string, JobDocument>> {
  if (documentIds.length === 0) return new Map();
  const rows = await selectDocuments(database)
    .where("documents.jobId", "=", jobId)
    .where(isOneOf("documents.id", documentIds))
    .execute();
  return new Map(rows.map((row) => [row.id, addSignedUrls(settings, row)]));
}

export async function readJobDocument(
  database: Database,
  settings: Settings,
  jobId: string,
  documentId: string,
): Promise<JobDocument> {
  const documents = await readJobDocuments(database, settings, jobId, [documentId]);
  const document = documents.get(documentId);
  if (!document) throw new ApiError("not_found");
  return document;
}

function selectDocuments(
  database: Database,
): SelectQueryBuilder<DatabaseSchema, "documents" | "users", DocumentRow> {
  return database
    .selectFrom("documents")
    .innerJoin("users", "users.id", "documents.uploadedBy")
    .selectAll("documents")
    .select("users.displayName as uploaderName");
}

export function addSignedUrls(settings: Settings, row: DocumentRow): JobDocument {
  const { id } = row;
  return {
    ...row,
    url: signFileUrl(settings, { id, variant: "original" }),
    thumbnailUrl: isPhoto(row) ? signFileUrl(settings, { id, variant: "thumbnail" }) : null,
  };
}
