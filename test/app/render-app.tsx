import path from "node:path";

import { PushGatewayContext } from "@ridgeboard/mobile/src/device/push-gateway";
import { AppProviders } from "@ridgeboard/mobile/src/navigation/app-providers";
import { createServices } from "@ridgeboard/mobile/src/state/services";
import { ServicesContext } from "@ridgeboard/mobile/src/state/services-context";
import { StartupGate } from "@ridgeboard/mobile/src/state/startup-gate";
import { ServerPushGateway } from "@ridgeboard/push";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

const APP_DIRECTORY = path.resolve(__dirname, "../../apps/mobile/app");

/** The app's services as after a cold start, without a screen. `member` is then signed in. */
export async function createTestServices(server, member?) {
  const services = createServices({ serverUrl: server.url, fetch: server.fetch });
  await services.restore();
  if (member) await services.session.signIn(member);
  return services;
}

/**
 * Cold-starts the real routes against a fake server. Storage lasts for the whole test, so
 * `unmount()` followed by a call without `member` is a restart. Jest's fake timers are on.
 */
export async function renderApp(server, { member, url = "/" } = {}) {
  jest.useFakeTimers({ now: Date.now() });
  const services = member
    ? await createTestServices(server, member)
    : createServices({ serverUrl: server.url, fetch: server.fetch });
  const pushGateway = new ServerPushGateway(services);
  const view = renderRouter(APP_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <PushGatewayContext value={pushGateway}>
          <StartupGate>{children}</StartupGate>
        </PushGatewayContext>
      </ServicesContext>
    ),
  });
  await advanceTime(0);
  return Object.assign(view, { services });
}

/** The app's providers without its routes, as the `wrapper` of `render` or `renderHook`. */
export function createAppWrapper(services) {
  return function AppWrapper({ children }) {
    return (
      <ServicesContext value={services}>
        <AppProviders>{children}</AppProviders>
      </ServicesContext>
    );
  };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(0);
}
