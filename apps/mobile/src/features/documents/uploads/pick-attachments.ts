import { documentMimeSchema } from "@ridgeboard/domain/documents/document-schemas";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";

import type { LocalFile } from "../../../device/local-file";
import { pickFiles } from "../../../device/pick-files";

export const HEIC_MIME_TYPES = ["image/heic", "image/heif"];

export type AttachmentSource = "camera" | "library" | "files";

/** Resolves to no files when cancelled. Only the camera needs a permission. */
export async function pickAttachments(source: AttachmentSource): Promise<LocalFile[]> {
  switch (source) {
    case "camera":
      return convertPickerResult(await launchCameraAsync({ mediaTypes: "images" }));
    case "library":
      return convertPickerResult(
        await launchImageLibraryAsync({ mediaTypes: "images", allowsMultipleSelection: true }),
      );
    case "files":
      return pickFiles({
        mimeTypes: [...documentMimeSchema.options, ...HEIC_MIME_TYPES],
        allowsMultiple: true,
      });
  }
}

/** The result of a photo picker during which Android destroyed the app, if there is one. */
export async function takeInterruptedPhotos(): Promise<LocalFile[]> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? convertPickerResult(result) : [];
}

function convertPickerResult({ assets }: ImagePickerResult): LocalFile[] {
  const generatedName = `IMG_${new Date().toTimeString().slice(0, 8).replace(/:/g, "")}.jpg`;
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName && !isGeneratedUuid(fileName) ? fileName : generatedName,
    mimeType: mimeType ?? "image/jpeg",
  }));
}

/** Android names a camera capture with a UUID. */
function isGeneratedUuid(fileName: string): boolean {
  return /^[\da-f-]{36}\./i.test(fileName);
}
