import { useIsWide } from "@ridgeboard/ui/theme";
import { Platform } from "react-native";

/** True in a desktop browser, where a sidebar replaces the tabs. A tablet keeps its native tabs. */
export function useHasSidebar(): boolean {
  return useIsWide() && Platform.OS === "web";
}
