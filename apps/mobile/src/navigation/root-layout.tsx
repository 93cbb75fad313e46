import { useAppFonts } from "@ridgeboard/ui/theme";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";

import { useServices } from "../state/services-context";
import { useSessionState } from "../state/use-session";
import { AppProviders } from "./app-providers";
import { RootStack } from "./root-stack";

export function RootLayout(): ReactElement | null {
  const services = useServices();
  const isRestored = useSessionState((state) => state.isRestored);
  const areFontsReady = useAppFonts();

  useEffect(() => {
    void services.restore();
    return services.start();
  }, [services]);

  useEffect(() => {
    if (areFontsReady && isRestored) SplashScreen.hide();
  }, [areFontsReady, isRestored]);

  if (!areFontsReady) return null;
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
