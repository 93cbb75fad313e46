import { readFile } from "node:fs/promises";

import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { insertMovement, parseCsv } from "../support/report-fixtures";
import { expect, test } from "./support/fixtures";

test("the phone's link opens the overview once, and a desktop browser offers none", async ({
  page,
  secondPage,
  context,
  company,
  signIn,
}) => {
  await pullMaterial(company.admin, await createStockedJob(company), "40");
  await page.setViewportSize({ width: 390, height: 844 });
  await signIn(company.admin, "/settings");
  const linkResponse = page.waitForResponse("**/api/auth/web-link");
  const openedPage = context.waitForEvent("page");

  await page.getByRole("button", { name: "Open web overview" }).click();

  await expect((await openedPage).getByRole("group", { name: "Overall Cost" })).toContainText(
    "$500.00",
  );
  const { url } = await (await linkResponse).json();
  await secondPage.goto(url);
  await expect(secondPage.getByText("This link no longer works")).toBeVisible();

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByRole("button", { name: "Open web overview" })).toBeHidden();
});

test("a role without reports.view gets neither the overview nor an export", async ({
  page,
  company,
  signIn,
}) => {
  await signIn(await company.addMember("warehouse_manager"), "/settings/reports");

  await expect(page.getByText("Not permitted")).toBeVisible();
  await expect(page.getByRole("button", { name: "Export" })).toBeHidden();
});

test("the inventory menu exports the materials as XLSX", async ({ page, company, signIn }) => {
  await createStockedJob(company);
  await signIn(company.admin, "/inventory");

  await page.getByRole("button", { name: "Actions" }).click();
  await page.getByRole("button", { name: "Export" }).click();
  const download = await confirmExport(page);

  expect(download.suggestedFilename()).toMatch(/^Materials_.+\.xlsx$/);
  expect(await readFile(await download.path(), "latin1")).toContain("xl/worksheets/sheet1.xml");
});

test("a phone's chart pages back to a month that does not fit", async ({
  page,
  server,
  company,
  signIn,
}) => {
  const target = await createStockedJob(company);
  await insertMovement(server, target, "40", "2026-01-20T12:00:00Z");
  await signIn(company.admin, "/settings/reports?from=2026-01-01&to=2026-10-31");
  await expect(page.getByRole("button", { name: "October 2026: $0.00" })).toBeVisible();

  await page.getByRole("button", { name: "Show earlier months" }).click();

  await expect(page.getByRole("button", { name: "January 2026: $500.00" })).toBeVisible();
});

test.describe("at a desk", () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test.beforeEach(async ({ server, company }) => {
    const target = await createStockedJob(company);
    await insertMovement(server, target, "40", "2026-01-20T12:00:00Z");
    await insertMovement(server, target, "8", "2026-02-03T12:00:00Z");
  });

  test("a date range filters the overview and survives a reload", async ({
    page,
    company,
    signIn,
  }) => {
    const costTile = page.getByRole("group", { name: "Overall Cost" });
    await signIn(company.admin, "/settings/reports");
    await expect(costTile).toContainText("$600.00");

    await page.getByRole("radio", { name: "Custom" }).click();
    await page.getByLabel("From", { exact: true }).fill("2026-02-02");
    await page.getByRole("button", { name: "Apply" }).click();
    await expect(page).toHaveURL("/settings/reports?from=2026-02-02");
    await page.reload();

    await expect(costTile).toContainText("$100.00");
  });

  test("a month in the chart's table leads to its movements", async ({ page, company, signIn }) => {
    await signIn(company.admin, "/settings/reports");

    await page.getByRole("button", { name: "Show as a table" }).click();
    await page.getByRole("button", { name: "January 2026 $500.00" }).click();

    await expect(page).toHaveURL("/settings/reports/movements?from=2026-01-01&to=2026-01-31");
    await expect(page.getByRole("row", { name: "TPO membrane" })).toContainText("$500.00");
  });

  test("a status leads to its jobs, with their cost in the range", async ({
    page,
    company,
    signIn,
  }) => {
    await signIn(company.admin, "/settings/reports?from=2026-02-02");

    await page.getByRole("button", { name: "Created 1" }).click();

    await expect(page.getByRole("row", { name: "Maple Street reroof" })).toContainText("$100.00");
  });

  test("the range's movements download as CSV", async ({ page, company, signIn }) => {
    await signIn(company.admin, "/settings/reports?from=2026-02-01&to=2026-02-28");

    await page.getByRole("button", { name: "Export" }).click();
    await page.getByRole("radio", { name: "CSV" }).click();
    const download = await confirmExport(page);

    expect(download.suggestedFilename()).toBe("Movements_2026-02-01_2026-02-28.csv");
    expect(parseCsv(await readFile(await download.path(), "utf8"))).toMatchObject([
      { Date: "2026-02-03 12:00:00", Quantity: "8", Cost: "100.00" },
    ]);
  });

  test("a failed export keeps its dialog and can be retried", async ({ page, company, signIn }) => {
    await signIn(company.admin, "/settings/reports");
    await page.route("**/api/exports/*", (route) => route.abort(), { times: 1 });
    await page.getByRole("button", { name: "Export" }).click();
    await getConfirmButton(page).click();
    const download = page.waitForEvent("download");

    await page.getByRole("button", { name: "Retry" }).click();

    expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);
  });
});

function getConfirmButton(page) {
  return page
    .getByRole("dialog", { name: "Export" })
    .getByRole("button", { name: "Export", exact: true });
}

async function confirmExport(page) {
  const download = page.waitForEvent("download");
  await getConfirmButton(page).click();
  return download;
}
