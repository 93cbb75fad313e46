import { useState, type ReactElement } from "react";
import { Platform, RefreshControl, type RefreshControlProps } from "react-native";

export interface RefreshProps {
  /** Enables pull to refresh on phones. The indicator shows until the returned promise settles. */
  readonly onRefresh?: () => Promise<unknown> | void;
}

export function useRefreshControl(
  onRefresh: RefreshProps["onRefresh"],
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (onRefresh === undefined || Platform.OS === "web") return undefined;

  function handleRefresh(): void {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh?.()).finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColorClassName="accent-muted"
      colorsClassName="accent-accent-text"
      progressBackgroundColorClassName="accent-card"
    />
  );
}
