import { auditRoutes } from "@ridgeboard/domain/people/audit-routes";
import { companyRoutes } from "@ridgeboard/domain/people/company-routes";
import { createRole, updateMember, updateRole } from "@ridgeboard/test/support/people-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer();
let admin;
let worker;

beforeEach(async () => {
  const company = await createTestCompany(server);
  admin = company.admin;
  worker = await company.addMember("worker");
});

async function listEntries(query = {}) {
  const { items } = await admin.call(auditRoutes.listAuditEntries, { query });
  return items;
}

test("lists entries newest first, with their actor", async () => {
  await updateMember(admin, worker.id, { active: false });
  await updateMember(admin, worker.id, { active: true });

  const expectedFields = {
    actorName: admin.displayName,
    payload: { memberName: worker.displayName },
  };
  expect(await listEntries()).toMatchObject([
    { kind: "member_reactivated", ...expectedFields },
    { kind: "member_deactivated", ...expectedFields },
  ]);
});

test("lists entries oldest first in ascending order", async () => {
  await updateMember(admin, worker.id, { active: false });
  await updateMember(admin, worker.id, { active: true });

  expect(await listEntries({ order: "asc" })).toMatchObject([
    { kind: "member_deactivated" },
    { kind: "member_reactivated" },
  ]);
});

test("a grid change records what was granted and revoked", async () => {
  await updateRole(admin, worker.roleId, {
    permissions: { jobs: { create: true }, equipment: { view: false } },
  });

  const [entry] = await listEntries();

  expect(entry.payload).toEqual({
    role: { name: "Worker", kind: "worker" },
    granted: [{ module: "jobs", action: "create" }],
    revoked: [{ module: "equipment", action: "view" }],
  });
});

test("only the settings that changed are recorded", async () => {
  await admin.call(companyRoutes.updateCompany, { body: { currency: "EUR", timeZone: "UTC" } });

  expect(await listEntries()).toMatchObject([
    { kind: "company_currency_changed", payload: { previousValue: "USD", value: "EUR" } },
  ]);
});

test("filters by category", async () => {
  await createRole(admin);
  await updateMember(admin, worker.id, { active: false });

  expect(await listEntries({ category: "roles" })).toMatchObject([{ kind: "role_created" }]);
});
