import { buildRegistration, getWrongCode } from "../support/account-fixtures";
import { completeSignIn, enterMailedCode, submitCredentials } from "./support/account-steps";
import { expect, test } from "./support/fixtures";

test.describe("in Riyadh", () => {
  test.use({ timezoneId: "Asia/Riyadh" });

  test("a new user creates a company with the suggested currency and time zone", async ({
    page,
    server,
  }) => {
    const { displayName, email, password, companyName } = buildRegistration();
    await page.goto("/");

    await page.getByRole("button", { name: "Create company" }).click();
    await page.getByRole("textbox", { name: "Your name" }).fill(displayName);
    await page.getByRole("textbox", { name: "Email" }).fill(email);
    await page.getByRole("textbox", { name: "Password" }).fill(password);
    await page.getByRole("textbox", { name: "Company name" }).fill(companyName);
    await page.getByRole("button", { name: "Create company" }).click();
    await enterMailedCode(page, server, email);

    await expect(page).toHaveURL("/dashboard");
    expect(
      await server.database
        .selectFrom("companies")
        .select(["name", "currency", "timeZone"])
        .execute(),
    ).toContainEqual({ name: companyName, currency: "SAR", timeZone: "Asia/Riyadh" });
  });
});

test("signing in by keyboard opens the link that was requested", async ({
  page,
  server,
  company,
}) => {
  await page.goto("/settings/warehouses");

  await page.getByRole("textbox", { name: "Email" }).fill(company.admin.email);
  await page.keyboard.press("Enter");
  await expect(page.getByRole("textbox", { name: "Password" })).toBeFocused();
  await page.keyboard.insertText(company.admin.password);
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("6-digit code")).toBeFocused();
  await page.keyboard.type(await server.inbox.takeCode(company.admin.email));

  await expect(page).toHaveURL("/settings/warehouses");
});

test("a wrong password is explained and keeps the email", async ({ page, company }) => {
  await page.goto("/sign-in");

  await submitCredentials(page, { ...company.admin, password: "wrong password 1" });

  await expect(page.getByRole("alert")).toContainText("The email or password is wrong.");
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(company.admin.email);
});

test("the sixth try shows the locked message, and a new code signs in", async ({
  page,
  server,
  company,
}) => {
  await page.goto("/sign-in");
  await submitCredentials(page, company.admin);
  const code = await server.inbox.takeCode(company.admin.email);
  const codeField = page.getByLabel("6-digit code");

  for (let attempt = 1; attempt <= 5; attempt++) {
    await codeField.fill(getWrongCode(code));
    await expect(page.getByText("That code is wrong")).toBeVisible();
    await codeField.clear();
    await expect(page.getByText("That code is wrong")).toBeHidden();
  }
  await codeField.fill(code);
  await expect(page.getByText("This code is locked")).toBeVisible();

  await page.getByRole("button", { name: "Send a new code" }).click();
  await expect(codeField).toBeEmpty();
  await enterMailedCode(page, server, company.admin.email);
  await expect(page).toHaveURL("/dashboard");
});

test("a forgotten password is reset with a mailed code", async ({ page, server, company }) => {
  const { email } = company.admin;
  await page.goto("/sign-in");
  await page.getByRole("textbox", { name: "Email" }).fill(email);

  await page.getByRole("button", { name: "Forgot password?" }).click();
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("8-digit code").fill(await server.inbox.takeCode(email));
  await page.getByRole("textbox", { name: "New password" }).fill("new shingles 2");
  await page.getByRole("button", { name: "Set new password" }).click();

  await expect(page).toHaveURL("/sign-in");
  expect((await server.inbox.takeMessage(email)).subject).toContain("password was changed");
  await completeSignIn(page, server, { email, password: "new shingles 2" });
  await expect(page).toHaveURL("/dashboard");
});

test("Arabic chosen while signed out stays after signing in with Arabic digits", async ({
  page,
  server,
  company,
}) => {
  await page.goto("/sign-in");

  await page.getByRole("button", { name: "العربية" }).click();
  await page.getByRole("textbox", { name: "البريد الإلكتروني" }).fill(company.admin.email);
  await page.getByRole("textbox", { name: "كلمة المرور" }).fill(company.admin.password);
  await page.getByRole("button", { name: "تسجيل الدخول" }).click();
  const code = await server.inbox.takeCode(company.admin.email);
  await page.getByLabel("رمز التحقق").fill([...code].map((digit) => "٠١٢٣٤٥٦٧٨٩"[digit]).join(" "));

  await expect(page).toHaveURL("/dashboard");
  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
});
