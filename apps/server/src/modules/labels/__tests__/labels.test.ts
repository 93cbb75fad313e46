import { labelRoutes, MAX_LABEL_COUNT } from "@ridgeboard/domain/labels/label-routes";
import { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";
import { createEquipment } from "@ridgeboard/test/support/equipment-fixtures";
import { createMaterial, deleteMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import { getLabelBox } from "@ridgeboard/test/support/label-boxes";
import { readPdfPages, readPdfText, scanQrCode } from "@ridgeboard/test/support/read-pdf";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeAll, expect, test } from "vitest";

const server = setUpTestServer();
let company;
let material;

beforeAll(async () => {
  company = await createTestCompany(server);
  material = await createMaterial(company.admin, { name: "Coil nails", sku: "004410" });
});

function fetchLabels(
  fields,
  { member = company.admin, route = labelRoutes.printMaterialLabels } = {},
) {
  return member.fetch(route, { body: { ids: [material.id], paperSize: "a4", ...fields } });
}

async function downloadLabels(fields, options) {
  const response = await fetchLabels(fields, options);
  return Buffer.from(await response.arrayBuffer());
}

function lookUpCode(code) {
  return company.admin.call(scanningRoutes.lookUpCode, { query: { code } });
}

test.each(["a4", "letter"])("a QR code on %s paper resolves to its material", async (paperSize) => {
  const code = await scanQrCode(await downloadLabels({ paperSize }), getLabelBox(paperSize, 1));
  expect(await lookUpCode(code)).toMatchObject({ materials: [{ id: material.id }], equipment: [] });
});

test("an equipment label's QR code resolves to its equipment", async () => {
  const { id } = await createEquipment(company.admin);
  const content = await downloadLabels({ ids: [id] }, { route: labelRoutes.printEquipmentLabels });
  const code = await scanQrCode(content, getLabelBox("a4", 1));
  expect(await lookUpCode(code)).toMatchObject({ materials: [], equipment: [{ id }] });
});

test("labels show the name and SKU in the order of ids", async () => {
  const primer = await createMaterial(company.admin, { name: "Primer", sku: "PR-5" });
  const content = await downloadLabels({ ids: [primer.id, material.id] });
  expect(await readPdfText(content)).toBe("Primer PR-5 Coil nails 004410");
});

test("a truncated name drops the word that leaves no room for the ellipsis", async () => {
  const { id } = await createMaterial(company.admin, {
    name: "Architectural shingle, weathered wood, high wind rated",
    sku: "SH-1",
  });
  const content = await downloadLabels({ ids: [id], paperSize: "letter" });
  expect(await readPdfText(content)).toBe("Architectural shingle, weathered wood, high… SH-1");
});

test("a SKU wider than the label wraps without losing characters", async () => {
  const sku = "W".repeat(40);
  const { id } = await createMaterial(company.admin, { name: "Primer", sku });
  const text = await readPdfText(await downloadLabels({ ids: [id], paperSize: "letter" }));
  expect(text.replaceAll(" ", "")).toBe(`Primer${sku}`);
});

test("positions before startPosition stay empty", async () => {
  const content = await downloadLabels({ startPosition: 5 });
  expect(await scanQrCode(content, getLabelBox("a4", 4))).toBeNull();
  expect(await scanQrCode(content, getLabelBox("a4", 5))).toContain(material.id);
});

test.each([
  ["a4", 21],
  ["letter", 30],
])(
  "on %s paper, the label after position %i starts the next sheet",
  async (paperSize, startPosition) => {
    const content = await downloadLabels({
      ids: [material.id, material.id],
      paperSize,
      startPosition,
    });
    expect(await readPdfPages(content)).toHaveLength(2);
    expect(await scanQrCode(content, getLabelBox(paperSize, startPosition))).toContain(material.id);
    expect(await scanQrCode(content, getLabelBox(paperSize, 1), 2)).toContain(material.id);
  },
);

test("a startPosition past the sheet is a field error", async () => {
  const response = await fetchLabels({ startPosition: 22 });
  expect((await response.json()).fields).toEqual({
    startPosition: { code: "too_large", values: { max: 21 } },
  });
});

test("more than MAX_LABEL_COUNT ids is a field error", async () => {
  const response = await fetchLabels({ ids: Array(MAX_LABEL_COUNT + 1).fill(material.id) });
  expect((await response.json()).fields.ids.code).toBe("too_many_items");
});

test("another company's material gets 404", async () => {
  const otherCompany = await createTestCompany(server);
  expect((await fetchLabels({}, { member: otherCompany.admin })).status).toBe(404);
});

test("a deleted material gets 404", async () => {
  const deletedMaterial = await createMaterial(company.admin);
  await deleteMaterial(company.admin, deletedMaterial);
  expect((await fetchLabels({ ids: [deletedMaterial.id] })).status).toBe(404);
});

test("a role without inventory.edit gets 403", async () => {
  expect((await fetchLabels({}, { member: await company.addMember("worker") })).status).toBe(403);
});
