import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { WIZARD_STEPS } from "../wizard-steps";

/** The job list under the wizard also has a "Create job" button. */
async function pressTopmostButton(name) {
  fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
  await advanceTime(1000);
}

async function openReviewStep() {
  const server = createFakeServer();
  const { admin } = createFakeCompany(server);
  await createWarehouse(admin);
  const app = await renderApp(server, { member: admin, url: "/jobs/new" });
  for (const label of ["Title", "Site address", "Customer name"]) {
    fireEvent.changeText(await screen.findByLabelText(label), "Library");
  }
  for (let index = 1; index < WIZARD_STEPS.length; index++) await pressTopmostButton("Next");
  return { server, app };
}

test("saving again after a lost reply and a restart creates one job", async () => {
  const { server, app } = await openReviewStep();
  server.network.dropNextReply(jobRoutes.createJob);
  await pressTopmostButton("Create job");
  app.unmount();

  const restartedApp = await renderApp(server, { url: "/jobs/new" });
  await pressTopmostButton("Create job");

  const jobPaths = server.database.select("jobs").map((job) => `/jobs/${job.id}`);
  expect(jobPaths).toEqual([restartedApp.getPathname()]);
  expect(screen.getByText(/earlier attempt had been saved/)).toBeOnTheScreen();
});

test("a saved job leaves no draft", async () => {
  const { server, app } = await openReviewStep();
  await pressTopmostButton("Create job");
  app.unmount();

  await renderApp(server, { url: "/jobs/new" });

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
});

test("a refused field opens its step", async () => {
  const { server } = await openReviewStep();
  server.database.remove("warehouses", {});

  await pressTopmostButton("Create job");

  expect(screen.getByText("Where do the materials come from?")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the back button returns to the previous step", async () => {
    const { app } = await openReviewStep();

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(app.getPathname()).toBe("/jobs/new");
    expect(screen.getByRole("button", { name: "Next" })).toBeOnTheScreen();
  });
}
