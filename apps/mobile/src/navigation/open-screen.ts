import { type Href, router } from "expo-router";
import { Platform } from "react-native";

/**
 * On phones the tab's first screen goes under the opened one, as the target of the system back
 * gesture. A browser has its own history, and would show the option in the URL.
 */
const NAVIGATION_OPTIONS = Platform.OS === "web" ? undefined : { withAnchor: true };

/** Opens a screen of any tab. */
export function openScreen(path: Href): void {
  router.navigate(path, NAVIGATION_OPTIONS);
}

/** Closes a full screen above the tabs and opens a screen of any tab. */
export function dismissToScreen(path: Href): void {
  router.dismissTo(path, NAVIGATION_OPTIONS);
}
