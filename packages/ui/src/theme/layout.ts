import { createContext, useContext, useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

export type Direction = "ltr" | "rtl";

const WIDE_MIN_WIDTH = 900;
const LARGE_TEXT_MIN_SCALE = 1.2;

export const DirectionContext = createContext<Direction>("ltr");
export const FontScaleContext = createContext(1);

export function useIsRtl(): boolean {
  return useContext(DirectionContext) === "rtl";
}

/** Returns true when the window has room for the desktop layout. */
export function useIsWide(): boolean {
  return useHasMinWidth(WIDE_MIN_WIDTH);
}

/**
 * Returns true from `minWidth` points wide, and re-renders only when that threshold is crossed. The
 * threshold grows with the text, so a table's columns have the room that they were designed for.
 */
export function useHasMinWidth(minWidth: number): boolean {
  const threshold = minWidth * useFontScale();
  return useSyncExternalStore(
    subscribeToDimensions,
    () => Dimensions.get("window").width >= threshold,
  );
}

/** Returns how much the phone or browser enlarges text: 1 for the default size or a smaller one. */
export function useFontScale(): number {
  return Math.max(1, useContext(FontScaleContext));
}

/** Returns true when text is large enough that rows should stack their parts. */
export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_SCALE;
}

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", listener);
  return () => subscription.remove();
}
