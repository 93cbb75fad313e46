import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { secureStoreItems } from "@ridgeboard/test/app/secure-store-items";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { fireEvent, screen } from "@testing-library/react-native";

const url = "/settings";
let server;
let worker;

beforeEach(() => {
  server = createFakeServer();
  worker = createFakeCompany(server).addMember("worker");
});

async function openCodeScreen() {
  await renderApp(server, { url });
  fireEvent.changeText(await screen.findByLabelText("Email"), worker.email);
  fireEvent.changeText(screen.getByLabelText("Password"), worker.password);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  await screen.findByLabelText("6-digit code");
}

function enterCurrentCode() {
  const { code } = server.database.find("challenges", { email: worker.email });
  fireEvent.changeText(screen.getByLabelText("6-digit code"), code);
}

test("a complete code signs in and keeps both tokens in the secure store", async () => {
  await openCodeScreen();

  enterCurrentCode();

  await screen.findByText(worker.displayName);
  expect([...secureStoreItems.values()].map((json) => JSON.parse(json))).toContainEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
  });
});

test("Retry finishes signing in when the connection drops after the code was accepted", async () => {
  await openCodeScreen();
  server.network.dropNextReply(profileRoutes.getProfile);
  enterCurrentCode();

  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await screen.findByText(worker.displayName)).toBeOnTheScreen();
});

test("a new code can be requested after 30 seconds", async () => {
  await openCodeScreen();
  expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();

  await advanceTime(30_000);
  fireEvent.press(screen.getByRole("button", { name: "Send a new code" }));

  expect(await screen.findByText("A new code is on its way.")).toBeOnTheScreen();
});

test("an expired code offers only a new one", async () => {
  await openCodeScreen();
  jest.setSystemTime(Date.now() + 10 * 60_000);

  enterCurrentCode();

  expect(await screen.findByText(/This code has expired/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled();
  expect(screen.queryByRole("button", { name: "Verify" })).toBeNull();
});

test("Create company is hidden when sign-up is closed", async () => {
  server.network.interceptNextRequest(signInRoutes.getSignInOptions, () =>
    Response.json({ isSignUpAllowed: false }),
  );

  await renderApp(server, { url });
  await screen.findByLabelText("Email");
  await advanceTime(100);

  expect(screen.queryByRole("button", { name: "Create company" })).toBeNull();
});

test("a deactivated person is told why they were signed out", async () => {
  const app = await renderApp(server, { member: worker, url });
  app.unmount();
  server.database.find("memberships", { userId: worker.id }).active = false;

  await renderApp(server, { url });

  expect(await screen.findByText(/an admin deactivated your access/)).toBeOnTheScreen();
});
