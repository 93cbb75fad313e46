import type { RefObject } from "react";
import type { View } from "react-native";
import type { CaptureOptions } from "react-native-view-shot";

import { NetworkError } from "../../api/network-error";

/** In a browser view-shot includes html2canvas, so it loads on first use instead of at sign-in. */
export async function captureView(
  viewRef: RefObject<View | null>,
  options: CaptureOptions,
): Promise<string> {
  const { captureRef } = await import("react-native-view-shot").catch((error: unknown) => {
    throw new NetworkError("unreachable", error);
  });
  return captureRef(viewRef, options);
}
