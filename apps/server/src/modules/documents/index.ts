import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { addNote } from "./add-note";
import { deleteDocument, updateDocument } from "./change-document";
import { deleteOrphanedFilesTask } from "./document-files";
import { getDocument, listDocuments } from "./document-queries";
import { downloadFile } from "./download-file";
import { uploadDocument } from "./upload-document";

export const documentsModule: ServerModule = {
  endpoints: [
    implementRoute(documentRoutes.listDocuments, listDocuments),
    implementRoute(documentRoutes.getDocument, getDocument),
    implementRoute(documentRoutes.downloadFile, downloadFile),
    implementRoute(documentRoutes.uploadDocument, uploadDocument),
    implementCommand(documentRoutes.updateDocument, updateDocument),
    implementCommand(documentRoutes.deleteDocument, deleteDocument),
    implementCommand(documentRoutes.addNote, addNote),
  ],
  tasks: [deleteOrphanedFilesTask],
};
