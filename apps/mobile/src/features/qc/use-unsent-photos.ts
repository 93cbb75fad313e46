import { useUploads } from "../documents";

export function buildResultGroupKey(itemId: string): string {
  return `qc-result:${itemId}`;
}

/** Whether a PhotoField with one of `groupKeys` has a photo that is uploading or awaits a retry. */
export function useHasUnsentPhotos(jobId: string, groupKeys: readonly string[]): boolean {
  const uploads = useUploads((upload) => upload.jobId === jobId && upload.status !== "refused");
  return uploads.some(({ groupKey }) => groupKey !== undefined && groupKeys.includes(groupKey));
}
