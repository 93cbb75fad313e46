import { type FileVariant, fileVariantSchema } from "@ridgeboard/domain/documents/document-schemas";

import type { BackgroundTask } from "../../platform/tasks/background-task";

export interface DocumentKey {
  readonly companyId: string;
  readonly id: string;
}

export function buildFileKey({ companyId, id }: DocumentKey, variant: FileVariant): string {
  return `${companyId}/${id}.${variant}`;
}

/** Deletes a document's files unless its row exists. */
export const deleteOrphanedFilesTask: BackgroundTask<DocumentKey> = {
  name: "delete_orphaned_files",
  async run({ database, fileStore }, documentKey) {
    const document = await database
      .selectFrom("documents")
      .select("id")
      .where("id", "=", documentKey.id)
      .executeTakeFirst();
    if (document) return;
    for (const variant of fileVariantSchema.options) {
      await fileStore.deleteFile(buildFileKey(documentKey, variant));
    }
  },
};
