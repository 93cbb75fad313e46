import { OverlayVisibilityContext } from "@ridgeboard/ui/components/overlay-visibility";
import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";

/**
 * Shows a screen's dialogs and sheets only while that screen is focused. They render above the
 * navigator, so one job's pull sheet would otherwise cover the job that a link has just opened.
 */
export function OverlayScope({ children }: { readonly children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return <OverlayVisibilityContext value={isFocused}>{children}</OverlayVisibilityContext>;
}
