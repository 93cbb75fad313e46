import { assignEquipment, createEquipment } from "../support/equipment-fixtures";
import { createJob } from "../support/job-fixtures";
import { generateEmail, sendInvitation, takeInvitationToken } from "../support/people-fixtures";
import { createTestCompany } from "../support/test-company";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { moveAppToForeground } from "./support/foreground";
import { blockLiveUpdates } from "./support/live-updates";

test("an admin invites an inspector, who accepts and is signed in", async ({
  page,
  secondPage,
  server,
  company,
  signIn,
}) => {
  const email = generateEmail();
  await signIn(company.admin, "/settings/people?invite=1");

  await page.getByLabel("Email", { exact: true }).fill(` ${email.toUpperCase()} `);
  await page.getByRole("button", { name: "Send invitation" }).click();
  await expect(page.getByText("Choose a role.")).toBeVisible();
  await page.getByRole("radio", { name: "QC inspector" }).click();
  await page.getByRole("button", { name: "Send invitation" }).click();
  await expect(page.getByRole("group", { name: email })).toContainText("QC inspector");

  const invitationUrl = `${server.url}/invite/${await takeInvitationToken(server, email)}`;
  await secondPage.goto(invitationUrl);
  await secondPage.getByLabel("Your name").fill("Yusuf Karim");
  await secondPage.getByLabel("Choose a password").fill("ridge vent 42");
  await secondPage.getByRole("button", { name: "Accept invitation" }).click();
  await expect(secondPage).toHaveURL(/\/dashboard/);

  await secondPage.goto(invitationUrl);
  await expect(secondPage.getByText("This link no longer works")).toBeVisible();
});

test("a signed-in user accepts an invitation to a second company", async ({
  page,
  server,
  company,
  signIn,
}) => {
  const otherCompany = await createTestCompany(server, { name: "Harbor Roofing" });
  const roleId = await otherCompany.getRoleId("worker");
  const { token } = await sendInvitation(server, otherCompany.admin, {
    email: company.admin.email,
    roleId,
  });
  await signIn(company.admin, `/invite/${token}`);

  await page.getByRole("button", { name: "Accept invitation" }).click();

  await page.getByRole("link", { name: "More" }).click();
  await expect(page.getByRole("group", { name: company.admin.displayName })).toContainText(
    "Harbor Roofing",
  );
});

test("an invitation for another address asks the signed-in user to sign out", async ({
  page,
  server,
  company,
  signIn,
}) => {
  const { token } = await sendInvitation(server, company.admin, {
    roleId: await company.getRoleId("worker"),
  });
  await signIn(company.admin, `/invite/${token}`);

  await page.getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByLabel("Your name")).toBeVisible();
});

test("an admin resends an invitation and then revokes it", async ({
  page,
  server,
  company,
  signIn,
}) => {
  const { email } = await sendInvitation(server, company.admin, {
    roleId: await company.getRoleId("worker"),
  });
  await signIn(company.admin, "/settings/people?view=invited");

  await page.getByRole("button", { name: "Resend" }).click();
  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
  await page.getByRole("button", { name: "Revoke" }).click();
  await getButton(page, "Revoke").click();

  await expect(page.getByText("No pending invitations")).toBeVisible();
});

test("a deactivated worker is signed out with an explanation", async ({
  page,
  secondPage,
  company,
  signIn,
}) => {
  const worker = await company.addMember("worker");
  await createJob(company.admin, { title: "Maple Street re-roof", memberIds: [worker.id] });
  await assignEquipment(
    company.admin,
    worker,
    await createEquipment(company.admin, { name: "Hot air welder" }),
  );
  await blockLiveUpdates(secondPage);
  await signIn(worker, "/jobs", secondPage);
  await expect(secondPage.getByText("Maple Street re-roof")).toBeVisible();
  await signIn(company.admin, "/settings/people");

  await page.getByRole("group", { name: worker.displayName }).click();
  await expect(page.getByRole("group", { name: "Maple Street re-roof" })).toBeVisible();
  await getButton(page, "Deactivate").click();
  await expect(page.getByRole("dialog")).toContainText("Hot air welder");
  await page.getByRole("dialog").getByRole("button", { name: "Deactivate" }).click();
  await expect(page.getByRole("button", { name: "Reactivate" })).toBeVisible();

  await moveAppToForeground(secondPage);
  await expect(secondPage.getByText(/an admin deactivated your access/)).toBeVisible();
  await expect(secondPage).toHaveURL(/\/sign-in/);
});

test("the last admin cannot give up the admin role", async ({ page, company, signIn }) => {
  await signIn(company.admin, `/settings/people/${company.admin.id}`);

  await page.getByRole("button", { name: "Change role" }).click();
  await page.getByRole("radio", { name: "Worker" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Summit Roofing needs an active admin")).toBeVisible();
});
