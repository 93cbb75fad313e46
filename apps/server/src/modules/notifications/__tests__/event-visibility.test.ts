import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";
import { assignEquipment, createEquipment } from "@ridgeboard/test/support/equipment-fixtures";
import { createJob, updateJob } from "@ridgeboard/test/support/job-fixtures";
import { createStockedJob, pullMaterial } from "@ridgeboard/test/support/movement-fixtures";
import { updateMember, updateRole } from "@ridgeboard/test/support/people-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { buildPermissionGrid } from "@ridgeboard/test/support/test-roles";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, describe, expect, test } from "vitest";

import { openIdleStream, takeTopics } from "./event-stream-steps";

const server = setUpTestServer();
let company;
let admin;
let worker;

beforeEach(async () => {
  company = await createTestCompany(server);
  admin = company.admin;
  worker = await company.addMember("worker");
});

async function discardAccessChange({ topics }) {
  await expect.poll(() => topics).toContain("account");
  topics.splice(0);
}

describe("visibility", () => {
  test("a pull reaches a job's viewers, and others only as a stock change", async () => {
    const target = await createStockedJob(company);
    const adminStream = await openIdleStream(server, admin);
    const outsiderStream = await openIdleStream(server, worker);

    await pullMaterial(target.worker, target, "1");

    expect(await takeTopics(server, adminStream)).toEqual(["inventory", "jobs"]);
    expect(await takeTopics(server, outsiderStream)).toEqual(["inventory"]);
  });

  test("a member who is taken off a job learns that their list changed", async () => {
    const job = await createJob(admin, { memberIds: [worker.id] });
    const stream = await openIdleStream(server, worker);

    await updateJob(admin, job, { memberIds: [] });

    expect(await takeTopics(server, stream)).toEqual(["jobs", "notifications"]);
  });

  test("a deletion reaches only those who could see the job", async () => {
    const job = await createJob(admin, { memberIds: [worker.id] });
    const memberStream = await openIdleStream(server, worker);
    const outsiderStream = await openIdleStream(server, await company.addMember("worker"));

    await admin.call(jobRoutes.deleteJob, { params: { id: job.id } });

    expect(await takeTopics(server, memberStream)).toEqual(["jobs", "notifications"]);
    expect(await takeTopics(server, outsiderStream)).toEqual([]);
  });

  test("from another company only the user's own notifications arrive", async () => {
    const otherCompany = await createTestCompany(server);
    await otherCompany.addMember("worker", worker);
    const workerStream = await openIdleStream(server, worker);
    const adminStream = await openIdleStream(server, admin);

    await createJob(otherCompany.admin, { memberIds: [worker.id] });

    expect(await takeTopics(server, workerStream)).toEqual(["notifications"]);
    expect(await takeTopics(server, adminStream)).toEqual([]);
  });

  test("reading notifications reaches only the reader's devices", async () => {
    const workerStream = await openIdleStream(server, worker);
    const adminStream = await openIdleStream(server, admin);

    await worker.call(notificationRoutes.markAllNotificationsRead);

    expect(await takeTopics(server, workerStream)).toEqual(["notifications"]);
    expect(await takeTopics(server, adminStream)).toEqual([]);
  });

  test("an open stream follows a change of role", async () => {
    const stream = await openIdleStream(server, worker);
    await updateMember(admin, worker.id, { roleId: await company.getRoleId("qc") });
    await discardAccessChange(stream);

    await createJob(admin);

    expect(await takeTopics(server, stream)).toContain("jobs");
  });

  test("an open stream loses the topics of a revoked permission", async () => {
    const target = await createStockedJob(company);
    const stream = await openIdleStream(server, target.worker);
    await updateRole(admin, worker.roleId, { permissions: buildPermissionGrid(["jobs.view"]) });
    await discardAccessChange(stream);

    await pullMaterial(admin, target, "1");

    expect(await takeTopics(server, stream)).toEqual(["jobs"]);
  });
});

describe("a holder without equipment.view", () => {
  let heldEquipment;

  beforeEach(async () => {
    heldEquipment = await createEquipment(admin);
    await assignEquipment(admin, worker, heldEquipment);
    await updateRole(admin, worker.roleId, { permissions: buildPermissionGrid(["jobs.view"]) });
  });

  function renameEquipment({ id }) {
    return admin.call(equipmentRoutes.updateEquipment, { params: { id }, body: { name: "Saw" } });
  }

  test("learns of a change to the equipment that they hold", async () => {
    const stream = await openIdleStream(server, worker);

    await renameEquipment(heldEquipment);

    expect(await takeTopics(server, stream)).toContain("equipment");
  });

  test("learns nothing of other equipment", async () => {
    const stream = await openIdleStream(server, worker);

    await renameEquipment(await createEquipment(admin));

    expect(await takeTopics(server, stream)).not.toContain("equipment");
  });
});
