import { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";
import { ServerPushGateway } from "@ridgeboard/push";
import { notificationSystem } from "@ridgeboard/test/app/fake-notification-system";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { addJobNotification, publishChange } from "@ridgeboard/test/fake/fake-notifications";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createJob } from "@ridgeboard/test/support/job-fixtures";
import { act, screen } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import { Platform } from "react-native";

import { createServices } from "../../../state/services";

let server;
let worker;
let job;

beforeEach(async () => {
  server = createFakeServer();
  const company = createFakeCompany(server);
  worker = company.addMember("worker");
  job = await createJob(company.admin, { memberIds: [worker.id] });
});

function getDisplayedTitles() {
  return notificationSystem.displayedRequests.map(({ content }) => content.title);
}

/** Loads the entry point's services and gateway, and renders nothing. */
function runHeadlessCheck() {
  new ServerPushGateway(createServices({ serverUrl: server.url, fetch: server.fetch }));
  return notificationSystem.runBackgroundTasks();
}

async function signInAndQuit() {
  const view = await renderApp(server, { member: worker });
  await advanceTime(1000);
  view.unmount();
}

async function tapDisplayedNotification() {
  act(() => notificationSystem.tapNotification(notificationSystem.displayedRequests[0]));
  await advanceTime(1000);
}

describe("while the app runs", () => {
  test("the device registers with its platform", async () => {
    await renderApp(server, { member: worker });

    expect(server.database.select("deviceTokens")).toMatchObject([
      { userId: worker.id, platform: Platform.OS },
    ]);
  });

  test("a new notification is displayed once", async () => {
    await renderApp(server, { member: worker });

    addJobNotification(server, worker, job);
    await advanceTime(1000);
    publishChange(server, worker, ["notifications"]);
    await advanceTime(1000);

    expect(getDisplayedTitles()).toEqual([job.title]);
  });

  test("signing in does not display the backlog", async () => {
    addJobNotification(server, worker, job);

    await renderApp(server, { member: worker });
    await advanceTime(1000);

    expect(getDisplayedTitles()).toEqual([]);
  });

  test("a tap opens the job and marks the notification as read", async () => {
    const view = await renderApp(server, { member: worker });
    const notification = addJobNotification(server, worker, job);
    await advanceTime(1000);

    await tapDisplayedNotification();

    expect(view.getPathname()).toBe(`/jobs/${job.id}`);
    expect(notification.read).toBe(true);
  });

  test("a tap switches to the notification's company", async () => {
    const view = await renderApp(server, { member: worker });
    const otherCompany = createFakeCompany(server);
    const otherMember = otherCompany.addMember("worker", worker);
    const otherJob = await createJob(otherCompany.admin, { memberIds: [worker.id] });
    const notification = addJobNotification(server, otherMember, otherJob);
    await advanceTime(1000);

    await tapDisplayedNotification();

    expect(view.services.session.store.getState().company.id).toBe(otherCompany.id);
    expect(view.getPathname()).toBe(`/jobs/${otherJob.id}`);
    expect(notification.read).toBe(true);
  });

  test("signing out clears the tray and the background task", async () => {
    const { services } = await renderApp(server, { member: worker });
    addJobNotification(server, worker, job);
    await advanceTime(1000);

    await act(() => services.session.signOut());

    expect(getDisplayedTitles()).toEqual([]);
    expect(notificationSystem.registeredTaskNames.size).toBe(0);
  });
});

describe("after the app has quit", () => {
  beforeEach(async () => {
    await signInAndQuit();
    addJobNotification(server, worker, job);
  });

  test("background checks display a new notification once", async () => {
    await runHeadlessCheck();
    await runHeadlessCheck();

    expect(getDisplayedTitles()).toEqual([job.title]);
  });

  test("a background check rotates an expired token once and keeps the session", async () => {
    server.database.remove("accessTokens", {});

    expect(await runHeadlessCheck()).toEqual([BackgroundTaskResult.Success]);
    const view = await renderApp(server);
    await advanceTime(1000);

    expect(view.getPathname()).toBe("/dashboard");
    expect(server.network.getRequests(tokenRoutes.refreshTokens)).toHaveLength(1);
  });

  test("a check without a network fails, and the next one delivers", async () => {
    server.network.setOffline(true);
    expect(await runHeadlessCheck()).toEqual([BackgroundTaskResult.Failed]);

    server.network.setOffline(false);
    await runHeadlessCheck();

    expect(getDisplayedTitles()).toEqual([job.title]);
  });

  test("a tap that launches the app opens the job", async () => {
    await runHeadlessCheck();
    notificationSystem.tapNotification(notificationSystem.displayedRequests[0]);

    const view = await renderApp(server);
    await advanceTime(1000);

    expect(view.getPathname()).toBe(`/jobs/${job.id}`);
  });
});

describe("permission", () => {
  test("the prompt waits for the first notification", async () => {
    notificationSystem.permission = "requestable";
    await renderApp(server, { member: worker });
    await advanceTime(1000);
    expect(notificationSystem.promptCount).toBe(0);

    addJobNotification(server, worker, job);
    await advanceTime(1000);

    expect(notificationSystem.promptCount).toBe(1);
  });

  test("a dismissed prompt is not repeated after a restart", async () => {
    Object.assign(notificationSystem, { permission: "requestable", promptAnswer: "requestable" });
    addJobNotification(server, worker, job);
    await signInAndQuit();

    await renderApp(server);
    await advanceTime(1000);

    expect(notificationSystem.promptCount).toBe(1);
  });

  test("when denied, the centre still updates", async () => {
    notificationSystem.permission = "denied";
    await renderApp(server, { member: worker, url: "/dashboard/notifications" });

    addJobNotification(server, worker, job);

    expect(await screen.findByText(/added you to the team/)).toBeOnTheScreen();
    expect(getDisplayedTitles()).toEqual([]);
  });

  test("when denied, Settings shows the hint", async () => {
    notificationSystem.permission = "denied";

    await renderApp(server, { member: worker, url: "/settings" });

    expect(await screen.findByText("Notifications are off on this device")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });
});
