import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ComponentProps, type ReactElement, useEffect } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";

import "../global.css";
import { type PushGateway, PushGatewayContext } from "./device/push-gateway";
import type { Services } from "./state/services";
import { ServicesContext } from "./state/services-context";
import { StartupGate } from "./state/startup-gate";

void SplashScreen.preventAutoHideAsync();

type RouteContext = ComponentProps<typeof ExpoRoot>["context"];

interface RootProps {
  /** A `require.context` of the app/ directory. */
  readonly routeContext: RouteContext;
  readonly services: Services;
  readonly pushGateway: PushGateway;
}

/** The whole app. An entry point passes in everything that talks to the outside. */
export function Root({ routeContext, services, pushGateway }: RootProps): ReactElement {
  const hasCompany = useStore(services.session.store, (state) => state.company !== null);

  useEffect(() => {
    if (hasCompany && Platform.OS === "web") void preloadRoutes(routeContext);
  }, [hasCompany, routeContext]);

  return (
    <ServicesContext value={services}>
      <PushGatewayContext value={pushGateway}>
        <StartupGate>
          <ExpoRoot context={routeContext} />
        </StartupGate>
      </PushGatewayContext>
    </ServicesContext>
  );
}

/** On the web each route is a separate script, which must be loaded before the network drops. */
async function preloadRoutes(routeContext: RouteContext): Promise<void> {
  // One at a time, to leave the connection to the open screen's requests.
  for (const key of routeContext.keys()) await Promise.allSettled([routeContext(key)]);
}
