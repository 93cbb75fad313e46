import { OverlayVisibilityContext } from "@ridgeboard/ui/components/overlay-visibility";
import { useNavigation, usePathname } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useEffect, useState } from "react";
import { Platform } from "react-native";

import { DiscardDialog } from "./discard-dialog";

/** Asks before the user leaves a screen with unsaved input. FormDialog does so by itself. */
export function UnsavedChangesGuard({
  isDirty,
}: {
  readonly isDirty: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const pathname = usePathname();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (!isDirty || Platform.OS !== "web") return;
    const requestConfirmation = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", requestConfirmation);
    return () => window.removeEventListener("beforeunload", requestConfirmation);
  }, [isDirty]);

  function keepEditing(): void {
    setBlockedAction(null);
    // The browser's Back button changes the URL before the router can block it.
    if (Platform.OS === "web" && window.location.pathname !== pathname) window.history.forward();
  }

  if (blockedAction === null) return null;
  // A screen that is not focused can be removed too, so the question is always shown.
  return (
    <OverlayVisibilityContext value={true}>
      <DiscardDialog
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onKeepEditing={keepEditing}
      />
    </OverlayVisibilityContext>
  );
}
