import { useAppFonts } from "@ridgeboard/ui/theme";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { useServices } from "./services-context";
import { useSessionState } from "./use-session";

/**
 * Starts the services and holds back the router until the fonts and the session have loaded. The
 * wait cannot be inside a layout: a navigator that mounts late drops the rest of a deep link's URL.
 */
export function StartupGate({ children }: { readonly children: ReactNode }): ReactNode {
  const services = useServices();
  const isRestored = useSessionState((state) => state.isRestored);
  const isReady = useAppFonts() && isRestored;

  useEffect(() => {
    void services.restore();
    return services.start();
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
