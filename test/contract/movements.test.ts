import { expect, test } from "vitest";

import { createStockedMaterial, getStock, updateMaterial } from "../support/inventory-fixtures";
import { advanceJob, getJob, startJob } from "../support/job-fixtures";
import {
  buildLine,
  createStockedJob,
  getJobMaterials,
  listMovements,
  loadMaterials,
  pullMaterial,
  replacePlan,
  returnLeftovers,
  returnMaterial,
} from "../support/movement-fixtures";
import { createWarehouse } from "../support/warehouse-fixtures";
import { describeContract, expectFieldError, expectRefusal } from "./describe-contract";

describeContract("movements", () => {
  test("a pull reduces stock and sets the cost", async ({ company, admin }) => {
    const setup = await createStockedJob(company, "100");
    await pullMaterial(setup.worker, setup, "40");
    expect(await getStock(admin, setup.material)).toBe("60");
    expect(await getJob(admin, setup.job)).toMatchObject({ cost: "500.00", version: 1 });
  });

  test("a return reverses pulls newest first, each at its own price", async ({
    company,
    admin,
  }) => {
    const setup = await createStockedJob(company, "100", { unitPrice: "10.00" });
    const { worker, job, material } = setup;
    await pullMaterial(worker, setup, "10");
    await updateMaterial(admin, material, { unitPrice: "20.00" });
    await pullMaterial(worker, setup, "10");
    await returnMaterial(worker, setup, "15");
    expect((await listMovements(worker, job)).slice(0, 2)).toMatchObject([
      { type: "return", quantity: "5", unitPrice: "10.00", performedBy: worker.id },
      { type: "return", quantity: "10", unitPrice: "20.00", performedBy: worker.id },
    ]);
    expect(await getJob(admin, job)).toMatchObject({ cost: "50.00" });
  });

  test("a pull past the stock is a 422", async ({ company }) => {
    const setup = await createStockedJob(company, "10");
    await expectFieldError(
      pullMaterial(setup.worker, setup, "11"),
      422,
      "quantity",
      "insufficient_stock",
    );
  });

  test("a return past the net quantity is a 422", async ({ company }) => {
    const setup = await createStockedJob(company);
    await pullMaterial(setup.worker, setup, "1");
    await expectRefusal(returnMaterial(setup.worker, setup, "1.001"), 422, "return_exceeds_net");
  });

  test("a pull from a warehouse outside the job is a 422", async ({ company, admin }) => {
    const { worker, job } = await createStockedJob(company);
    const warehouse = await createWarehouse(admin);
    const material = await createStockedMaterial(admin, warehouse, "5");
    await expectRefusal(
      pullMaterial(worker, { job, material, warehouse }, "1"),
      422,
      "warehouse_not_on_job",
    );
  });

  test("an inspector's pull is a 403", async ({ company }) => {
    const setup = await createStockedJob(company);
    await expectRefusal(pullMaterial(await company.addMember("qc"), setup, "1"), 403, "forbidden");
  });

  test("a pull on a completed job is a 409", async ({ company }) => {
    const setup = await createStockedJob(company);
    const inspector = await company.addMember("qc");
    await advanceJob(setup.job, "completed", { teamMember: setup.worker, inspector });
    await expectRefusal(pullMaterial(setup.worker, setup, "1"), 409, "job_materials_locked");
  });

  test("a load with one short line pulls nothing", async ({ company, admin }) => {
    const { worker, job, material, warehouse } = await createStockedJob(company, "100");
    const scarceMaterial = await createStockedMaterial(admin, warehouse, "1");
    const lines = [buildLine(material, warehouse, "40"), buildLine(scarceMaterial, warehouse, "2")];
    await expectFieldError(
      loadMaterials(worker, job, lines),
      422,
      "lines.1.quantity",
      "insufficient_stock",
    );
    expect(await getStock(admin, material)).toBe("100");
  });

  test("a line shows its planned and net quantities", async ({ company, admin }) => {
    const { worker, job, material, warehouse } = await createStockedJob(company);
    await replacePlan(admin, job, [buildLine(material, warehouse, "50")]);
    await loadMaterials(worker, job, [buildLine(material, warehouse, "40")]);
    expect((await getJobMaterials(worker, job)).items).toMatchObject([
      { materialId: material.id, plannedQuantity: "50", netQuantity: "40" },
    ]);
  });

  test("returning leftovers also sends the job to QC", async ({ company }) => {
    const setup = await createStockedJob(company);
    const { worker, material, warehouse } = setup;
    const job = await startJob(worker, setup.job);
    await pullMaterial(worker, setup, "40");
    await returnLeftovers(worker, job, [buildLine(material, warehouse, "8")]);
    expect(await getJob(worker, job)).toMatchObject({ status: "qc", cost: "400.00" });
  });
});
