import { type Href, router } from "expo-router";
import { Platform } from "react-native";

/**
 * Opens a screen of any tab. On phones the tab's first screen goes under it, as the target of the
 * system back gesture. A browser has its own history, and would show the option in the URL.
 */
export function openScreen(path: Href): void {
  router.navigate(path, Platform.OS === "web" ? undefined : { withAnchor: true });
}
