import { findInvitationLink } from "@ridgeboard/dev/mail-content";
import { seedSampleCompany } from "@ridgeboard/dev/sample/seed-sample-company";
import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { roleRoutes } from "@ridgeboard/domain/people/role-routes";

import { createTestCompany } from "../support/test-company";

const INVITED_EMAIL = "new.hire@summitpeak.test";

/** Seeds the sample company and an empty one, and returns what the table of screens refers to. */
export async function seedSampleData(server) {
  const { admin, manager, inspector, workers } = await seedSampleCompany({
    serverUrl: server.url,
    databaseUrl: server.settings.DATABASE_URL,
    waitForMessage: server.inbox.takeMessage,
  });

  async function findId(route, searchText) {
    const { items } = await admin.call(route, { query: { q: searchText } });
    if (items.length === 0) throw new Error(`${route.path} has no match for "${searchText}"`);
    return items[0].id;
  }

  const rejectedJob = await admin.call(jobRoutes.getJob, {
    params: { id: await findId(jobRoutes.listJobs, "Ranch house re-roof") },
  });
  const completedJobId = await findId(jobRoutes.listJobs, "Tile roof restoration");
  const documents = await admin.call(documentRoutes.listDocuments, {
    params: { id: completedJobId },
    query: {},
  });
  const roles = await admin.call(roleRoutes.listRoles, { query: {} });
  const workerRoleId = roles.items.find(({ kind }) => kind === "worker").id;

  return {
    users: {
      admin,
      manager,
      inspector,
      worker: workers[0],
      rejectedJobWorker: workers.find(({ id }) => rejectedJob.memberIds.includes(id)),
      newAdmin: (await createTestCompany(server)).admin,
    },
    pathValues: {
      newJob: await findId(jobRoutes.listJobs, "Bungalow re-roof"),
      startedJob: await findId(jobRoutes.listJobs, "Storm damage re-roof"),
      jobInQc: await findId(jobRoutes.listJobs, "Dormer flashing"),
      rejectedJob: rejectedJob.id,
      completedJob: completedJobId,
      photo: documents.items.find(({ mime }) => mime === "image/jpeg").id,
      material: await findId(materialRoutes.listMaterials, "SH-1010"),
      heldEquipment: await findId(equipmentRoutes.listEquipment, "LT-220418"),
      requestedEquipment: await findId(equipmentRoutes.listEquipment, "LV-190772"),
      availableEquipment: await findId(equipmentRoutes.listEquipment, "WL-32-007"),
      repairedEquipment: await findId(equipmentRoutes.listEquipment, "GC-13-2291"),
      person: workers[0].id,
      workerRole: workerRoleId,
      invitationToken: await createInvitationToken(server, admin, workerRoleId),
    },
  };
}

async function createInvitationToken(server, admin, roleId) {
  await admin.call(invitationRoutes.createInvitation, { body: { email: INVITED_EMAIL, roleId } });
  const { text } = await server.inbox.takeMessage(INVITED_EMAIL);
  return findInvitationLink(text).split("/").at(-1);
}
