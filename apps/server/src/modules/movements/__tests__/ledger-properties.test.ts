import { importFile } from "@ridgeboard/test/support/import-fixtures";
import {
  countStock,
  createMaterial,
  getStock,
  receiveStock,
  transferStock,
  updateMaterial,
} from "@ridgeboard/test/support/inventory-fixtures";
import { createJob, getJob } from "@ridgeboard/test/support/job-fixtures";
import {
  buildLine,
  getJobMaterials,
  loadMaterials,
  pullMaterial,
  returnMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { createWarehouse } from "@ridgeboard/test/support/warehouse-fixtures";
import fc from "fast-check";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { findLedgerMismatches } from "../../consistency/find-ledger-mismatches";
import { createStockModel, formatCents, formatEighths } from "./stock-model";

const INDEXES = [0, 1];
const OPENING_EIGHTHS = 100;
const OPENING_CENTS = 1251;

const server = setUpTestServer();
let admin, warehouses, materials, jobs, model;

/** Each operation applies one step to the server and to the model. */
const OPERATIONS = {
  async pull(step, target) {
    const request = pullMaterial(admin, target, target.quantity);
    if (!model.hasStock(step)) return expectRefusal(request, "insufficient_stock");
    model.pullLine(step);
    await request;
  },
  async return(step, target) {
    const request = returnMaterial(admin, target, target.quantity);
    if (model.getNetEighths(step) < step.eighths)
      return expectRefusal(request, "return_exceeds_net");
    model.returnLine(step);
    await request;
  },
  async load(step, { job, warehouse, quantity }) {
    const modelLines = INDEXES.map((materialIndex) => ({ ...step, materialIndex }));
    const lines = materials.map((material) => buildLine(material, warehouse, quantity));
    const request = loadMaterials(admin, job, lines);
    if (!modelLines.every(model.hasStock)) return expectRefusal(request, "insufficient_stock");
    modelLines.forEach(model.pullLine);
    await request;
  },
  async changePrice({ materialIndex, cents }, { material }) {
    model.prices[materialIndex] = cents;
    await updateMaterial(admin, material, { unitPrice: formatCents(cents) });
  },
  async edit(step, { material, warehouse, quantity, expectedQuantity }) {
    model.stock[step.materialIndex][step.warehouseIndex] = step.eighths;
    const stock = [{ warehouseId: warehouse.id, quantity, expectedQuantity }];
    await updateMaterial(admin, material, { stock });
  },
  async count(step, { material, warehouse, quantity, expectedQuantity }) {
    model.stock[step.materialIndex][step.warehouseIndex] = step.eighths;
    await countStock(admin, warehouse, [{ materialId: material.id, quantity, expectedQuantity }]);
  },
  async importCount(step, { material, warehouse, quantity }) {
    model.stock[step.materialIndex][step.warehouseIndex] = step.eighths;
    model.prices[step.materialIndex] = step.cents;
    const csv = `SKU,Price,Quantity\n${material.sku},${formatCents(step.cents)},${quantity}`;
    const query = { warehouseId: warehouse.id, countExisting: true };
    const { stockFingerprint } = await importFile(admin, "materials", csv, {
      ...query,
      preview: true,
    });
    await importFile(admin, "materials", csv, { ...query, stockFingerprint });
  },
  async receive(step, { material, warehouse, quantity }) {
    model.stock[step.materialIndex][step.warehouseIndex] += step.eighths;
    model.prices[step.materialIndex] = step.cents;
    const unitPrice = formatCents(step.cents);
    await receiveStock(admin, warehouse, [{ materialId: material.id, quantity, unitPrice }]);
  },
  async transfer(step, { material, warehouse, quantity }) {
    const destinationIndex = 1 - step.warehouseIndex;
    const lines = [{ materialId: material.id, quantity }];
    const request = transferStock(admin, warehouse, warehouses[destinationIndex], lines);
    if (!model.hasStock(step)) return expectRefusal(request, "insufficient_stock");
    model.stock[step.materialIndex][step.warehouseIndex] -= step.eighths;
    model.stock[step.materialIndex][destinationIndex] += step.eighths;
    await request;
  },
};

const indexArbitrary = fc.constantFrom(...INDEXES);
const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS), "pull", "return"),
    jobIndex: indexArbitrary,
    materialIndex: indexArbitrary,
    warehouseIndex: indexArbitrary,
    eighths: fc.integer({ min: 1, max: 40 }),
    cents: fc.integer({ min: 0, max: 99_999 }),
  }),
  { minLength: 50, maxLength: 70 },
);

test("random operations keep stock and cost equal to the ledger and to the model", async () => {
  await assertAfterRandomSteps(async () => {
    for (const [materialIndex, material] of materials.entries()) {
      for (const [warehouseIndex, warehouse] of warehouses.entries()) {
        const expectedStock = formatEighths(model.stock[materialIndex][warehouseIndex]);
        expect(await getStock(admin, material, warehouse)).toBe(expectedStock);
        expect(await sumLedger(material, warehouse)).toBe(expectedStock);
      }
    }
    for (const [jobIndex, job] of jobs.entries()) {
      expect((await getJob(admin, job)).cost).toBe(model.getCost(jobIndex));
      expect((await getJobMaterials(admin, job)).cost).toBe(model.getCost(jobIndex));
    }
    expect(await findLedgerMismatches(server.database)).toEqual([]);
  });
}, 120_000);

test("after random operations a fully returned job costs 0.00", async () => {
  await assertAfterRandomSteps(async () => {
    for (const job of jobs) {
      const { items } = await getJobMaterials(admin, job);
      for (const line of items.filter(({ netQuantity }) => netQuantity !== "0")) {
        const target = {
          job,
          material: { id: line.materialId },
          warehouse: { id: line.warehouseId },
        };
        await returnMaterial(admin, target, line.netQuantity);
      }
      expect((await getJob(admin, job)).cost).toBe("0.00");
    }
  });
}, 120_000);

function assertAfterRandomSteps(checkResult) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await setUpCompany();
    for (const step of steps) await OPERATIONS[step.operation](step, resolveTarget(step));
    await checkResult();
  });
  return fc.assert(property, { numRuns: 8, endOnFailure: true });
}

async function setUpCompany() {
  ({ admin } = await createTestCompany(server));
  warehouses = await Promise.all(INDEXES.map(() => createWarehouse(admin)));
  const warehouseIds = warehouses.map((warehouse) => warehouse.id);
  const quantity = formatEighths(OPENING_EIGHTHS);
  const stock = warehouseIds.map((warehouseId) => ({ warehouseId, quantity }));
  const unitPrice = formatCents(OPENING_CENTS);
  materials = await Promise.all(INDEXES.map(() => createMaterial(admin, { stock, unitPrice })));
  jobs = await Promise.all(INDEXES.map(() => createJob(admin, { warehouseIds })));
  model = createStockModel(materials.length, warehouses.length, OPENING_EIGHTHS, OPENING_CENTS);
}

function resolveTarget({ jobIndex, materialIndex, warehouseIndex, eighths }) {
  return {
    job: jobs[jobIndex],
    material: materials[materialIndex],
    warehouse: warehouses[warehouseIndex],
    quantity: formatEighths(eighths),
    expectedQuantity: formatEighths(model.stock[materialIndex][warehouseIndex]),
  };
}

function expectRefusal(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

async function sumLedger(material, warehouse) {
  const { rows } = await sql`
    select trim_scale(sum(quantity_change)) as quantity from ledger_entries
    where material_id = ${material.id} and warehouse_id = ${warehouse.id}
  `.execute(server.database);
  return rows[0].quantity;
}
