import { useIsWide } from "@ridgeboard/ui/theme";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { WebTabBar } from "./web-tab-bar";

export function TabsLayout(): ReactElement {
  const isWide = useIsWide();
  return (
    <Tabs
      backBehavior="fullHistory"
      // "left" puts the bar first in a row, which a right-to-left page mirrors.
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
      tabBar={(props) => <WebTabBar {...props} />}
    />
  );
}
