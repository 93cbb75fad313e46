import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { createStore } from "zustand";

import { FetchTimeContext, type FetchTimeStore } from "../api/data-age";
import { useIsOnline } from "../api/use-is-online";
import { OfflineBanner } from "./offline-banner";

/** While the app is offline, shows a banner above a screen with the age of that screen's data. */
export function OfflineFrame({ children }: { readonly children: ReactNode }): ReactElement {
  const [fetchTimes] = useState<FetchTimeStore>(() => createStore(() => ({})));
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return (
    <FetchTimeContext value={fetchTimes}>
      {isFocused && !isOnline && <OfflineBanner fetchTimes={fetchTimes} />}
      {children}
    </FetchTimeContext>
  );
}
