import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";

import { createJob, getJob, updateJob } from "../support/job-fixtures";
import { createWarehouse } from "../support/warehouse-fixtures";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { fillDetails, getJobHeading, goToNextStep } from "./support/job-page";

test("the wizard creates a job, and a warehouse when there is none", async ({
  page,
  company,
  signIn,
}) => {
  const worker = await company.addMember("worker");
  await signIn(company.admin, "/jobs/new");
  await fillDetails(page);
  await goToNextStep(page, "Warehouses");

  await expect(getButton(page, "Next")).toBeDisabled();
  await getButton(page, "Create warehouse").click();
  await page.getByRole("dialog").getByRole("textbox", { name: "Name" }).fill("North Yard");
  await getButton(page, "Save").click();
  await expect(page.getByRole("checkbox", { name: "North Yard" })).toBeChecked();
  await goToNextStep(page, "Team");
  await page.getByRole("checkbox", { name: worker.displayName }).click();
  await goToNextStep(page, "Documents");
  await goToNextStep(page, "Review");
  await getButton(page, "Create job").click();

  await expect(getJobHeading(page)).toHaveText(/Library reroof.*Created/);
  expect((await company.admin.call(jobRoutes.listJobs)).items).toMatchObject([
    { plannedStart: "2099-03-01", memberIds: [worker.id] },
  ]);
});

test("a missing field blocks the first step until it is filled", async ({
  page,
  company,
  signIn,
}) => {
  await signIn(company.admin, "/jobs/new");

  await getButton(page, "Next").click();
  await expect(page.getByText("Fill this in.")).toHaveCount(3);

  await fillDetails(page);
  await expect(page.getByText("Fill this in.")).toHaveCount(0);
});

test("the draft survives a restart and a step back", async ({ page, company, signIn }) => {
  await createWarehouse(company.admin, { name: "North Yard" });
  await createWarehouse(company.admin, { name: "South Depot" });
  await signIn(company.admin, "/jobs/new");
  await fillDetails(page);
  await goToNextStep(page, "Warehouses");
  await page.getByRole("checkbox", { name: "South Depot" }).check();

  await page.reload();

  await expect(page.getByRole("checkbox", { name: "South Depot" })).toBeChecked();
  await getButton(page, "Previous").click();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Library reroof");
});

test("a conflict keeps what was typed and the other person's change", async ({
  page,
  company,
  signIn,
}) => {
  const job = await createJob(company.admin);
  await signIn(company.admin, `/jobs/${job.id}/edit`);
  await page.getByRole("textbox", { name: "Title" }).fill("Garage roof");
  await updateJob(company.admin, job, { address: "9 Elm Court" });

  await getButton(page, "Save").click();
  await expect(page.getByText("This job changed; reload")).toBeVisible();
  await getButton(page, "Reload").click();
  await expect(page.getByRole("textbox", { name: "Site address" })).toHaveValue("9 Elm Court");
  await getButton(page, "Save").click();

  await expect(getJobHeading(page)).toContainText("Garage roof");
  expect(await getJob(company.admin, job)).toMatchObject({
    title: "Garage roof",
    address: "9 Elm Court",
  });
});

test("the no-team notice leads to the team step", async ({ page, company, signIn }) => {
  const worker = await company.addMember("worker");
  const job = await createJob(company.admin);
  await signIn(company.admin, `/jobs/${job.id}`);

  await getButton(page, "Add team").click();
  await page.getByRole("searchbox", { name: "Search people" }).fill("omar");
  await expect(page.getByRole("checkbox")).toHaveCount(1);
  await page.getByRole("checkbox", { name: worker.displayName }).click();
  await getButton(page, "Save").click();

  await page.getByRole("tab", { name: "Team" }).click();
  await expect(page.getByRole("group", { name: worker.displayName })).toBeVisible();
  await expect(getButton(page, "Add team")).toBeHidden();
});
