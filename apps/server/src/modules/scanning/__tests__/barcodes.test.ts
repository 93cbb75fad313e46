import { buildLabelCode } from "@ridgeboard/domain/scanning/label-code";
import {
  MAX_BARCODES_PER_MATERIAL,
  scanningRoutes,
} from "@ridgeboard/domain/scanning/scanning-routes";
import { createMaterial, deleteMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import {
  linkBarcode,
  listLinkedCodes,
  lookUpIds,
  UPC_A,
  UPC_A_AS_EAN_13,
} from "@ridgeboard/test/support/scanning-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer();
let company, admin, material;

beforeEach(async () => {
  company = await createTestCompany(server);
  ({ admin } = company);
  material = await createMaterial(admin);
});

function unlinkBarcode(member, { id }) {
  return member.call(scanningRoutes.unlinkBarcode, { params: { id } });
}

test("a barcode that was linked as UPC-A is found as EAN-13", async () => {
  await linkBarcode(admin, material, UPC_A);

  expect(await lookUpIds(admin, UPC_A_AS_EAN_13)).toEqual([material.id]);
});

test("linking a barcode twice keeps one link", async () => {
  await linkBarcode(admin, material, UPC_A);
  await linkBarcode(admin, material, UPC_A_AS_EAN_13);

  expect(await listLinkedCodes(admin, material)).toEqual([UPC_A]);
});

test("concurrent links of one barcode to two materials accept only one", async () => {
  const materials = [material, await createMaterial(admin)];

  const results = await Promise.allSettled(materials.map((target) => linkBarcode(admin, target)));

  expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { status: 409, code: "duplicate_barcode" } },
  ]);
});

test("another material's SKU cannot be linked", async () => {
  const { sku } = await createMaterial(admin);

  await expect(linkBarcode(admin, material, sku)).rejects.toMatchObject({
    code: "duplicate_barcode",
  });
});

test("a label cannot be linked", async () => {
  const label = buildLabelCode(server.url, { type: "material", id: material.id });

  await expect(linkBarcode(admin, material, label)).rejects.toMatchObject({
    code: "barcode_is_label",
  });
});

test("an archived material's barcode can be linked again", async () => {
  await linkBarcode(admin, material);
  await deleteMaterial(admin, material);
  const replacement = await createMaterial(admin);

  await linkBarcode(admin, replacement);

  expect(await lookUpIds(admin, UPC_A)).toEqual([replacement.id]);
});

test("two companies link the same barcode independently", async () => {
  const { admin: otherAdmin } = await createTestCompany(server);
  await linkBarcode(otherAdmin, await createMaterial(otherAdmin));

  await linkBarcode(admin, material);

  expect(await lookUpIds(admin, UPC_A)).toEqual([material.id]);
});

test("a barcode past the limit is refused", async () => {
  for (let index = 0; index < MAX_BARCODES_PER_MATERIAL; index++) {
    await linkBarcode(admin, material, `LOT-${index}`);
  }

  await expect(linkBarcode(admin, material)).rejects.toMatchObject({ code: "too_many_barcodes" });
});

test("an unlinked barcode finds nothing", async () => {
  await unlinkBarcode(admin, await linkBarcode(admin, material));

  expect(await lookUpIds(admin, UPC_A)).toEqual([]);
});

test("changing barcodes needs inventory.edit", async () => {
  const barcode = await linkBarcode(admin, material);
  const worker = await company.addMember("worker");

  await expect(linkBarcode(worker, material, "LOT-1")).rejects.toMatchObject({ status: 403 });
  await expect(unlinkBarcode(worker, barcode)).rejects.toMatchObject({ status: 403 });
});

test("another company's material and barcode are not found", async () => {
  const barcode = await linkBarcode(admin, material);
  const { admin: otherAdmin } = await createTestCompany(server);

  await expect(listLinkedCodes(otherAdmin, material)).rejects.toMatchObject({ status: 404 });
  await expect(linkBarcode(otherAdmin, material)).rejects.toMatchObject({ status: 404 });
  await expect(unlinkBarcode(otherAdmin, barcode)).rejects.toMatchObject({ status: 404 });
});
