import { addDays, getToday } from "@ridgeboard/domain/dates/calendar-date";

import {
  assignEquipment,
  createEquipment,
  getEquipment,
  listUsages,
  requestCheckout,
  revokeEquipmentAccess,
  setExpectedReturn,
} from "../support/equipment-fixtures";
import { getButton } from "./support/controls";
import { countTaps } from "./support/count-taps";
import { expect, test } from "./support/fixtures";
import { drawSignature, expectStoredStroke } from "./support/signature-pad";

let manager, worker, welder;

test.beforeEach(async ({ company }) => {
  manager = await company.addMember("warehouse_manager");
  worker = await company.addMember("worker");
  welder = await createEquipment(manager, { serial: "HW-100" });
});

function getWelderCard(page) {
  return page.getByRole("group", { name: welder.name });
}

test("Acceptance check 8: Checkout flow", async ({ page, signIn }) => {
  const tomorrow = addDays(getToday("UTC"), 1);
  await signIn(worker, "/equipment");
  await getWelderCard(page).getByText("Available").click();
  await getButton(page, "Request checkout").click();

  await getButton(page, "Send request").click();
  await expect(page.getByText("Sign in the box first.")).toBeVisible();
  expect(await listUsages(manager, welder)).toEqual([]);

  await page.getByLabel("Expected return date").fill(tomorrow);
  await drawSignature(page);
  await getButton(page, "Send request").click();
  await expect(page.getByText("Waiting for approval")).toBeVisible();

  await signIn(manager, `/equipment/${welder.id}`);
  await getButton(page, "Approve").click();
  await expect(getWelderCard(page)).toContainText("Assigned");
  await expect(getWelderCard(page)).toContainText(worker.displayName);
  const [usage] = await listUsages(manager, welder);
  expect(usage.expectedReturn).toBe(tomorrow);
  await expectStoredStroke(manager, usage.checkoutSignatureId);
});

