import { createEquipment, requestCheckout } from "../support/equipment-fixtures";
import { createJob, createStaffedJob, updateJob } from "../support/job-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { updateMember } from "../support/people-fixtures";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { enterPull, expectJobCost } from "./support/job-materials";
import { getJobHeading } from "./support/job-page";
import { waitForEventStream } from "./support/live-updates";

test("a pull on a phone appears on the office's job page", async ({
  page,
  secondPage,
  company,
  signIn,
}) => {
  const { worker, job, material } = await createStockedJob(company);
  await signIn(company.admin, `/jobs/${job.id}`);
  await expectJobCost(page, "$0.00");
  await signIn(worker, `/jobs/${job.id}`, secondPage);

  await enterPull(secondPage, material.name, "40");
  await getButton(secondPage, "Pull").click();

  await expectJobCost(page, "$500.00");
});

test("starting a job raises the worker's badge, and the notification opens the job", async ({
  page,
  secondPage,
  company,
  signIn,
}) => {
  const { admin, worker, job } = await createStaffedJob(company);
  await signIn(worker);
  await expect(getButton(page, "Notifications, 1 unread")).toBeVisible();
  await signIn(admin, `/jobs/${job.id}`, secondPage);

  await secondPage.getByRole("button", { name: /^Start/ }).click();
  await getButton(page, "Notifications, 2 unread").click();
  await page.getByText(`${admin.displayName} started the job.`).click();

  await expect(getJobHeading(page)).toContainText("In Progress");
  await page.getByRole("link", { name: "Dashboard" }).click();
  await expect(getButton(page, "Notifications, 1 unread")).toBeVisible();
});

test("the centre pages through older notifications, marks all as read, and is a table when wide", async ({
  page,
  company,
  signIn,
}) => {
  const { admin, worker, job } = await createStaffedJob(company, { title: "Oldest roof" });
  const { warehouseIds, memberIds } = job;
  for (let number = 1; number <= 21; number += 1) {
    await createJob(admin, { title: `Roof ${number}`, warehouseIds, memberIds });
  }
  await signIn(worker, "/dashboard/notifications");
  await page.getByRole("group", { name: "Roof 21" }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole("group", { name: "Oldest roof" })).toBeVisible({ timeout: 300 });
  }).toPass();
  await getButton(page, "Mark all as read").click();

  await expect(page.getByText("Unread", { exact: true })).toHaveCount(0);

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.getByRole("row", { name: "Roof 21" }).click();
  await expect(getJobHeading(page)).toContainText("Roof 21");
});

test("a checkout request arrives in the centre and opens the tool", async ({
  page,
  company,
  signIn,
}) => {
  const equipment = await createEquipment(company.admin);
  await signIn(company.admin, "/dashboard/notifications");
  await expect(page.getByText("No notifications yet")).toBeVisible();

  await requestCheckout(await company.addMember("worker"), equipment);
  await page.getByRole("group", { name: equipment.name }).click();

  await expect(page).toHaveURL(`/equipment/${equipment.id}`);
});

test("a live refresh keeps a half-typed pull", async ({ page, company, signIn }) => {
  const target = await createStockedJob(company);
  await signIn(target.worker, `/jobs/${target.job.id}`);
  await enterPull(page, target.material.name, "7");

  await pullMaterial(company.admin, target, "37");

  await expect(page.getByRole("dialog")).toContainText("63 m²");
  await expect(page.getByRole("textbox", { name: "Quantity" })).toHaveValue("7");
});

test("an open job becomes unavailable to a worker who is taken off it", async ({
  page,
  company,
  signIn,
}) => {
  const { admin, worker, job } = await createStaffedJob(company);
  await signIn(worker, `/jobs/${job.id}`);
  await expect(getJobHeading(page)).toContainText(job.title);

  await updateJob(admin, job, { memberIds: [] });

  await expect(page.getByText("Job not available")).toBeVisible();
});

test("a deactivated worker is signed out without touching the app", async ({
  page,
  company,
  signIn,
}) => {
  const worker = await company.addMember("worker");
  await Promise.all([waitForEventStream(page), signIn(worker)]);

  await updateMember(company.admin, worker.id, { active: false });

  await expect(page.getByText(/an admin deactivated your access/)).toBeVisible();
});

test("reconnecting catches up and sends no write", async ({ page, context, company, signIn }) => {
  const target = await createStockedJob(company);
  await pullMaterial(target.worker, target, "8");
  await signIn(target.worker, `/jobs/${target.job.id}`);
  await expectJobCost(page, "$100.00");
  const requestMethods = new Set();
  page.on("request", (request) => requestMethods.add(request.method()));
  await context.setOffline(true);
  await expect(getButton(page, "Return")).toBeDisabled();
  await getButton(page, "Return").click({ force: true });
  await pullMaterial(company.admin, target, "32");

  await context.setOffline(false);

  await expect(getButton(page, "Return")).toBeEnabled();
  await expectJobCost(page, "$500.00");
  expect([...requestMethods]).toEqual(["GET"]);
});

test("a browser alert opens its job once notifications are turned on", async ({
  page,
  company,
  signIn,
}) => {
  // Playwright cannot answer the permission prompt or click a system notification.
  await page.addInitScript(() => {
    window.Notification = class extends EventTarget {
      static permission = "default";
      static requestPermission = async () => (Notification.permission = "granted");
      constructor() {
        super();
        window.lastNotification = this;
      }
      close() {
        this.dispatchEvent(new Event("close"));
      }
    };
  });
  const worker = await company.addMember("worker");
  await signIn(worker, "/settings");
  const firstCheck = page.waitForResponse(/unread-notifications/);
  await getButton(page, "Turn on").click();
  await firstCheck;

  const job = await createJob(company.admin, { memberIds: [worker.id] });
  await page.waitForFunction(() => window.lastNotification);
  await page.evaluate(() => window.lastNotification.dispatchEvent(new Event("click")));

  await expect(getJobHeading(page)).toContainText(job.title);
});
