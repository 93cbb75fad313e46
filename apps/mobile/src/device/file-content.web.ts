import type { LocalFile } from "./local-file";

export async function getFileSize(file: LocalFile): Promise<number> {
  return (await readBlob(file)).size;
}

export async function buildFileFormData(file: LocalFile): Promise<FormData> {
  const formData = new FormData();
  formData.append("file", await readBlob(file), file.name);
  return formData;
}

async function readBlob({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}
