import type { DocumentMime, PhotoTag } from "@ridgeboard/domain/documents/document-schemas";
import type { Generated } from "kysely";

export interface DocumentsTables {
  documents: {
    id: string;
    companyId: string;
    jobId: string;
    name: string;
    mime: DocumentMime;
    sizeBytes: number;
    width: number | null;
    height: number | null;
    tag: PhotoTag | null;
    caption: Generated<string>;
    uploadedBy: string;
    createdAt: Generated<string>;
  };
}
