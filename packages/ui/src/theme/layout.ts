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

/** Returns true from 900 points wide, and re-renders only when that threshold is crossed. */
export function useIsWide(): boolean {
  return useSyncExternalStore(subscribeToDimensions, isWindowWide);
}

/** Returns the text size of the phone or browser, where 1 is the default. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

/** Returns true when text is large enough that rows should stack their parts. */
export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_SCALE;
}

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", listener);
  return () => subscription.remove();
}

function isWindowWide(): boolean {
  return Dimensions.get("window").width >= WIDE_MIN_WIDTH;
}
