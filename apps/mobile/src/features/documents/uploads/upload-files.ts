import { Directory, File, Paths } from "expo-file-system";

/** Resolves to the URI of the copy. */
export async function saveUploadFile(uploadId: string, sourceUri: string): Promise<string> {
  getUploadDirectory().create({ idempotent: true });
  const file = getUploadFile(uploadId);
  await new File(sourceUri).copy(file);
  return file.uri;
}

/** A stored URI is not reliable: on iOS the app's container moves with every update. */
export async function findUploadFile(uploadId: string): Promise<string | null> {
  const file = getUploadFile(uploadId);
  return file.exists ? file.uri : null;
}

export async function deleteUploadFile(uploadId: string): Promise<void> {
  deleteFile(getUploadFile(uploadId));
}

/** Deletes a picker's or the image manipulator's output, and never a file outside the app's cache. */
export function releaseTemporaryFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) deleteFile(new File(uri));
}

/** Not in the cache directory, which the system empties when storage runs low. */
function getUploadDirectory(): Directory {
  return new Directory(Paths.document, "uploads");
}

function getUploadFile(uploadId: string): File {
  return new File(getUploadDirectory(), `${uploadId}.upload`);
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}
