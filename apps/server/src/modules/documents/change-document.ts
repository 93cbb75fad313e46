import type { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { canChangeDocument, isPhoto } from "@ridgeboard/domain/documents/document-rules";
import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { CommandContext } from "../../platform/http/command";
import { enqueueTask } from "../../platform/tasks/background-task";
import { lockVisibleJob } from "../jobs/job-access";
import { recordJobActivity } from "../jobs/record-job-activity";
import { deleteOrphanedFilesTask } from "./document-files";
import { readJobDocument } from "./document-queries";

const FOREIGN_KEY_VIOLATION = "23503";

type UpdateContext = CommandContext<typeof documentRoutes.updateDocument>;
type DeleteContext = CommandContext<typeof documentRoutes.deleteDocument>;

export async function updateDocument(context: UpdateContext): Promise<JobDocument> {
  const document = await lockChangeableDocument(context);
  const { tag = document.tag, caption = document.caption } = context.body;
  const changes = { tag: isPhoto(document) ? tag : null, caption };
  await context.transaction
    .updateTable("documents")
    .set(changes)
    .where("id", "=", document.id)
    .execute();
  return { ...document, ...changes };
}

export async function deleteDocument(context: DeleteContext): Promise<Record<string, never>> {
  const { transaction, actor } = context;
  const { id, jobId, name, mime } = await lockChangeableDocument(context);
  await transaction
    .deleteFrom("documents")
    .where("id", "=", id)
    .execute()
    .catch((error) => {
      throw error.code === FOREIGN_KEY_VIOLATION ? new ApiError("document_in_use") : error;
    });
  await recordJobActivity(context, jobId, [
    { kind: "document_removed", payload: { documentId: id, name, mime } },
  ]);
  await enqueueTask(transaction, deleteOrphanedFilesTask, { companyId: actor.companyId, id });
  return {};
}

async function lockChangeableDocument(
  context: UpdateContext | DeleteContext,
): Promise<JobDocument> {
  const { transaction, services, actor, params } = context;
  const job = await lockVisibleJob(context, params.id);
  const document = await readJobDocument(transaction, services.settings, job.id, params.documentId);
  if (!canChangeDocument(actor, job, document)) throw new ApiError("forbidden");
  return document;
}
