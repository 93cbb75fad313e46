import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";
import { uploadPhoto } from "@ridgeboard/test/support/document-fixtures";
import { createEquipment, requestCheckout } from "@ridgeboard/test/support/equipment-fixtures";
import { createStockedMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import { createStockedJob, pullMaterial } from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { sql } from "kysely";
import { beforeAll, describe, expect, test } from "vitest";

const server = setUpTestServer();
let admin, job, equipment;

// Gives each list three items, of which two match the search "احمد".
beforeAll(async () => {
  const company = await createTestCompany(server);
  const target = await createStockedJob(company);
  ({ admin, job } = target);
  equipment = await createEquipment(admin);
  for (const name of ["أحمد سالم", "Luis Ortega", "علي أحمد"]) {
    const material = await createStockedMaterial(admin, target.warehouse, "5", { name });
    await pullMaterial(admin, { ...target, material }, "1");
    const photo = await uploadPhoto(admin, job);
    await admin.call(documentRoutes.updateDocument, {
      params: { id: job.id, documentId: photo.id },
      body: { caption: name },
    });
    await requestCheckout(await company.addMember("worker", { displayName: name }), equipment);
  }
});

describe.each([
  movementRoutes.listMovements,
  movementRoutes.getJobMaterials,
  jobRoutes.listJobActivity,
  documentRoutes.listDocuments,
  equipmentRoutes.listUsages,
  notificationRoutes.listNotifications,
])("GET $path", (route) => {
  function getPage(queryString) {
    const params = { id: route === equipmentRoutes.listUsages ? equipment.id : job.id };
    return admin.call({ ...route, path: `${route.path}?${queryString}` }, { params });
  }

  test("pages through the items that match q", async () => {
    const { items } = await getPage("q=احمد");

    expect(items).toHaveLength(2);
    expect(await getPage("q=احمد&limit=1")).toMatchObject({ items: [{}], page: 1, hasMore: true });
    expect(await getPage("q=احمد&limit=1&page=2")).toMatchObject({ items: [{}], hasMore: false });
    expect(await getPage("q=احمد&limit=1&page=3")).toMatchObject({ items: [], hasMore: false });
  });

  test("treats empty parameters as left out", async () => {
    expect(await getPage("page=&limit=&q=")).toMatchObject({ page: 1, limit: 20, hasMore: false });
  });
});

test("a search reaches the oldest entry of a long history", async () => {
  const { admin, job } = await createStockedJob(await createTestCompany(server));
  await sql`
    insert into job_activity (company_id, job_id, actor_id, kind, payload)
    select ${job.companyId}, ${job.id}, ${admin.id}, 'note_added',
      jsonb_build_object('text', format('Note (%s)', note_number))
    from generate_series(1, 4500) note_number
  `.execute(server.database);

  const { items } = await admin.call(jobRoutes.listJobActivity, {
    params: { id: job.id },
    query: { q: "(1)" },
  });

  expect(items).toMatchObject([{ payload: { text: "Note (1)" } }]);
});
