import { BYTES_PER_MEGABYTE, isPhoto } from "@ridgeboard/domain/documents/document-rules";
import {
  type JobDocument,
  PHOTO_TAGS,
  type PhotoTag,
} from "@ridgeboard/domain/documents/document-schemas";
import type { TFunction } from "i18next";

import type { Formatters } from "../../i18n/use-format";

const BYTES_PER_KILOBYTE = 1024;

interface PhotoGroup {
  readonly tag: PhotoTag | null;
  readonly photos: readonly JobDocument[];
}

/** The non-empty groups in the order of the work, with untagged photos last. */
export function groupPhotosByTag(documents: readonly JobDocument[]): PhotoGroup[] {
  const photos = documents.filter(isPhoto);
  return [...PHOTO_TAGS, null]
    .map((tag) => ({ tag, photos: photos.filter((photo) => photo.tag === tag) }))
    .filter((group) => group.photos.length > 0);
}

export function formatFileSize(t: TFunction, format: Formatters, sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MEGABYTE) {
    const size = format.formatInteger(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE));
    return t("documents.sizeInKilobytes", { size });
  }
  const size = format.formatQuantity((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1));
  return t("documents.sizeInMegabytes", { size });
}

export function describeUploader(t: TFunction, format: Formatters, document: JobDocument): string {
  return t("common.byline", {
    name: document.uploaderName,
    time: format.formatDateTime(document.createdAt),
  });
}