test("Acceptance check 9: Damaged return", async ({ page, signIn }) => {
  await assignEquipment(manager, worker, welder);
  await signIn(worker, "/equipment");
  await page.getByRole("radio", { name: "My equipment" }).click();
  await getWelderCard(page).click();
  await getButton(page, "Return").click();

  await page.getByLabel("Condition").click();
  await page.getByRole("radio", { name: "Damaged" }).click();
  await drawSignature(page);
  await getButton(page, "Confirm return").click();

  await expect(getWelderCard(page)).toContainText("Under Maintenance");
  await expect(page.getByRole("img", { name: "Checkout signature" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Return signature" })).toBeVisible();
  const [usage] = await listUsages(manager, welder);
  await expectStoredStroke(manager, usage.returnSignatureId);
});

test("a manager approves a request in two taps from the dashboard", async ({ page, signIn }) => {
  await requestCheckout(worker, welder);
  await signIn(manager, "/dashboard");

  const tapCount = await countTaps(page, async () => {
    await page.getByRole("button", { name: welder.name }).click();
    await getButton(page, "Approve").click();
  });

  await expect(page.getByText(`Assigned to ${worker.displayName}`)).toBeVisible();
  expect(tapCount).toBe(2);
});

test("a holder whose role has no equipment access returns the tool", async ({
  page,
  signIn,
  company,
}) => {
  await assignEquipment(manager, worker, welder);
  await revokeEquipmentAccess(company, worker);
  await signIn(worker, "/dashboard");

  await page.getByRole("button", { name: welder.name }).click();
  await getButton(page, "Return").click();
  await drawSignature(page);
  await getButton(page, "Confirm return").click();

  await expect(page.getByText("You have no tools out")).toBeVisible();
});

test("a requester sees that someone else is waiting, and withdraws", async ({
  page,
  signIn,
  company,
}) => {
  await requestCheckout(company.admin, welder);
  await requestCheckout(worker, welder);
  await signIn(worker, `/equipment/${welder.id}`);
  await expect(page.getByText("1 other person is waiting for this tool.")).toBeVisible();

  await getButton(page, "Withdraw request").click();
  await getButton(page, "Withdraw").click();

  await expect(page.getByRole("button", { name: "Request checkout" })).toBeVisible();
});

test("a manager declines from the queue, with a reason", async ({ page, signIn }) => {
  await requestCheckout(worker, welder);
  await signIn(manager, "/equipment");

  await getButton(page, "Review").click();
  await getButton(page, "Decline").click();
  await page.getByLabel("Reason (optional)").fill("Booked for Monday");
  await getButton(page.getByRole("dialog"), "Decline").click();

  await expect(page.getByText("No requests waiting")).toBeVisible();
  expect(await listUsages(worker, welder)).toMatchObject([{ notes: "Booked for Monday" }]);
});

test("a tool's page warns that approving declines the other requests", async ({
  page,
  company,
  signIn,
}) => {
  await requestCheckout(worker, welder);
  await requestCheckout(await company.addMember("worker"), welder);
  await signIn(manager, `/equipment/${welder.id}`);

  await expect(page.getByText("Approving declines 1 other request for this tool.")).toHaveCount(2);
});

test("the decline dialog names the tool", async ({ page, signIn }) => {
  await requestCheckout(worker, welder);
  await signIn(manager, "/equipment/requests");

  await getButton(page, "Decline").click();

  await expect(page.getByRole("dialog")).toContainText(welder.name);
});

test("a manager finds an overdue tool and extends its date", async ({ page, signIn, server }) => {
  await createEquipment(manager, { name: "Coil nailer" });
  await setExpectedReturn(server, await assignEquipment(manager, worker, welder), "2020-01-01");
  await signIn(manager, "/equipment");
  await expect(getWelderCard(page)).toContainText("Overdue");

  await page.getByRole("radio", { name: "Overdue" }).click();
  await expect(page.getByText("Coil nailer")).toBeHidden();
  await getWelderCard(page).click();
  await getButton(page, "Extend date").click();
  await page.getByLabel("Expected return date").fill("2090-03-01");
  await getButton(page, "Save").click();

  await expect(getWelderCard(page)).toContainText("Mar 1, 2090");
  await expect(getWelderCard(page)).not.toContainText("Overdue");
});

test("a manager checks a tool in for its holder", async ({ page, signIn }) => {
  await assignEquipment(manager, worker, welder);
  await signIn(manager, `/equipment/${welder.id}`);

  await getButton(page, "Check in").click();
  await page.getByLabel("Reason for checking in").fill("Left in the truck");
  await drawSignature(page);
  await getButton(page, "Confirm check-in").click();

  await expect(page.getByText(`Checked in by ${manager.displayName}`)).toBeVisible();
  await expect(getWelderCard(page)).toContainText("Available");
});

test("maintenance notes are kept in the log", async ({ page, signIn }) => {
  await signIn(manager, `/equipment/${welder.id}`);

  await getButton(page, "Set Under Maintenance").click();
  await page.getByLabel("What needs doing?").fill("Element burnt out");
  await getButton(page, "Save").click();
  await getButton(page, "Back in service").click();
  await page.getByLabel("What was done?").fill("New element fitted");
  await getButton(page, "Save").click();
  await page.getByRole("tab", { name: "Maintenance log" }).click();

  await expect(page.getByRole("group", { name: "Sent to maintenance" })).toContainText("burnt out");
  await expect(page.getByRole("group", { name: "Back in service" })).toContainText("New element");
});

test("a manager adds, renames and archives a tool", async ({ page, signIn }) => {
  await signIn(manager, "/equipment");

  await getButton(page, "Add equipment").click();
  await page.getByLabel("Name", { exact: true }).fill("Coil nailer");
  await page.getByLabel("Serial number").fill("hw-100");
  await getButton(page, "Save").click();
  await expect(page.getByText("Another tool already has this serial number.")).toBeVisible();
  await page.getByLabel("Serial number").fill("004410");
  await getButton(page, "Save").click();
  await expect(page.getByText("Serial 004410")).toBeVisible();

  await getButton(page, "More actions").click();
  await getButton(page, "Edit").click();
  await page.getByLabel("Name", { exact: true }).fill("Cap nailer");
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Cap nailer" })).toBeVisible();

  await getButton(page, "More actions").click();
  await getButton(page, "Archive").click();
  await expect(page.getByText("Archive Cap nailer?")).toBeVisible();
  await getButton(page, "Archive").click();
  await expect(getWelderCard(page)).toBeVisible();
  await expect(page.getByRole("group", { name: "Cap nailer" })).toBeHidden();
});

test("a request whose date has passed is approved with a new date", async ({
  page,
  signIn,
  server,
}) => {
  await setExpectedReturn(server, await requestCheckout(worker, welder), "2020-01-01");
  await signIn(manager, "/equipment/requests");

  await getButton(page, "Approve").click();
  await page.getByLabel("Expected return date").fill("2090-03-01");
  await getButton(page.getByRole("dialog"), "Approve").click();

  await expect(page.getByText("No requests waiting")).toBeVisible();
  expect(await getEquipment(worker, welder)).toMatchObject({ expectedReturn: "2090-03-01" });
});

test("the office table sorts by a column", async ({ page, signIn }) => {
  await createEquipment(manager, { name: "Coil nailer", serial: "ZN-1" });
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(manager, "/equipment");

  await getButton(page, "Serial number").click();

  // The virtualized list positions its rows, so their order in the document means nothing.
  const getRowTop = async (name) => (await page.getByRole("cell", { name }).boundingBox()).y;
  await expect(async () => {
    expect(await getRowTop(welder.name)).toBeLessThan(await getRowTop("Coil nailer"));
  }).toPass();
});
