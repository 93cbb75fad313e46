import { useNavigationContainerRef, usePathname } from "expo-router";
import type { NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { TABS } from "./sections";

interface TabRequest {
  readonly tabName: string;
  readonly action: NavigationAction;
}

/**
 * The tabs that must be shown whatever the role: the open one, and one that a link asks for.
 * NativeTabs ignores navigation to a hidden tab, but a tool's holder can return it without
 * `equipment.view`, and a refused job link has to say so.
 */
export function useLinkedTabNames(): readonly (string | undefined)[] {
  const navigationRef = useNavigationContainerRef();
  const openTabName = usePathname().split("/")[1];
  const [request, setRequest] = useState<TabRequest | null>(null);
  if (request !== null && request.tabName === openTabName) setRequest(null);

  useEffect(
    () =>
      navigationRef.addListener("__unsafe_action__", ({ data: { action, noop: wasIgnored } }) => {
        const { name } = (action.payload ?? {}) as { readonly name?: string };
        const tabName = TABS.find((tab) => tab.name === name)?.name;
        if (!wasIgnored || tabName === undefined) return;
        setRequest((current) => (current?.tabName === tabName ? current : { tabName, action }));
      }),
    [navigationRef],
  );

  // Runs after the render that revealed the tab.
  useEffect(() => {
    if (request !== null) navigationRef.dispatch(request.action);
  }, [navigationRef, request]);

  return [openTabName, request?.tabName];
}
