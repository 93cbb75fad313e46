import { Platform } from "react-native";

/** Shared by every vertical scroll view. In a browser, the keyboard needs a tab stop to scroll. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: "handled",
  tabIndex: Platform.OS === "web" ? 0 : undefined,
} as const;
