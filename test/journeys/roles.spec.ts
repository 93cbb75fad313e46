import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { moveAppToForeground } from "./support/foreground";

function getCheckbox(page, moduleName, actionName) {
  return page.getByRole("group", { name: moduleName }).getByRole("checkbox", { name: actionName });
}

test("a worker's tabs and buttons follow a grid change without a new sign-in", async ({
  page,
  secondPage,
  company,
  signIn,
}) => {
  const worker = await company.addMember("worker");
  await signIn(worker, "/settings", secondPage);
  await expect(secondPage.getByRole("link", { name: "Equipment" })).toBeVisible();
  await signIn(company.admin, "/settings/roles");

  await page.getByRole("group", { name: "Worker" }).click();
  await getCheckbox(page, "Equipment", "View").click();
  await getCheckbox(page, "Warehouses", "Create").click();
  await expect(getCheckbox(page, "Warehouses", "View")).toBeChecked();
  await expect(getCheckbox(page, "Reports", "Delete")).toBeDisabled();
  await page.getByRole("button", { name: "Save permissions" }).click();

  await moveAppToForeground(secondPage);
  await expect(secondPage.getByRole("link", { name: "Equipment" })).toBeHidden();
  await secondPage.getByRole("button", { name: "Warehouses" }).click();
  await expect(secondPage.getByRole("button", { name: "Add warehouse" })).toBeVisible();
});

test("an admin adds, renames and deletes a custom role, and the audit log lists each step", async ({
  page,
  company,
  signIn,
}) => {
  await signIn(company.admin, "/settings/roles");

  await page.getByRole("button", { name: "Add role" }).click();
  await page.getByLabel("Role name").fill("Foreman");
  await getButton(page, "Add").click();
  await expect(getCheckbox(page, "Inventory", "View")).toBeChecked();
  await page.getByRole("button", { name: "Rename role" }).click();
  await page.getByLabel("Role name").fill("Crew lead");
  await getButton(page, "Save").click();
  await page.getByRole("button", { name: "Delete role" }).click();
  await getButton(page, "Delete").click();
  await expect(page).toHaveURL(/\/settings\/roles$/);

  await page.goto("/settings/audit");
  await expect(page.getByText(/^Dana Whitfield \w+ the role/)).toHaveText([
    "Dana Whitfield deleted the role Crew lead.",
    "Dana Whitfield renamed the role Foreman to Crew lead.",
    "Dana Whitfield added the role Foreman.",
  ]);
});
