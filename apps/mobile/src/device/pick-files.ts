import { getDocumentAsync } from "expo-document-picker";

import type { LocalFile } from "./local-file";

interface PickOptions {
  readonly mimeTypes: readonly string[];
  readonly allowsMultiple?: boolean;
}

/** Opens the system's file picker from a press handler. Resolves to no files when cancelled. */
export async function pickFiles({ mimeTypes, allowsMultiple }: PickOptions): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({
    type: [...mimeTypes],
    multiple: allowsMultiple,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    mimeType: mimeType || "application/octet-stream",
  }));
}
