import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";

import { createWarehouse } from "../support/warehouse-fixtures";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("a manager adds, edits and archives a warehouse", async ({ page, company, signIn }) => {
  await signIn(await company.addMember("warehouse_manager"), "/settings");
  await page.getByRole("button", { name: "Warehouses" }).click();
  await page.getByRole("button", { name: "Add your first warehouse" }).click();

  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Fill this in.")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("North Yard");
  await page.getByRole("textbox", { name: "Location" }).fill("4 Quarry Lane");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("group", { name: "North Yard" })).toContainText("4 Quarry Lane");

  await page.getByRole("button", { name: "Edit North Yard" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("South Yard");
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("button", { name: "Archive South Yard" }).click();
  await getButton(page, "Archive").click();
  await expect(page.getByText("No warehouses yet")).toBeVisible();
});

test("closing the add dialog asks before it discards input", async ({ page, company, signIn }) => {
  await signIn(company.admin, "/settings/warehouses?create=1");
  await page.getByRole("textbox", { name: "Name" }).fill("North Yard");

  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("North Yard");

  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Discard" }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page).toHaveURL("/settings/warehouses");
});

test("Retry after a lost reply adds one warehouse", async ({ page, company, signIn }) => {
  await signIn(company.admin, "/settings/warehouses?create=1");
  await page.getByRole("textbox", { name: "Name" }).fill("North Yard");
  await page.route(
    "**/api/warehouses",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByText("Warehouse added")).toBeVisible();
  const { items } = await company.admin.call(warehouseRoutes.listWarehouses, { query: {} });
  expect(items).toHaveLength(1);
});

test("a search survives a reload", async ({ page, company, signIn }) => {
  await createWarehouse(company.admin, { name: "North Yard" });
  await createWarehouse(company.admin, { name: "Truck 7" });
  await signIn(company.admin, "/settings/warehouses");

  await page.getByRole("searchbox").fill("truck");
  await expect(page).toHaveURL("/settings/warehouses?q=truck");
  await page.reload();

  await expect(page.getByRole("searchbox")).toHaveValue("truck");
  await expect(page.getByRole("group", { name: "Truck 7" })).toBeVisible();
  await expect(page.getByRole("group", { name: "North Yard" })).toBeHidden();
});

test("the list shows cached rows offline and refreshes on reconnecting", async ({
  page,
  context,
  company,
  signIn,
}) => {
  await createWarehouse(company.admin, { name: "North Yard" });
  await signIn(company.admin, "/settings/warehouses");
  await expect(page.getByRole("group", { name: "North Yard" })).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText("Updated just now")).toBeVisible();
  await page.getByRole("button", { name: "Edit North Yard" }).click({ force: true });
  await expect(page.getByText("You're offline. Nothing was sent.")).toBeVisible();

  await createWarehouse(company.admin, { name: "Truck 7" });
  await context.setOffline(false);
  await expect(page.getByRole("group", { name: "Truck 7" })).toBeVisible();
  await expect(page.getByText("Offline", { exact: true })).toBeHidden();
});
