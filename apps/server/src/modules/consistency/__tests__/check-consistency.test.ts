import { randomUUID } from "node:crypto";

import {
  createPdf,
  deleteDocument,
  uploadDocument,
  uploadPhoto,
} from "@ridgeboard/test/support/document-fixtures";
import { assignEquipment, createEquipment } from "@ridgeboard/test/support/equipment-fixtures";
import { updateMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import {
  createStockedJob,
  pullMaterial,
  returnMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { sql } from "kysely";
import { beforeEach, describe, expect, test } from "vitest";

import { buildFileKey } from "../../documents/document-files";
import { checkConsistency } from "../check-consistency";

const server = setUpTestServer();
let company;
let setup;

beforeEach(async () => {
  company = await createTestCompany(server);
  setup = await createStockedJob(company, "100");
});

async function listFindings(fileStore = server.services.fileStore) {
  const findings = await checkConsistency({ database: server.database, fileStore });
  return findings.filter((finding) => finding.companyId === company.id);
}

async function listFindingKinds() {
  return [...new Set((await listFindings()).map((finding) => finding.kind))];
}

/** Runs `statement`, which ends in a WHERE clause, on the company's rows with `table`'s triggers off. */
function corruptRows(table, statement) {
  return sql
    .raw(
      `alter table ${table} disable trigger user;
       ${statement} and company_id = '${company.id}';
       alter table ${table} enable trigger user`,
    )
    .execute(server.database);
}

describe("derived values", () => {
  beforeEach(async () => {
    const { admin, worker, material } = setup;
    await pullMaterial(worker, setup, "40");
    await updateMaterial(admin, material, { unitPrice: "13.33" });
    await pullMaterial(worker, setup, "0.125");
    await returnMaterial(worker, setup, "10.125");
    await assignEquipment(admin, worker, await createEquipment(admin));
  });

  test("intact data has no findings", async () => {
    expect(await listFindings()).toEqual([]);
  });

  test.each([
    ["stock_levels", "quantity = 71", ["stock"]],
    ["ledger_entries", "balance_after = balance_after + 1", ["balance"]],
    [
      "ledger_entries",
      "unit_price = 1",
      ["material_usage", "movement_cost", "job_line", "job_cost"],
    ],
    ["ledger_entries", "job_cost_change = job_cost_change + 0.01", ["movement_cost"]],
    ["stock_levels", "used_quantity = 1", ["material_usage"]],
    ["stock_levels", "used_cost = 1", ["material_usage"]],
    ["material_totals", "quantity = 71", ["material_total"]],
    ["job_lines", "net_quantity = 30.001", ["job_line"]],
    ["job_lines", "exact_cost = 1", ["job_line"]],
    ["jobs", "exact_cost = exact_cost + 0.001", ["job_cost"]],
    ["jobs", "status = 'completed'", ["job_totals"]],
    ["job_totals", "cost = cost + 0.01", ["job_totals"]],
    ["job_totals", "job_count = job_count + 1", ["job_totals"]],
    ["equipment", "holder_id = null, status = 'available'", ["holder"]],
    ["equipment_usages", "requester_id = decided_by", ["holder"]],
    ["equipment_usages", "state = 'requested'", ["holder"]],
  ])("%s with %s is reported as %j", async (table, assignment, expectedKinds) => {
    await corruptRows(table, `update ${table} set ${assignment} where true`);
    expect(await listFindingKinds()).toEqual(expectedKinds);
  });

  test.each([
    ["ledger_entries", "type = 'opening'", ["stock", "balance", "material_total"]],
    [
      "ledger_entries",
      "true",
      ["stock", "material_total", "material_usage", "job_line", "job_cost"],
    ],
    ["material_totals", "true", ["material_total"]],
    ["job_lines", "true", ["job_line"]],
    ["job_totals", "true", ["job_totals"]],
  ])("deleted %s where %s are reported as %j", async (table, condition, expectedKinds) => {
    await corruptRows(table, `delete from ${table} where ${condition}`);
    expect(await listFindingKinds()).toEqual(expectedKinds);
  });

  test("a finding names the record and both values", async () => {
    await corruptRows("stock_levels", "update stock_levels set quantity = 71 where true");
    const [{ description }] = await listFindings();
    expect(description).toBe(
      `material ${setup.material.id} in warehouse ${setup.warehouse.id} has quantity 71.000, but the ledger sums to 70.000`,
    );
  });
});

describe("files", () => {
  test("a stored photo and PDF have no findings", async () => {
    await uploadPhoto(setup.worker, setup.job);
    await uploadDocument(setup.worker, setup.job, createPdf());
    expect(await listFindings()).toEqual([]);
  });

  test.each(["original", "thumbnail"])("a photo's missing %s is reported", async (variant) => {
    const { id } = await uploadPhoto(setup.worker, setup.job);
    const fileKey = buildFileKey({ companyId: company.id, id }, variant);
    await server.services.fileStore.deleteFile(fileKey);
    expect(await listFindings()).toMatchObject([
      { kind: "file", description: `document ${id} has no file ${fileKey}` },
    ]);
  });

  test("documents past the first batch are checked", async () => {
    const documents = Array.from({ length: 120 }, () => ({
      id: randomUUID(),
      companyId: company.id,
      jobId: setup.job.id,
      name: "plan.pdf",
      mime: "application/pdf",
      sizeBytes: 1,
      uploadedBy: setup.worker.id,
    }));
    await server.database.insertInto("documents").values(documents).execute();
    expect(await listFindings()).toHaveLength(120);
  });

  test("a document that is removed during the check is not reported", async () => {
    const document = await uploadDocument(setup.worker, setup.job, createPdf());
    async function hasFile(fileKey) {
      if (!fileKey.includes(document.id)) return true;
      await deleteDocument(setup.worker, document);
      return false;
    }
    expect(await listFindings({ hasFile })).toEqual([]);
  });
});
