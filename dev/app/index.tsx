import "@expo/metro-runtime";
import { Root } from "@ridgeboard/mobile/src/root";
import { createServices } from "@ridgeboard/mobile/src/state/services";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { createLocalPushGateway } from "./local-push-gateway";

// The dev server proxies /api, so its own origin is the server address.
const serverUrl =
  Platform.OS === "web" ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;
const services = createServices({ serverUrl, fetch });
const pushGateway = createLocalPushGateway(services);
const routeContext = require.context("../../apps/mobile/app", true, /\.tsx?$/);

function DevApp(): ReactElement {
  return <Root routeContext={routeContext} services={services} pushGateway={pushGateway} />;
}

registerRootComponent(DevApp);
