import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";
import {
  assignEquipment,
  createEquipment,
  requestCheckout,
  revokeEquipmentAccess,
} from "@ridgeboard/test/support/equipment-fixtures";
import { createJob, updateJob } from "@ridgeboard/test/support/job-fixtures";
import { listNotifications } from "@ridgeboard/test/support/notification-fixtures";
import { updateMember } from "@ridgeboard/test/support/people-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer();
let company;
let worker;

beforeEach(async () => {
  company = await createTestCompany(server);
  worker = await company.addMember("worker");
});

function assignJob(title = "Library reroof", { admin } = company) {
  return createJob(admin, { title, memberIds: [worker.id] });
}

async function joinOtherCompany() {
  const otherCompany = await createTestCompany(server);
  await otherCompany.addMember("worker", worker);
  await assignJob("Other company's job", otherCompany);
  return otherCompany;
}

function markRead(member, { id }) {
  return member.call(notificationRoutes.markNotificationRead, { params: { id } });
}

async function listUnreadTitles() {
  const { items } = await worker.call(notificationRoutes.listUnreadNotifications);
  return items.map(({ title }) => title);
}

test("a notification names its kind, target and actor", async () => {
  const job = await assignJob();

  const { items } = await listNotifications(worker);

  expect(items).toEqual([
    {
      id: expect.any(String),
      userId: worker.id,
      companyId: company.id,
      kind: "job_status",
      event: "job_assigned",
      targetType: "job",
      targetId: job.id,
      title: "Library reroof",
      body: `${company.admin.displayName} added you to the team.`,
      read: false,
      at: expect.stringMatching(/Z$/),
    },
  ]);
});

test("an existing notification follows the reader's language", async () => {
  await assignJob();

  await worker.call(profileRoutes.updateProfile, { body: { locale: "ar" } });

  expect((await listNotifications(worker)).items[0].body).toContain("إلى الفريق");
  expect((await listNotifications(worker, { locale: "en" })).items[0].body).toContain("the team");
});

test("pages are newest first, and unread counts all pages", async () => {
  for (const title of ["First", "Second", "Third"]) await assignJob(title);

  expect(await listNotifications(worker, { limit: 2 })).toMatchObject({
    items: [{ title: "Third" }, { title: "Second" }],
    hasMore: true,
    unread: 3,
  });
});

test("marking one as read leaves the others unread", async () => {
  await assignJob();
  await assignJob();

  await markRead(worker, (await listNotifications(worker)).items[0]);

  expect(await listNotifications(worker)).toMatchObject({
    items: [{ read: true }, { read: false }],
    unread: 1,
  });
});

test("another user's notification is not found", async () => {
  await assignJob();
  const [notification] = (await listNotifications(worker)).items;

  await expect(markRead(company.admin, notification)).rejects.toMatchObject({ status: 404 });
});

test("marking all as read affects one user in one company", async () => {
  const colleague = await company.addMember("worker");
  await createJob(company.admin, { memberIds: [worker.id, colleague.id] });
  await joinOtherCompany();

  await worker.call(notificationRoutes.markAllNotificationsRead);

  expect(await listUnreadTitles()).toEqual(["Other company's job"]);
  expect((await listNotifications(colleague)).unread).toBe(1);
});

test("a member who was taken off a job no longer gets its notifications", async () => {
  const job = await assignJob();
  const [notification] = (await listNotifications(worker)).items;

  await updateJob(company.admin, job, { memberIds: [] });

  expect(await listNotifications(worker)).toMatchObject({ items: [], unread: 0 });
  expect(await listUnreadTitles()).toEqual([]);
  await expect(markRead(worker, notification)).rejects.toMatchObject({ status: 404 });
});

test("a deleted job's notifications are hidden", async () => {
  const job = await assignJob();

  await company.admin.call(jobRoutes.deleteJob, { params: { id: job.id } });

  expect(await listNotifications(worker)).toMatchObject({ items: [], unread: 0 });
});

test("without equipment access only notifications about a held tool remain", async () => {
  const manager = await company.addMember("warehouse_manager");
  const heldTool = await createEquipment(company.admin);
  await assignEquipment(company.admin, manager, heldTool);
  await requestCheckout(worker, await createEquipment(company.admin));

  await revokeEquipmentAccess(company, manager);

  expect((await listNotifications(manager)).items).toMatchObject([{ targetId: heldTool.id }]);
});

test("the unread list covers all of the user's companies", async () => {
  await assignJob();
  await joinOtherCompany();

  expect(await listUnreadTitles()).toEqual(["Other company's job", "Library reroof"]);
});

test("the unread list omits a company that deactivated the user", async () => {
  const otherCompany = await joinOtherCompany();

  await updateMember(otherCompany.admin, worker.id, { active: false });

  expect(await listUnreadTitles()).toEqual([]);
});
