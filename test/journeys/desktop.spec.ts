import { createStaffedJob } from "../support/job-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { sendInvitation } from "../support/people-fixtures";
import { createWarehouse } from "../support/warehouse-fixtures";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { getJobHeading } from "./support/job-page";

test.use({ viewport: { width: 1280, height: 800 } });

test("pressing the sorted column reverses the table", async ({ page, company, signIn }) => {
  for (const displayName of ["Zoe Park", "Adam Reed"]) {
    await company.addMember("worker", { displayName });
  }
  const rows = page.getByRole("rowgroup").getByRole("row");
  await signIn(company.admin, "/settings/people");
  await expect(rows).toContainText(["Adam Reed", "Dana Whitfield", "Zoe Park"]);

  await getButton(page, "Name").click();
  await expect(rows).toContainText(["Zoe Park", "Dana Whitfield", "Adam Reed"]);
});

test("search, filter and sort survive Back and a reload", async ({ page, company, signIn }) => {
  await createStaffedJob(company, { title: "Barn roof" });
  const statusFilter = page.getByRole("radio", { name: "Created" });
  async function expectListState() {
    await expect(page.getByRole("searchbox")).toHaveValue("barn");
    await expect(statusFilter).toBeChecked();
    await expect(page.getByRole("columnheader", { name: "Title" })).toHaveAttribute(
      "aria-sort",
      "ascending",
    );
  }
  await signIn(company.admin, "/jobs");
  await statusFilter.click();
  await getButton(page, "Title").click();
  await page.getByRole("searchbox").fill("barn");
  await expect(page).toHaveURL(/q=barn/);

  await page.getByRole("row", { name: "Barn roof" }).press("Enter");
  await expect(getJobHeading(page)).toContainText("Barn roof");
  await page.goBack();
  await expectListState();

  await page.reload();
  await expectListState();
});

test("Enter submits a dialog", async ({ page, company, signIn }) => {
  await signIn(company.admin, "/settings/warehouses");
  await getButton(page, "Add warehouse").click();
  await page.getByRole("textbox", { name: "Name" }).fill("East Yard");
  await page.getByRole("textbox", { name: "Location" }).fill("4 Dock Road");

  await page.keyboard.press("Enter");

  await expect(page.getByRole("row", { name: "East Yard" })).toBeVisible();
});

test("Escape closes a dialog and shows the focus on its button", async ({
  page,
  company,
  signIn,
}) => {
  const addButton = getButton(page, "Add warehouse");
  await signIn(company.admin, "/settings/warehouses");
  await addButton.press("Enter");
  await expect(page.getByRole("dialog")).toBeVisible();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(addButton).toBeFocused();
  await expect(addButton).toHaveCSS("outline", /solid 2px/);
});

test("the keyboard makes a choice and returns to its row", async ({ page, company, signIn }) => {
  const themeRow = page.getByRole("button", { name: "Theme" });
  await signIn(company.admin, "/settings");
  await themeRow.press("Enter");

  await page.getByRole("radio", { name: "Dark" }).press("Space");

  await expect(themeRow).toContainText("Dark");
  await expect(themeRow).toBeFocused();
});

async function sortAndReload(page, columnTitle) {
  await page.getByRole("columnheader", { name: columnTitle }).getByRole("button").click();
  await expect(page).toHaveURL(/order=asc/);
  await page.reload();
  return page.getByRole("rowgroup").getByRole("row");
}

test("warehouses stay sorted by location after a reload", async ({ page, company, signIn }) => {
  await createWarehouse(company.admin, { name: "Annex", location: "Cedar Lane" });
  await createWarehouse(company.admin, { name: "Yard", location: "Bay Road" });
  await signIn(company.admin, "/settings/warehouses");

  await expect(await sortAndReload(page, "Location")).toContainText(["Yard", "Annex"]);
});

test("invitations stay sorted by email after a reload", async ({
  page,
  server,
  company,
  signIn,
}) => {
  const roleId = await company.getRoleId("worker");
  const emails = ["abe@roofing.test", "zoe@roofing.test"];
  for (const email of emails) await sendInvitation(server, company.admin, { email, roleId });
  await signIn(company.admin, "/settings/people?view=invited");

  await expect(await sortAndReload(page, "Email")).toContainText(emails);
});

test("a job's movements stay sorted by cost after a reload", async ({ page, company, signIn }) => {
  const target = await createStockedJob(company);
  for (const quantity of ["4", "2", "10"]) await pullMaterial(company.admin, target, quantity);
  await signIn(company.admin, `/jobs/${target.job.id}/movements`);

  await expect(await sortAndReload(page, "Cost")).toContainText(["$25.00", "$50.00", "$125.00"]);
});
