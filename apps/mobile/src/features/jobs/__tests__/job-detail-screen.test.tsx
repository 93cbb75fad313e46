import { advanceTime, renderApp } from "@ridgeboard/test/app/render-app";
import { createFakeCompany } from "@ridgeboard/test/fake/fake-company";
import { createFakeServer } from "@ridgeboard/test/fake/fake-server";
import { createJob, startJob } from "@ridgeboard/test/support/job-fixtures";
import { fireEvent, screen } from "@testing-library/react-native";
import { Linking, Share } from "react-native";

async function openStartedJob(fields = {}) {
  const server = createFakeServer();
  const { admin } = createFakeCompany(server);
  const job = await startJob(admin, await createJob(admin, fields));
  const app = await renderApp(server, { member: admin, url: `/jobs/${job.id}` });
  return { server, app, job };
}

test("Share opens the system sheet with the job's link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const { server, job } = await openStartedJob();

  fireEvent.press(await screen.findByRole("button", { name: "Share job link" }));

  expect(share).toHaveBeenCalledWith({
    title: job.title,
    message: `${job.title}\n${server.url}/jobs/${job.id}`,
  });
});

test("the customer's phone number opens the dialer", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openStartedJob({ customerPhone: "+1 (555) 010-0199" });

  fireEvent.press(await screen.findByRole("button", { name: "Details" }));
  fireEvent.press(await screen.findByRole("button", { name: /^Call Helen Park/ }));

  expect(openUrl).toHaveBeenCalledWith("tel:+15550100199");
});

test("the no-inspector notice leads an admin to the invitation form", async () => {
  const { app } = await openStartedJob();

  fireEvent.press(await screen.findByRole("button", { name: "Invite an inspector" }));
  await advanceTime(0);

  expect(app.getPathnameWithParams()).toMatch(/^\/settings\/people\?.*invite=1/);
});
