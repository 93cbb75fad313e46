import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { uploadPhoto } from "@ridgeboard/test/support/document-fixtures";
import { createMaterial, createStockedMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import { createStaffedJob } from "@ridgeboard/test/support/job-fixtures";
import { buildLine, loadMaterials, replacePlan } from "@ridgeboard/test/support/movement-fixtures";
import {
  createChecklist,
  createFix,
  listPunchItems,
  rejectJob,
} from "@ridgeboard/test/support/qc-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import { beforeAll, expect, test } from "vitest";

import { readReportPages, readReportText } from "./download-report";

const server = setUpTestServer();
let setup;
let officeText;
let customerText;

beforeAll(async () => {
  const company = await createTestCompany(server);
  const yard = await createWarehouse(company.admin, { name: "North yard" });
  const truck = await createWarehouse(company.admin, { name: "Truck 2" });
  setup = await createStaffedJob(company, { status: "qc", warehouseIds: [yard.id, truck.id] });
  await addMaterials(setup, [yard, truck]);
  await addRejectionAndFix(setup);
  const { admin, job } = setup;
  await admin.call(documentRoutes.addNote, {
    params: { id: job.id },
    body: { text: "Owner pays late" },
  });
  await uploadPhoto(admin, job, { tag: "after", caption: "New ridge" });

  officeText = await readReportText(admin, job, { copy: "office" });
  customerText = await readReportText(admin, job, { copy: "customer" });
});

test.each([
  ["a currency sign", "$"],
  ["the total", "500.00"],
  ["a line's cost", "250.00"],
  ["a warehouse", "North yard"],
  ["a planned material that was not used", "Ridge vent"],
  ["the team's note", "Owner pays late"],
  ["the review's notes", "See the punch list"],
  ["a checklist note", "Gap at the chimney"],
  ["a fix's note", "Resealed twice"],
  ["a QC photo's caption", "Careless seam"],
])("%s is in the office copy only", (_description, text) => {
  expect(officeText).toContain(text);
  expect(customerText).not.toContain(text);
});

test("the customer copy adds up a material from several warehouses", () => {
  expect(customerText).toContain("TPO membrane 004410 40 m²");
});

test("the customer copy keeps checklist outcomes and their fixes", () => {
  expect(customerText).toContain(`Fail Flashing is sealed Fixed ${setup.worker.displayName}`);
});

test.each([
  ["office", 3],
  ["customer", 1],
])(
  "the %s copy embeds %i of the gallery photo and the two QC photos",
  async (copy, expectedCount) => {
    const pages = await readReportPages(setup.admin, setup.job, { copy });
    expect(pages.flatMap(({ images }) => images)).toHaveLength(expectedCount);
  },
);

test("the Arabic customer copy has no price", async () => {
  const text = await readReportText(setup.admin, setup.job, { copy: "customer", locale: "ar" });
  expect(text).toContain("TPO membrane");
  expect(text).not.toMatch(/\$|٫/);
});

async function addMaterials({ admin, job }, warehouses) {
  const stock = warehouses.map(({ id }) => ({ warehouseId: id, quantity: "100" }));
  const membrane = await createMaterial(admin, { sku: "004410", stock });
  const vent = await createStockedMaterial(admin, warehouses[0], "5", { name: "Ridge vent" });
  await replacePlan(admin, job, [buildLine(vent, warehouses[0], "5")]);
  await loadMaterials(
    admin,
    job,
    warehouses.map((warehouse) => buildLine(membrane, warehouse, "20")),
  );
}

async function addRejectionAndFix({ admin, worker, inspector, job }) {
  const [item] = await createChecklist(admin);
  const defectPhoto = await uploadPhoto(inspector, job, { caption: "Careless seam" });
  await rejectJob(inspector, job, [
    { itemId: item.id, outcome: "fail", note: "Gap at the chimney", photoIds: [defectPhoto.id] },
  ]);
  const [punchItem] = await listPunchItems(worker, job);
  const fixPhoto = await uploadPhoto(worker, job);
  await createFix(worker, job, punchItem, { note: "Resealed twice", photoIds: [fixPhoto.id] });
}
