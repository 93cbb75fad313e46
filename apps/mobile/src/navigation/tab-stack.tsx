import { Stack, useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { createStore } from "zustand";

import { FetchTimeContext, type FetchTimeStore } from "../api/data-age";
import { useIsOnline } from "../api/use-is-online";
import { OfflineBanner } from "../components/offline-banner";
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
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    />
  );
}

function ScreenFrame({ children }: { readonly children: ReactNode }): ReactElement {
  const [fetchTimes] = useState<FetchTimeStore>(() => createStore(() => ({})));
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return (
    <FetchTimeContext value={fetchTimes}>
      {isFocused && !isOnline && <OfflineBanner fetchTimes={fetchTimes} />}
      <OverlayScope>{children}</OverlayScope>
    </FetchTimeContext>
  );
}
