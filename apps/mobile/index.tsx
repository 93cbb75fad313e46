import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { getServerUrl } from "./src/api/server-url";
import { routeContext } from "./src/navigation/route-context";
import { Root } from "./src/root";
import { createServices } from "./src/state/services";

const services = createServices({ serverUrl: getServerUrl(), fetch });

function App(): ReactElement {
  return <Root routeContext={routeContext} services={services} />;
}

registerRootComponent(App);
