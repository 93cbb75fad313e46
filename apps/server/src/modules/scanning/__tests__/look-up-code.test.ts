import { buildLabelCode } from "@ridgeboard/domain/scanning/label-code";
import { createEquipment } from "@ridgeboard/test/support/equipment-fixtures";
import {
  createMaterial,
  deleteMaterial,
  updateMaterial,
} from "@ridgeboard/test/support/inventory-fixtures";
import {
  linkBarcode,
  lookUpIds,
  UPC_A,
  UPC_A_AS_EAN_13,
} from "@ridgeboard/test/support/scanning-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer();
let company, admin;

beforeEach(async () => {
  company = await createTestCompany(server);
  ({ admin } = company);
});

function buildLabel(type, { id }) {
  return buildLabelCode("https://previous-server.test", { type, id });
}

test("a label finds its material after a rename, a SKU change and a server move", async () => {
  const material = await createMaterial(admin);
  await updateMaterial(admin, material, { name: "EPDM membrane", sku: "EPDM-1" });

  expect(await lookUpIds(admin, buildLabel("material", material))).toEqual([material.id]);
});

test("a label finds its equipment", async () => {
  const equipment = await createEquipment(admin);

  expect(await lookUpIds(admin, buildLabel("equipment", equipment))).toEqual([equipment.id]);
});

test.each([
  ["TPO-60", " tpo-60\r\n"],
  ["004410", "004410"],
  ["004410", "٠٠٤٤١٠"],
  ["عزل ٥", "عزل ٥"],
  ['A+B&C 3/4" 5%', 'a+b&c 3/4" 5%'],
  [UPC_A, UPC_A_AS_EAN_13],
  [UPC_A_AS_EAN_13, UPC_A],
])("the SKU %s is found by %j", async (sku, code) => {
  const material = await createMaterial(admin, { sku });

  expect(await lookUpIds(admin, code)).toEqual([material.id]);
});

test.each(["4410", "0004410", "0044", "0044%"])(
  "the SKU 004410 is not found by %s",
  async (code) => {
    await createMaterial(admin, { sku: "004410" });

    expect(await lookUpIds(admin, code)).toEqual([]);
  },
);

test("a code that is both a SKU and a serial returns both records", async () => {
  const material = await createMaterial(admin, { sku: "AB-100" });
  const equipment = await createEquipment(admin, { serial: "ab-100" });

  expect(await lookUpIds(admin, "Ab-100")).toEqual([material.id, equipment.id]);
});

test.each(["inventory", "equipment"])(
  "%s.view finds only that module's records",
  async (module) => {
    const records = {
      inventory: await createMaterial(admin, { sku: "AB-100" }),
      equipment: await createEquipment(admin, { serial: "AB-100" }),
    };
    const member = await company.addMember([`${module}.view`]);

    expect(await lookUpIds(member, "AB-100")).toEqual([records[module].id]);
  },
);

test("a role that views neither module is refused", async () => {
  const inspector = await company.addMember("qc");

  await expect(lookUpIds(inspector, "AB-100")).rejects.toMatchObject({ status: 403 });
});

test("no code finds another company's records", async () => {
  const material = await createMaterial(admin);
  const equipment = await createEquipment(admin);
  await linkBarcode(admin, material);
  const labels = [buildLabel("material", material), buildLabel("equipment", equipment)];
  const otherCompany = await createTestCompany(server);

  for (const code of [...labels, material.sku, equipment.serial, UPC_A]) {
    expect(await lookUpIds(otherCompany.admin, code)).toEqual([]);
  }
});

test("no code finds an archived material", async () => {
  const material = await createMaterial(admin);
  await linkBarcode(admin, material);
  await deleteMaterial(admin, material);

  for (const code of [buildLabel("material", material), material.sku, UPC_A]) {
    expect(await lookUpIds(admin, code)).toEqual([]);
  }
});

test.each([
  ["is blank", " "],
  ["contains NUL", "A\0B"],
  ["is too long", "7".repeat(301)],
])("a code that %s is a field error", async (_, code) => {
  await expect(lookUpIds(admin, code)).rejects.toMatchObject({ status: 400, fields: { code: {} } });
});
