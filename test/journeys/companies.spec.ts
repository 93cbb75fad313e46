import { createTestCompany, createTestUser } from "../support/test-company";
import { createWarehouse } from "../support/warehouse-fixtures";
import { expect, test } from "./support/fixtures";
import { readStorage } from "./support/read-storage";

test("a company switch leaves no record of the earlier company on screen or in storage", async ({
  page,
  server,
  company,
  signIn,
}) => {
  const otherCompany = await createTestCompany(server, { name: "Harbor Roofing" });
  await otherCompany.addMember("warehouse_manager", company.admin);
  await createWarehouse(company.admin, { name: "Quarry Lane Yard" });
  await createWarehouse(otherCompany.admin, { name: "Dockside Depot" });
  await signIn(company.admin, "/settings/warehouses");
  await page.getByRole("group", { name: "Summit Roofing" }).click();
  await expect.poll(() => readStorage(page)).toContain("Quarry Lane Yard");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Switch or add company" }).click();
  await page.getByRole("group", { name: "Harbor Roofing" }).click();
  await expect(page).toHaveURL(/\/dashboard/);
  await page.getByRole("link", { name: "More" }).click();
  await page.getByRole("button", { name: "Warehouses" }).click();

  await expect(page.getByRole("group", { name: "Dockside Depot" })).toBeVisible();
  expect(await page.content()).not.toMatch(/Quarry Lane Yard|Summit Roofing/);
  await expect.poll(() => readStorage(page)).toContain("Dockside Depot");
  expect(await readStorage(page)).not.toContain("Quarry Lane Yard");
});

test("the company picker leads back while a company is active", async ({
  page,
  company,
  signIn,
}) => {
  await signIn(company.admin, "/settings");
  await page.getByRole("button", { name: "Switch or add company" }).click();

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page).toHaveURL("/settings");
});

test.describe("on a device in Riyadh", () => {
  test.use({ timezoneId: "Asia/Riyadh" });

  test("a user without a company adds one, with the suggested currency and time zone", async ({
    page,
    server,
    signIn,
  }) => {
    await signIn(await createTestUser(server));

    await expect(page.getByText("You're not in a company")).toBeVisible();
    await page.getByRole("button", { name: "Add a company" }).click();
    await page.getByLabel("Company name").fill("Najd Roofing");
    await expect(page.getByRole("button", { name: "Currency" })).toContainText("Saudi Riyal");
    await expect(page.getByRole("button", { name: "Time zone" })).toContainText("Riyadh");
    await page.getByRole("button", { name: "Create company" }).click();

    await expect(page).toHaveURL(/\/dashboard/);
  });
});

test("changing the currency warns that nothing is converted", async ({ page, company, signIn }) => {
  await signIn(company.admin, "/settings/company");

  await page.getByRole("button", { name: "Currency" }).click();
  await page.getByLabel("Search").fill("eur");
  await page.getByRole("radio", { name: "Euro" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText(/Nothing is converted.*\$100\.00 becomes €100\.00/)).toBeVisible();
  await page.getByRole("button", { name: "Change currency" }).click();
  await expect(page.getByText("Company settings saved")).toBeVisible();

  await page.reload();
  await expect(page.getByRole("button", { name: "Currency" })).toContainText("Euro");
});
