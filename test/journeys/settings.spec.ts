import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";

import { createWarehouse } from "../support/warehouse-fixtures";
import { expect, test } from "./support/fixtures";

test("language and theme apply at once and are saved on the account", async ({
  page,
  company,
  signIn,
}) => {
  await signIn(company.admin, "/settings");

  await page.getByRole("button", { name: "Theme" }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "العربية" }).click();

  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
  await expect(page.locator("html")).toHaveClass(/dark/);
  await expect(page).toHaveTitle("المزيد – Ridgeboard");
  await expect
    .poll(async () => (await company.admin.call(profileRoutes.getProfile, {})).user)
    .toMatchObject({ locale: "ar", theme: "dark" });
});

test("signing out offline wipes the data and survives a reload", async ({
  page,
  context,
  company,
  signIn,
}) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await createWarehouse(company.admin, { name: "North Yard" });
  await signIn(company.admin, "/settings/warehouses");
  await expect.poll(readStorage).toContain("North Yard");
  await page.getByRole("button", { name: "Back" }).click();

  await context.route("**/api/**", (route) => route.abort());
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page).toHaveURL("/sign-in");
  expect(await readStorage()).not.toMatch(/North Yard|Summit Roofing|Dana Whitfield/);

  await context.unrouteAll();
  await page.goto("/settings");
  await expect(page).toHaveURL("/sign-in");
});

test("browser tabs share one session and sign out together", async ({
  page,
  context,
  company,
  signIn,
}) => {
  await signIn(company.admin, "/settings");
  await expect(page.getByText("Dana Whitfield")).toBeVisible();
  const otherPages = [await context.newPage(), await context.newPage()];

  await Promise.all(otherPages.map((otherPage) => otherPage.goto("/settings/warehouses")));
  for (const otherPage of otherPages)
    await expect(otherPage.getByText("No warehouses yet")).toBeVisible();

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  for (const otherPage of otherPages) await expect(otherPage).toHaveURL("/sign-in");
});
