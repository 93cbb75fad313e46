import { companyRoutes } from "@ridgeboard/domain/people/company-routes";

import { createStaffedJob } from "../support/job-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { getButton } from "./support/controls";
import { countTaps } from "./support/count-taps";
import { expect, test } from "./support/fixtures";
import { getJobHeading } from "./support/job-page";

test("Acceptance check 1: Empty-company prompt", async ({ page, company, signIn }) => {
  await signIn(company.admin);

  for (const name of ["Total Jobs", "Active Jobs", "Completed Jobs"]) {
    await expect(page.getByRole("group", { name }).getByText("0", { exact: true })).toBeVisible();
  }
  await expect(page.getByRole("group", { name: "Overall Cost" })).toContainText("$0.00");
  await getButton(page, "Create job").click();
  await expect(page).toHaveURL("/jobs/new");
});

test("Acceptance check 11: Arabic layout", async ({ page, company, signIn }) => {
  const target = await createStockedJob(company, "100", { unitPrice: "12.50" });
  await pullMaterial(target.worker, target, "40");
  const getTileX = async (name) => (await page.getByRole("group", { name }).boundingBox()).x;
  await signIn(company.admin);
  expect(await getTileX("Total Jobs")).toBeLessThan(await getTileX("Active Jobs"));

  await page.getByRole("link", { name: "More" }).click();
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "العربية" }).click();
  await page.getByRole("link", { name: "الرئيسية" }).click();

  expect(await getTileX("إجمالي المشاريع")).toBeGreaterThan(await getTileX("المشاريع النشطة"));
  await expect(page.getByRole("group", { name: "التكلفة الإجمالية" })).toContainText("٥٠٠٫٠٠");
  await expect(page.getByRole("group", { name: target.job.title })).toContainText("جديد");
});

test("a long company name ends before the header's buttons", async ({ page, company, signIn }) => {
  const name = "Summit Roofing and Waterproofing Contractors of Greater Los Angeles";
  await company.admin.call(companyRoutes.updateCompany, { body: { name } });
  await signIn(company.admin);

  const titleBox = await page.getByRole("heading", { name }).boundingBox();
  const scanButtonBox = await getButton(page, "Scan").boundingBox();

  expect(titleBox.x + titleBox.width).toBeLessThanOrEqual(scanButtonBox.x);
});

test("a worker starts a job with one tap", async ({ page, company, signIn }) => {
  const { worker, job } = await createStaffedJob(company);
  const jobCard = page.getByRole("group", { name: job.title });
  await signIn(worker);

  const tapCount = await countTaps(page, () => getButton(jobCard, "Start").click());

  await expect(jobCard).toContainText("In Progress");
  expect(tapCount).toBe(1);
});

test("a worker sends a job to QC from the dashboard", async ({ page, company, signIn }) => {
  const { worker, job } = await createStaffedJob(company, { status: "in_progress" });
  const jobCard = page.getByRole("group", { name: job.title });
  await signIn(worker);

  await getButton(jobCard, "Send to QC").click();
  await getButton(page.getByRole("dialog"), "Send to QC").click();

  await expect(jobCard.getByText("QC", { exact: true })).toBeVisible();
});

test("a late job opens from Waiting for you", async ({ page, company, signIn }) => {
  const { worker, job } = await createStaffedJob(company, { plannedStart: "2020-03-01" });
  await signIn(worker);

  await page
    .getByRole("group", { name: "Late to start" })
    .getByRole("button", { name: job.title })
    .click();

  await expect(getJobHeading(page)).toContainText("Late");
});

test("a tile opens the list with its filter", async ({ page, company, signIn }) => {
  await signIn(company.admin);

  await page.getByRole("button", { name: "Completed Jobs" }).click();
  await expect(page.getByRole("radio", { name: "Completed" })).toBeChecked();

  await page.getByRole("link", { name: "Dashboard" }).click();
  await page.getByRole("button", { name: "Total Jobs" }).click();
  await expect(page.getByRole("radio", { name: "All" })).toBeChecked();
});
