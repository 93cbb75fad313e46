import { randomUUID } from "node:crypto";

import type { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import {
  isPhoto,
  MAX_DOCUMENT_BYTES,
  normalizeDocumentName,
} from "@ridgeboard/domain/documents/document-rules";
import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { canAttachToJob } from "@ridgeboard/domain/jobs/job-rules";

import { receiveUpload, type UploadedFile } from "../../platform/files/receive-upload";
import { type CommandContext, executeCommand } from "../../platform/http/command";
import type { RequestContext } from "../../platform/http/endpoint";
import type { Services } from "../../platform/services";
import { enqueueTask } from "../../platform/tasks/background-task";
import { getVisibleJob, lockVisibleJob } from "../jobs/job-access";
import { recordJobActivity } from "../jobs/record-job-activity";
import { buildFileKey, deleteOrphanedFilesTask, type DocumentKey } from "./document-files";
import { addSignedUrls, readJobDocument } from "./document-queries";
import { type PreparedFile, prepareFile } from "./prepare-file";

/** Far longer than storing the files and committing the row can take. */
const ORPHAN_CHECK_DELAY_SECONDS = 60 * 60;

type UploadRoute = typeof documentRoutes.uploadDocument;

/** No transaction is open while the file arrives, so a slow upload holds no connection or lock. */
export async function uploadDocument(context: RequestContext<UploadRoute>): Promise<JobDocument> {
  const { database, actor, params, request } = context;
  const job = await getVisibleJob(database, actor, params.id);
  if (!canAttachToJob(actor, job)) throw new ApiError("forbidden");
  return receiveUpload(request, MAX_DOCUMENT_BYTES, (upload) => saveDocument(context, upload));
}

async function saveDocument(
  context: RequestContext<UploadRoute>,
  upload: UploadedFile,
): Promise<JobDocument> {
  const { services, actor, query } = context;
  const file = await prepareFile(upload.path);
  const name = normalizeDocumentName(query.name ?? upload.name);
  const documentKey = { companyId: actor.companyId, id: randomUUID() };
  try {
    await storeFiles(services, documentKey, file);
    const document = await executeCommand(
      context,
      (commandContext) => insertDocument(commandContext, documentKey, name, file),
      upload.hash,
    );
    const isReplay = document.id !== documentKey.id;
    if (isReplay) await discardFiles(services, documentKey);
    // The URLs in a replayed response may have expired.
    return isReplay ? addSignedUrls(services.settings, document) : document;
  } catch (error) {
    // After any other error the commit's outcome is unknown, so the delayed check decides.
    if (error instanceof ApiError) await discardFiles(services, documentKey);
    throw error;
  }
}

/** The orphan check is queued first, so the files are cleaned up even if this process is killed. */
async function storeFiles(
  { database, fileStore }: Services,
  documentKey: DocumentKey,
  { path, thumbnailPath }: PreparedFile,
): Promise<void> {
  await enqueueTask(database, deleteOrphanedFilesTask, documentKey, ORPHAN_CHECK_DELAY_SECONDS);
  await fileStore.writeFile(buildFileKey(documentKey, "original"), path);
  if (thumbnailPath) {
    await fileStore.writeFile(buildFileKey(documentKey, "thumbnail"), thumbnailPath);
  }
}

async function discardFiles(services: Services, documentKey: DocumentKey): Promise<void> {
  await deleteOrphanedFilesTask.run(services, documentKey).catch((error) => {
    services.logger.warn(
      { err: error, documentKey },
      "Orphaned files remain until the queued task",
    );
  });
}

async function insertDocument(
  context: CommandContext<UploadRoute>,
  { companyId, id }: DocumentKey,
  name: string,
  { mime, sizeBytes, width, height }: PreparedFile,
): Promise<JobDocument> {
  const { transaction, services, actor, params, query } = context;
  const job = await lockVisibleJob(context, params.id);
  if (!canAttachToJob(actor, job)) throw new ApiError("forbidden");
  await transaction
    .insertInto("documents")
    .values({
      id,
      companyId,
      jobId: job.id,
      name,
      mime,
      sizeBytes,
      width,
      height,
      tag: isPhoto({ mime }) ? (query.tag ?? null) : null,
      caption: query.caption,
      uploadedBy: actor.userId,
    })
    .execute();
  await recordJobActivity(context, job.id, [
    { kind: "document_added", payload: { documentId: id, name, mime } },
  ]);
  return readJobDocument(transaction, services.settings, job.id, id);
}
