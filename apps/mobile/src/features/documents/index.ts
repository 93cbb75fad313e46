export { AddNoteButton } from "./components/add-note-button";
export { DraftAttachments } from "./components/draft-attachments";
export { PhotoField } from "./components/photo-field";
export { PhotoGrid } from "./components/photo-grid";
export { UnsentUploadsBanner } from "./components/unsent-uploads-banner";
export { JobDocumentsTab } from "./job-documents-tab";
export {
  type DraftUploads,
  useDraftUploads,
  useUnsentUploadCount,
  useUploads,
} from "./uploads/use-uploads";
