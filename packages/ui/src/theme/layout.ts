import { createContext, useContext, useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

export type Direction = "ltr" | "rtl";

const WIDE_MIN_WIDTH = 900;

export const DirectionContext = createContext<Direction>("ltr");

export function useIsRtl(): boolean {
  return useContext(DirectionContext) === "rtl";
}

/** Returns true from 900 points wide, and re-renders only when that threshold is crossed. */
export function useIsWide(): boolean {
  return useSyncExternalStore(subscribeToDimensions, isWindowWide);
}

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", listener);
  return () => subscription.remove();
}

function isWindowWide(): boolean {
  return Dimensions.get("window").width >= WIDE_MIN_WIDTH;
}
