import AsyncStorage from "@react-native-async-storage/async-storage";

import { readJson, writeJson } from "../../../state/json-storage";
import type { UploadRecord } from "./pending-upload";
import {
  deleteUploadFile,
  findUploadFile,
  releaseTemporaryFile,
  saveUploadFile,
} from "./upload-files";

/** One key per upload, so that browser tabs do not overwrite each other's records. */
const KEY_PREFIX = "ridgeboard.upload:";

/** Resolves to the URI to upload from. On a full disk that stays `sourceUri`, until a restart. */
export async function storeUploadContent(uploadId: string, sourceUri: string): Promise<string> {
  try {
    const uri = await saveUploadFile(uploadId, sourceUri);
    releaseTemporaryFile(sourceUri);
    return uri;
  } catch (error) {
    console.warn(`Failed to store the file of upload ${uploadId}`, error);
    return sourceUri;
  }
}

export async function storeUploadRecord(record: UploadRecord): Promise<void> {
  await writeJson(KEY_PREFIX + record.id, record);
}

export async function deleteStoredUpload({ id, uri }: UploadRecord): Promise<void> {
  try {
    releaseTemporaryFile(uri);
    await deleteUploadFile(id);
    await AsyncStorage.removeItem(KEY_PREFIX + id);
  } catch (error) {
    console.warn(`Failed to delete upload ${id}`, error);
  }
}

/** Also deletes the uploads of every other user, and records whose file is missing. */
export async function restoreUploads(userId: string): Promise<UploadRecord[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const records: UploadRecord[] = [];
  for (const key of keys) {
    const record = await readJson<UploadRecord>(key);
    if (!record) continue;
    const uri = record.userId === userId ? await findUploadFile(record.id) : null;
    if (uri) records.push({ ...record, uri });
    else await deleteStoredUpload(record);
  }
  return records;
}
