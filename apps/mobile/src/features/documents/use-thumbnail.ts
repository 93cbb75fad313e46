import type { ImageProps } from "expo-image";
import { useEffect, useState } from "react";

import { findCachedImageUri } from "../../device/image-cache";
import { useSignedImage } from "./use-signed-image";

type ThumbnailProps = Pick<ImageProps, "cachePolicy" | "onError" | "source">;

/** The offline cache holds no signed URL, so without one the thumbnail is read from the disk. */
export function useThumbnail(photoId: string, signedUrl: string): ThumbnailProps | null {
  const cacheKey = `${photoId}:thumbnail`;
  const { uri, reportFailure } = useSignedImage(signedUrl);
  const [cachedUri, setCachedUri] = useState<string | null>(null);

  useEffect(() => {
    if (uri === null) void findCachedImageUri(cacheKey).then(setCachedUri);
  }, [uri, cacheKey]);

  if (uri) return { source: { uri, cacheKey }, cachePolicy: "memory-disk", onError: reportFailure };
  return cachedUri ? { source: { uri: cachedUri }, cachePolicy: "memory" } : null;
}
