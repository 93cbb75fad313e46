import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { companyRoutes } from "@ridgeboard/domain/people/company-routes";
import { buildRegistration } from "@ridgeboard/test/support/account-fixtures";
import {
  createEquipment,
  createSignature,
  requestCheckout,
} from "@ridgeboard/test/support/equipment-fixtures";
import { createMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeAll, describe, expect, test } from "vitest";

const server = setUpTestServer();
let admin;

beforeAll(async () => {
  ({ admin } = await createTestCompany(server));
});

test.each([
  ["registration", signInRoutes.register, buildRegistration()],
  ["a new company", companyRoutes.createCompany, { name: "Apex", timeZone: "UTC" }],
  ["company settings", companyRoutes.updateCompany, {}],
])("an unknown currency is refused in %s", async (_name, route, fields) => {
  await expect(admin.call(route, { body: { ...fields, currency: "ZZZ" } })).rejects.toMatchObject({
    status: 400,
    fields: { currency: { code: "invalid_currency" } },
  });
});

test("an oversized array is refused without an error for each item", async () => {
  const body = { lines: Array(300_000).fill({}) };

  const error = await admin.call(stockRoutes.receiveStock, { body }).catch((error) => error);

  expect(error.code).toBe("request_too_large");
});

test("a bare ?preview is refused, not taken for a real import", async () => {
  const route = { method: "POST", path: "/imports/materials?preview" };

  await expect(admin.call(route)).rejects.toMatchObject({
    fields: { preview: { code: "invalid_value" } },
  });
});

test("a signature may be a data URL", async () => {
  const signature = `data:image/png;base64,${await createSignature()}`;

  const usage = await requestCheckout(admin, await createEquipment(admin), { signature });

  expect(usage.state).toBe("requested");
});

describe("text pasted with invisible direction marks", () => {
  test("does not make a second material with the same SKU", async () => {
    await createMaterial(admin, { sku: "004410" });

    await expect(createMaterial(admin, { sku: "\u200f 004410\u200e" })).rejects.toMatchObject({
      code: "duplicate_sku",
    });
  });

  test("does not make a second tool with the same serial", async () => {
    await createEquipment(admin, { serial: "HW-7" });

    await expect(createEquipment(admin, { serial: "\u2068HW-7\u2069" })).rejects.toMatchObject({
      code: "duplicate_serial",
    });
  });

  test("does not fill a required field", async () => {
    await expect(createMaterial(admin, { name: "\u200f \u200b" })).rejects.toMatchObject({
      fields: { name: { code: "required" } },
    });
  });

  test("is accepted as an email address", async () => {
    const body = { email: `\u202a${admin.email}\u202c`, password: admin.password };

    expect(await admin.call(signInRoutes.signIn, { body })).toHaveProperty("challengeId");
  });
});
