import { buildRegistration } from "../support/account-fixtures";
import { generateEmail, takeInvitationToken } from "../support/people-fixtures";
import { completeSignIn, enterMailedCode } from "./support/account-steps";
import { confirmDialog, fillField, getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { enterPull, expectJobCost } from "./support/job-materials";
import { fillDetails, getJobHeading, goToNextStep } from "./support/job-page";

const MATERIAL_NAME = "TPO membrane";

test("a new company takes its first job to completion", async ({ page, secondPage, server }) => {
  test.slow();
  const admin = buildRegistration();
  const worker = { ...admin, email: generateEmail(), displayName: "Omar Haddad" };
  const inspector = { ...admin, email: generateEmail(), displayName: "Priya Nair" };

  await test.step("the admin creates the company", async () => {
    await page.goto("/");
    await getButton(page, "Create company").click();
    await fillField(page, "Your name", admin.displayName);
    await fillField(page, "Email", admin.email);
    await fillField(page, "Password", admin.password);
    await fillField(page, "Company name", admin.companyName);
    await getButton(page, "Create company").click();
    await enterMailedCode(page, server, admin.email);
  });

  await test.step("the admin adds a warehouse and a material", async () => {
    await page.getByRole("button", { name: "Add a warehouse" }).click();
    await fillField(page.getByRole("dialog"), "Name", "Main Yard");
    await confirmDialog(page, "Save");
    await openDashboard(page);
    await page.getByRole("button", { name: "Add materials" }).click();
    await fillField(page, "Name", MATERIAL_NAME);
    await fillField(page, "SKU", "004410");
    await page.getByRole("radio", { name: "m²" }).click();
    await fillField(page, "Unit price", "12.50");
    await fillField(page, "Quantity", "100");
    await getButton(page, "Save").click();
    await expect(getButton(page, "Save")).toBeHidden();
  });

  await test.step("the admin invites a worker and an inspector", async () => {
    await sendInvitation(page, worker, "Worker");
    await sendInvitation(page, inspector, "QC inspector");
    await acceptInvitation(secondPage, server, worker);
  });

  await test.step("the admin creates a job", async () => {
    await openDashboard(page);
    await getButton(page, "Create job").click();
    await fillDetails(page);
    await goToNextStep(page, "Warehouses");
    await goToNextStep(page, "Team");
    await page.getByRole("checkbox", { name: worker.displayName }).click();
    await goToNextStep(page, "Documents");
    await goToNextStep(page, "Review");
    await getButton(page, "Create job").click();
    await expect(getJobHeading(page)).toContainText("Created");
    await signOut(page);
  });

  await test.step("the worker pulls 40, returns 8 and sends the job to QC", async () => {
    await secondPage.reload();
    await getButton(secondPage, "Start").click();
    await getButton(secondPage, "Open").click();
    await enterPull(secondPage, MATERIAL_NAME, "40");
    await confirmDialog(secondPage, "Pull");
    await expectJobCost(secondPage, "$500.00");
    await getButton(secondPage, "Return part").click();
    await fillField(secondPage, "Quantity", "8");
    await confirmDialog(secondPage, "Return");
    await expectJobCost(secondPage, "$400.00");
    await sendToQc(secondPage);
  });

  await test.step("the inspector rejects the job", async () => {
    await acceptInvitation(page, server, inspector);
    await getButton(page, "Review").click();
    await fillField(page, "Notes", "Reseal the chimney flashing");
    await getButton(page, "Reject").click();
    await expect(getJobHeading(page)).toContainText("In Progress");
  });

  await test.step("the worker reads the notes and sends the job again", async () => {
    await secondPage.reload();
    await expect(secondPage.getByRole("alert").getByText("Reseal the chimney")).toBeVisible();
    await sendToQc(secondPage);
  });

  await test.step("the inspector approves the job", async () => {
    await page.reload();
    await getButton(page, "Review").click();
    await getButton(page, "Approve").click();
    await confirmDialog(page, "Approve");
    await expect(getJobHeading(page)).toContainText("Completed");
    await signOut(page);
  });

  await completeSignIn(page, server, admin);
  await expect(page.getByRole("group", { name: "Completed Jobs" })).toContainText("1");
  await expect(page.getByRole("group", { name: "Overall Cost" })).toContainText("$400.00");
  await page.getByRole("link", { name: "Inventory" }).click();
  await expect(page.getByRole("group", { name: MATERIAL_NAME })).toContainText("68");
});

function openDashboard(page) {
  return page.getByRole("link", { name: "Dashboard" }).click();
}

async function sendInvitation(page, { email }, roleName) {
  await page.goto("/settings/people?invite=1");
  await fillField(page.getByRole("dialog"), "Email", email);
  await page.getByRole("radio", { name: roleName }).click();
  await confirmDialog(page, "Send invitation");
}

async function acceptInvitation(page, server, { email, displayName, password }) {
  await page.goto(`${server.url}/invite/${await takeInvitationToken(server, email)}`);
  await fillField(page, "Your name", displayName);
  await fillField(page, "Choose a password", password);
  await getButton(page, "Accept invitation").click();
  await expect(page).toHaveURL(/\/dashboard/);
}

async function sendToQc(page) {
  await getButton(page, "Send to QC").click();
  await confirmDialog(page, "Send to QC");
  await expect(getJobHeading(page)).toContainText("QC");
}

async function signOut(page) {
  await page.goto("/settings");
  await getButton(page, "Sign out").click();
  await confirmDialog(page, "Sign out");
  await expect(page).toHaveURL("/sign-in");
}
