import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createJob } from "@ridgeboard/test/support/job-fixtures";
import { createStockedJob } from "@ridgeboard/test/support/movement-fixtures";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

// expo-router's testing library registers this mock.
const expoLinking = jest.requireMock("expo-linking");
jest.spyOn(expoLinking, "getLinkingURL");
jest.spyOn(expoLinking, "addEventListener");

let server, admin, worker, warehouse, job;

beforeEach(async () => {
  server = createFakeServer();
  ({ admin, worker, warehouse, job } = await createStockedJob(createFakeCompany(server)));
});

/** Delivers `launchUrl` as the system does: at once on iOS, and asynchronously on Android. */
function launchApp(launchUrl, member?) {
  expoLinking.getLinkingURL.mockReturnValue(launchUrl);
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  return renderApp(server, { member, url: null });
}

test("a launch without a link opens the dashboard", async () => {
  const app = await launchApp("ridgeboard:///", worker);

  await advanceTime(100);

  expect(app.getPathname()).toBe("/dashboard");
});

describe.each(["ridgeboard://", "https://ridgeboard.test/"])("%sjobs/<id>", (prefix) => {
  test("opens the job from a cold start", async () => {
    const app = await launchApp(`${prefix}jobs/${job.id}`, worker);

    await screen.findByRole("button", { name: "Pull material" });

    expect(app.getPathname()).toBe(`/jobs/${job.id}`);
  });

  test("opens the job after sign-in", async () => {
    const app = await launchApp(`${prefix}jobs/${job.id}`);

    await act(() => app.services.session.signIn(worker));
    await screen.findByRole("button", { name: "Pull material" });

    expect(app.getPathname()).toBe(`/jobs/${job.id}`);
  });
});

describe("a link that arrives while another job's pull sheet is open", () => {
  let app, linkedJob;

  beforeEach(async () => {
    linkedJob = await createJob(admin, { warehouseIds: [warehouse.id], memberIds: [worker.id] });
    app = await renderApp(server, { member: worker, url: `/jobs/${job.id}` });
    fireEvent.press(await screen.findByRole("button", { name: "Pull material" }));
    await screen.findByRole("button", { name: "Close" });

    const [, handleUrl] = expoLinking.addEventListener.mock.lastCall;
    await act(() => handleUrl({ url: `ridgeboard://jobs/${linkedJob.id}` }));
    await advanceTime(100);
  });

  test("opens its job", () => {
    expect(app.getPathname()).toBe(`/jobs/${linkedJob.id}`);
  });

  test("hides the sheet", () => {
    expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
  });
});
