import "@expo/metro-runtime";
import { ServerPushGateway } from "@ridgeboard/push";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import "./src/configure-zod";
import { getServerUrl } from "./src/api/server-url";
import { routeContext } from "./src/navigation/route-context";
import { Root } from "./src/root";
import { createServices } from "./src/state/services";

const services = createServices({ serverUrl: getServerUrl(), fetch });
const pushGateway = new ServerPushGateway(services);

function App(): ReactElement {
  return <Root routeContext={routeContext} services={services} pushGateway={pushGateway} />;
}

registerRootComponent(App);
