import {
  createFileTooLargeError,
  MAX_DOCUMENT_BYTES,
} from "@ridgeboard/domain/documents/document-rules";
import { documentMimeSchema } from "@ridgeboard/domain/documents/document-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { getFileSize } from "../../../device/file-content";
import type { LocalFile } from "../../../device/local-file";
import { type AttachmentSource, HEIC_MIME_TYPES } from "./pick-attachments";
import { releaseTemporaryFile } from "./upload-files";

const MAX_PHOTO_SIZE = 2048;
const JPEG_QUALITY = 0.8;

/**
 * Shrinks a photo. An image attached as a file may be a drawing, so it keeps its resolution.
 * Rejects with the ApiError that the server would answer.
 */
export async function prepareAttachment(
  pickedFile: LocalFile,
  source: AttachmentSource,
): Promise<LocalFile> {
  const isPhoto = source !== "files" || HEIC_MIME_TYPES.includes(pickedFile.mimeType);
  const file = isPhoto ? await downscalePhoto(pickedFile) : pickedFile;
  const sizeBytes = await getFileSize(file);
  if (sizeBytes === 0) throw new ApiError("empty_file");
  if (sizeBytes > MAX_DOCUMENT_BYTES) throw createFileTooLargeError(MAX_DOCUMENT_BYTES);
  return file;
}

/** Decoding applies the EXIF rotation, and only pixels are saved, so the location is dropped. */
async function downscalePhoto(photo: LocalFile): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    if (Math.max(width, height) > MAX_PHOTO_SIZE) {
      context.resize(width > height ? { width: MAX_PHOTO_SIZE } : { height: MAX_PHOTO_SIZE });
    }

    // JPEG would turn the transparent parts of a PNG black.
    const isPng = photo.mimeType === "image/png";
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: isPng ? SaveFormat.PNG : SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    releaseTemporaryFile(photo.uri);
    if (isPng) return { ...photo, uri };
    return { uri, name: `${photo.name.replace(/\.\w+$/, "")}.jpg`, mimeType: "image/jpeg" };
  } catch {
    // A phone can run out of memory here. The server also rotates a photo and drops its location.
    if (documentMimeSchema.safeParse(photo.mimeType).success) return photo;
    throw new ApiError("unreadable_image");
  } finally {
    context.release();
  }
}
