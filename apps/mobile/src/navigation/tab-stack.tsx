import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { OfflineFrame } from "../components/offline-frame";
import { OverlayScope } from "./overlay-scope";
import { OFFICE_SECTIONS } from "./sections";
import { useHasSidebar } from "./use-has-sidebar";
import { useStackOptions } from "./use-stack-options";

/** Puts the tab's first screen under a deep link, as the target of a phone's back gesture. */
export const TAB_STACK_SETTINGS = Platform.OS === "web" ? {} : { anchor: "index" };

/** The layout of every tab. It lists no screens: each sets its own header with ScreenHeader. */
export function TabStack(): ReactElement {
  const hasSidebar = useHasSidebar();
  const startScreenNames = [
    "index",
    ...(hasSidebar ? OFFICE_SECTIONS.map(({ name }) => name) : []),
  ];
  const getStackOptions = useStackOptions((routeName) =>
    startScreenNames.includes(routeName.replace("/index", "")),
  );
  return (
    <Stack
      screenOptions={getStackOptions}
      screenLayout={({ children }) => (
        <OfflineFrame>
          <OverlayScope>{children}</OverlayScope>
        </OfflineFrame>
      )}
    />
  );
}
