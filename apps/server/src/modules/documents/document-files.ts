import { type FileVariant, fileVariantSchema } from "@ridgeboard/domain/documents/document-schemas";

import type { Database } from "../../platform/database/create-database";
import type { BackgroundTask } from "../../platform/tasks/background-task";

export interface DocumentKey {
  readonly companyId: string;
  readonly id: string;
}

export function buildFileKey({ companyId, id }: DocumentKey, variant: FileVariant): string {
  return `${companyId}/${id}.${variant}`;
}

export async function hasDocument(database: Database, documentId: string): Promise<boolean> {
  const query = database.selectFrom("documents").select("id").where("id", "=", documentId);
  return (await query.executeTakeFirst()) !== undefined;
}

/** Deletes a document's files unless its row exists. */
export const deleteOrphanedFilesTask: BackgroundTask<DocumentKey> = {
  name: "delete_orphaned_files",
  async run({ database, fileStore }, documentKey) {
    if (await hasDocument(database, documentKey.id)) return;
    for (const variant of fileVariantSchema.options) {
      await fileStore.deleteFile(buildFileKey(documentKey, variant));
    }
  },
};
