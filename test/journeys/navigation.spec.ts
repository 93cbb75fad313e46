import { expect, test } from "./support/fixtures";

test("the tab bar lists only what the role may view", async ({ page, company, signIn }) => {
  await signIn(await company.addMember("qc"));

  await expect(page).toHaveURL("/dashboard");
  await expect(page.getByRole("navigation").getByRole("link")).toHaveText([
    /Dashboard/,
    /Jobs/,
    /More/,
  ]);
});

test("a link to a screen that the role may not view says so", async ({ page, company, signIn }) => {
  await signIn(await company.addMember("worker"), "/settings/warehouses");

  await expect(page.getByText("Not permitted")).toBeVisible();
  await expect(page.getByRole("searchbox")).toBeHidden();
});

test("the sidebar opens each section and the browser's Back retraces it", async ({
  page,
  company,
  signIn,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(company.admin);
  const visits = [
    ["More", "/settings"],
    ["Jobs", "/jobs"],
    ["Warehouses", "/settings/warehouses"],
    ["Inventory", "/inventory"],
    ["More", "/settings"],
    ["Warehouses", "/settings/warehouses"],
    ["Jobs", "/jobs"],
  ];

  for (const [name, path] of visits) {
    await page.getByRole("navigation").getByRole("link", { name }).click();
    await expect(page).toHaveURL(path);
  }
  for (const [, path] of visits.toReversed().slice(1)) {
    await page.goBack();
    await expect(page).toHaveURL(path);
  }
});

test("an unknown address offers the dashboard", async ({ page, company, signIn }) => {
  await signIn(company.admin, "/no-such-page");

  await page.getByRole("button", { name: "Go to dashboard" }).click();

  await expect(page).toHaveURL("/dashboard");
});

test("a deep link stays in the address bar", async ({ page, company, signIn }) => {
  await signIn(company.admin, "/settings/warehouses?q=yard");

  await expect(page.getByText("No results")).toBeVisible();
  await expect(page).toHaveURL("/settings/warehouses?q=yard");
});
