import { Image } from "expo-image";

/** Resolves to null when the image is not on disk, which is always so in a browser. */
export async function findCachedImageUri(cacheKey: string): Promise<string | null> {
  const path = await Image.getCachePathAsync(cacheKey);
  return path ? `file://${path}` : null;
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
