import { createJob, createStaffedJob } from "../support/job-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { createTestCompany } from "../support/test-company";
import { completeSignIn } from "./support/account-steps";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { getJobHeading } from "./support/job-page";

test("Acceptance check 5: Worker job visibility", async ({ page, server, company }) => {
  const { worker, job } = await createStaffedJob(company, { title: "Job J" });
  const otherJob = await createJob(company.admin, { title: "Job K" });

  await page.goto(`/jobs/${job.id}`);
  await completeSignIn(page, server, worker);
  await expect(getJobHeading(page)).toContainText("Job J");

  await getButton(page, "Back").click();
  await expect(page.getByRole("group", { name: /^Job / })).toHaveText([/Job J/]);

  await page.goto(`/jobs/${otherJob.id}`);
  await expect(page.getByRole("heading", { name: "Job not available" })).toBeVisible();
});

test("a link to a job in another of the user's companies offers the switch", async ({
  page,
  server,
  company,
  signIn,
}) => {
  const otherCompany = await createTestCompany(server, { name: "Coastal Roofs" });
  const job = await createJob(otherCompany.admin);
  await signIn(company.admin);
  await expect(page).toHaveURL("/dashboard");
  await otherCompany.addMember("admin", company.admin);

  await page.goto(`/jobs/${job.id}`);
  await getButton(page, "Switch to Coastal Roofs").click();

  await expect(getJobHeading(page)).toContainText(job.title);
});

test("sharing a job copies its link", async ({ page, context, server, company, signIn }) => {
  const job = await createJob(company.admin);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await signIn(company.admin, `/jobs/${job.id}`);

  await getButton(page, "Share job link").click();

  await expect(page.getByText("Link copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.url}/jobs/${job.id}`,
  );
});

test("the list filters by status and by search", async ({ page, company, signIn }) => {
  await createStaffedJob(company, { title: "Job in QC", status: "qc" });
  await createJob(company.admin, { title: "Job on Elm", address: "9 Elm Court" });
  const jobCards = page.getByRole("group", { name: /^Job / });
  await signIn(company.admin, "/jobs");

  await page.getByRole("radio", { name: "QC" }).click();
  await expect(jobCards).toHaveText([/Job in QC/]);

  await page.getByRole("radio", { name: "All" }).click();
  await page.getByRole("searchbox", { name: "Search jobs" }).fill("court");
  await expect(jobCards).toHaveText([/Job on Elm/]);
});

test("the wide table sorts by a column", async ({ page, company, signIn }) => {
  await createJob(company.admin, { title: "Annex" });
  await createJob(company.admin, { title: "Barn" });
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(company.admin, "/jobs");
  const getRowY = async (name) => (await page.getByRole("row", { name }).boundingBox()).y;
  await expect
    .poll(async () => (await getRowY("Annex")) - (await getRowY("Barn")))
    .toBeGreaterThan(0);

  await getButton(page, "Title").click();

  await expect.poll(async () => (await getRowY("Annex")) - (await getRowY("Barn"))).toBeLessThan(0);
});

test("an admin deletes a job", async ({ page, company, signIn }) => {
  const job = await createJob(company.admin);
  await signIn(company.admin, `/jobs/${job.id}`);

  await getButton(page, "More actions").click();
  await getButton(page, "Delete job").click();
  await getButton(page.getByRole("dialog", { name: job.title }), "Delete").click();

  await expect(page.getByRole("heading", { name: "No jobs yet" })).toBeVisible();
});

test("a worker's active job opens offline without an earlier visit", async ({
  page,
  context,
  company,
  signIn,
}) => {
  const target = await createStockedJob(company, "100", { name: "Ridge vent" });
  await pullMaterial(target.worker, target, "4");
  await signIn(target.worker);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain("companyHasInspector");

  await context.route("**/api/**", (route) => route.abort());
  await page.goto(`/jobs/${target.job.id}`);

  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(page.getByRole("group", { name: "Ridge vent" })).toBeVisible();
});
