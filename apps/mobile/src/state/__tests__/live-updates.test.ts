import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { eventRoutes } from "@ridgeboard/domain/notifications/event-routes";
import { createTestServices } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { endEventStreams, publishChange } from "@ridgeboard/test/fake/fake-notifications";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { AppState } from "react-native";

let server;
let worker;
let services;
let stopServices;

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.currentState = "active";
  server = createFakeServer();
  worker = createFakeCompany(server).addMember("worker");
  services = await createTestServices(server, worker);
  stopServices = services.start();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopServices());

const getConnectionCount = () => server.network.getRequests(eventRoutes.streamEvents).length;
// The first request for the profile belongs to the sign-in.
const getRefetchCount = () => server.network.getRequests(profileRoutes.getProfile).length - 1;

async function setAppState(status) {
  AppState.currentState = status;
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(status);
  await jest.advanceTimersByTimeAsync(0);
}

async function publishProfileChange() {
  publishChange(server, worker, ["account"]);
  await jest.advanceTimersByTimeAsync(0);
}

test("a change is refetched at once", async () => {
  await publishProfileChange();

  expect(getRefetchCount()).toBe(1);
});

test("a burst of changes causes two refetches within a second", async () => {
  for (let index = 0; index < 50; index += 1) await publishProfileChange();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getRefetchCount()).toBe(2);
});

test("a slow refetch is followed by a longer pause", async () => {
  const releaseReply = server.network.holdNextReply(profileRoutes.getProfile);
  await publishProfileChange();
  await publishProfileChange();
  await jest.advanceTimersByTimeAsync(2000);
  releaseReply();

  await jest.advanceTimersByTimeAsync(5900);
  expect(getRefetchCount()).toBe(1);
  await jest.advanceTimersByTimeAsync(200);
  expect(getRefetchCount()).toBe(2);
});

test("the stream is closed in the background and reopened on return", async () => {
  await setAppState("background");
  await publishProfileChange();
  await jest.advanceTimersByTimeAsync(120_000);
  expect([getConnectionCount(), getRefetchCount()]).toEqual([1, 0]);

  await setAppState("active");

  expect(getConnectionCount()).toBe(2);
});

test("a stream without heartbeats is replaced", async () => {
  await jest.advanceTimersByTimeAsync(55_000);

  expect(getConnectionCount()).toBe(2);
});

test("reconnects back off while the stream keeps ending", async () => {
  for (let second = 0; second < 60; second += 1) {
    endEventStreams(server);
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(getConnectionCount()).toBeGreaterThan(3);
  expect(getConnectionCount()).toBeLessThan(10);
});

test("a deactivated user is signed out when the stream ends", async () => {
  server.database.find("memberships", { userId: worker.id }).active = false;

  endEventStreams(server);
  await jest.advanceTimersByTimeAsync(2000);

  expect(services.session.store.getState().signOutReason).toBe("deactivated");
});
