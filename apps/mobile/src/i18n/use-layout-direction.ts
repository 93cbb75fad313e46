import { type Href, router, useUnstableGlobalHref } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { usePreferences } from "../state/use-preferences";
import { useSessionState } from "../state/use-session";
import { applyLayoutDirection } from "./layout-direction";

/** Keeps the platform's layout direction in step with the language, and keeps the open route. */
export function useLayoutDirection(): void {
  const { locale } = usePreferences();
  const isRestored = useSessionState((state) => state.isRestored);
  const returnPath = useSessionState((state) => state.returnPath);
  const currentPath = useUnstableGlobalHref();

  const applyDirection = useEffectEvent(async () => {
    const interruptedPath = await applyLayoutDirection(locale, returnPath ?? currentPath);
    if (interruptedPath !== null) router.navigate(interruptedPath as Href);
  });
  useEffect(() => {
    if (isRestored) void applyDirection();
  }, [isRestored, locale]);
}
