import { del, get, set } from "idb-keyval";

export async function saveUploadFile(uploadId: string, sourceUri: string): Promise<string> {
  const source = await fetch(sourceUri);
  // Safari's private mode cannot store a Blob in IndexedDB.
  const content = await source.arrayBuffer();
  await set(uploadId, content);
  return URL.createObjectURL(new Blob([content]));
}

export async function findUploadFile(uploadId: string): Promise<string | null> {
  const content = await get<ArrayBuffer>(uploadId);
  return content ? URL.createObjectURL(new Blob([content])) : null;
}

export function deleteUploadFile(uploadId: string): Promise<void> {
  return del(uploadId);
}

export function releaseTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
