import { useState } from "react";

interface SignedImage {
  /** null when there is no URL, as in the offline cache, or when loading failed. */
  readonly uri: string | null;
  readonly reportFailure: () => void;
}

/** Every refetch signs a new URL. The first is kept until it fails, so the image downloads once. */
export function useSignedImage(latestUrl: string): SignedImage {
  const [state, setState] = useState({ url: latestUrl, hasFailed: false });
  const isUsable = state.url !== "" && !state.hasFailed;
  if (!isUsable && latestUrl !== state.url) setState({ url: latestUrl, hasFailed: false });

  return {
    uri: isUsable ? state.url : null,
    reportFailure: () => setState({ url: state.url, hasFailed: true }),
  };
}
