import { createTestServices } from "../../../test/app/render-app";
import { createFakeCompany } from "../../../test/fake/fake-company";
import { addJobNotification } from "../../../test/fake/fake-notifications";
import { createFakeServer } from "../../../test/fake/fake-server";
import { createLocalPushGateway } from "../local-push-gateway";

let server;
let admin;
let gateway;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer();
  admin = createFakeCompany(server).admin;
  gateway = createLocalPushGateway(await createTestServices(server, admin));
});

test("register stores a device token", async () => {
  await gateway.register();
  await jest.advanceTimersByTimeAsync(0);

  expect(server.database.select("deviceTokens")).toMatchObject([{ userId: admin.id }]);
});

test("a new notification raises one message", async () => {
  const handler = jest.fn();
  const unsubscribe = gateway.onMessage(handler);
  await jest.advanceTimersByTimeAsync(0);

  addJobNotification(server, admin, { id: "job-1", title: "Library reroof" });
  await jest.advanceTimersByTimeAsync(20_000);
  unsubscribe();

  expect(handler.mock.calls).toMatchObject([[{ title: "Library reroof" }]]);
});
