import { File } from "expo-file-system";

import type { LocalFile } from "./local-file";

export async function getFileSize({ uri }: LocalFile): Promise<number> {
  return new File(uri).size;
}

/**
 * For XMLHttpRequest only, whose native side reads the file from `uri`. Expo's fetch rejects such a
 * part. React Native percent-encodes `name`.
 */
export async function buildFileFormData({ uri, name, mimeType }: LocalFile): Promise<FormData> {
  const formData = new FormData();
  formData.append("file", { uri, name, type: mimeType } as unknown as Blob);
  return formData;
}
