import { sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";

import { isAccessTokenValid, signInWithCode } from "../support/account-fixtures";
import { createTestCompany } from "../support/test-company";
import { createWarehouse } from "../support/warehouse-fixtures";
import { completeSignIn, submitCredentials } from "./support/account-steps";
import { expect, test } from "./support/fixtures";
import { blockLiveUpdates } from "./support/live-updates";
import { readStorage } from "./support/read-storage";

test("a changed name appears in Settings", async ({ page, company, signIn }) => {
  await signIn(company.admin, "/settings");

  await page.getByRole("button", { name: "Profile" }).click();
  await page.getByLabel("Your name").fill("Dana Okafor");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Name saved")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("group", { name: "Dana Okafor" })).toBeVisible();
});

test("Keep editing undoes the browser's Back", async ({ page, company, signIn }) => {
  await signIn(company.admin, "/settings");
  await page.getByRole("button", { name: "Profile" }).click();
  await page.getByLabel("Your name").fill("Dana Okafor");

  await page.goBack();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(page).toHaveURL("/settings/profile");
  await expect(page.getByLabel("Your name")).toHaveValue("Dana Okafor");

  await page.goBack();
  await page.getByRole("button", { name: "Discard" }).click();
  await expect(page.getByRole("button", { name: "Profile" })).toBeVisible();
  await expect(page).toHaveURL("/settings");
});

test("changing the password requires the current one", async ({ page, company, signIn }) => {
  await signIn(company.admin, "/settings/password");

  await page.getByLabel("Current password").fill("wrong password 1");
  await page.getByLabel("New password").fill("new shingles 2");
  await page.getByRole("button", { name: "Change password" }).click();
  await expect(page.getByText("That isn't your current password.")).toBeVisible();
  await page.getByLabel("Current password").fill(company.admin.password);
  await page.getByRole("button", { name: "Change password" }).click();

  await expect(page.getByText("Password changed")).toBeVisible();
  await expect(page).toHaveURL("/settings");
});

test("a lost phone is signed out from the device list", async ({
  page,
  server,
  company,
  signIn,
}) => {
  const lostPhone = await signInWithCode(server, company.admin, "Pixel 9");
  await signIn(company.admin, "/settings/devices");

  await page.getByRole("button", { name: "Sign out Pixel 9" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByText("Pixel 9")).toHaveCount(0);
  expect(await isAccessTokenValid(server, lostPhone)).toBe(false);
});

test("a device that was signed out remotely says so on its next call", async ({
  page,
  company,
  signIn,
}) => {
  await blockLiveUpdates(page);
  await signIn(company.admin, "/settings");
  await expect(page.getByText(company.admin.email)).toBeVisible();
  const { items } = await company.admin.call(sessionRoutes.listSessions);

  await company.admin.call(sessionRoutes.revokeSession, { params: { id: items[1].id } });
  // Returning to the tab refetches what is on screen.
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  await expect(page).toHaveURL("/sign-in");
  await expect(page.getByText("You were signed out on this device")).toBeVisible();
});

test("a deleted account can no longer sign in", async ({ page, company, signIn }) => {
  const worker = await company.addMember("worker");
  await signIn(worker, "/settings/profile");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByLabel("Current password").fill(worker.password);
  await page.getByRole("button", { name: "Delete account" }).click();

  await expect(page).toHaveURL("/sign-in");
  await submitCredentials(page, worker);
  await expect(page.getByText("The email or password is wrong.")).toBeVisible();
});

test("signing out leaves nothing of the person on screen or in storage", async ({
  page,
  context,
  server,
  company,
}) => {
  const { admin } = company;
  await createWarehouse(admin, { name: "North Yard" });
  await page.goto("/settings/warehouses");
  await completeSignIn(page, server, admin);
  await expect.poll(() => readStorage(page)).toContain("North Yard");
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByRole("textbox", { name: "Email" })).toBeEmpty();
  await expect(page.getByRole("textbox", { name: "Password" })).toBeEmpty();
  await expect.poll(() => context.cookies()).toEqual([]);
  const remainingData = (await page.content()) + (await readStorage(page));
  for (const value of [admin.id, admin.email, admin.displayName, company.name, "North Yard"]) {
    expect(remainingData).not.toContain(value);
  }
});

test("a web link signs one browser in to the same company", async ({
  page,
  browser,
  server,
  company,
}) => {
  const otherCompany = await createTestCompany(server, { name: "Apex Roofing" });
  await otherCompany.addMember("worker", company.admin);
  const { url } = await company.admin.call(sessionRoutes.createWebLink);

  await page.goto(url);
  await expect(page).toHaveURL("/settings/reports");
  await page.goto("/settings");
  await expect(page.getByRole("group", { name: company.admin.displayName })).toContainText(
    company.name,
  );

  const secondPage = await browser.newPage();
  await secondPage.goto(url);
  await expect(secondPage.getByText("This link no longer works")).toBeVisible();
  await secondPage.getByRole("button", { name: "Sign in" }).click();
  await expect(secondPage).toHaveURL("/sign-in");
  await secondPage.close();
});
