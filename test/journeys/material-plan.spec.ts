import { createStockedMaterial, getStock } from "../support/inventory-fixtures";
import { createJob, getJob, startJob } from "../support/job-fixtures";
import {
  buildLine,
  createStockedJob,
  getJobMaterials,
  replacePlan,
} from "../support/movement-fixtures";
import { getButton } from "./support/controls";
import { countTaps } from "./support/count-taps";
import { expect, test } from "./support/fixtures";
import { expectJobCost, getLine } from "./support/job-materials";

const SHINGLES = { name: "Shingles", unit: "bundle", unitPrice: "40.00" };
const NAILS = { name: "Coil nails", unit: "box", unitPrice: "30.00" };

test("a job is planned, loaded despite a shortage, and sent to QC with leftovers", async ({
  page,
  company,
  signIn,
}) => {
  const { admin, worker, job, warehouse, material } = await createStockedJob(
    company,
    "100",
    SHINGLES,
  );
  await createStockedMaterial(admin, warehouse, "2", NAILS);
  await startJob(worker, job);

  await test.step("the admin plans", async () => {
    await signIn(admin, `/jobs/${job.id}`);
    await getButton(page, "Material plan").click();
    await getButton(page, "Add material").click();
    await getLine(page.getByRole("dialog"), SHINGLES.name).getByRole("button").click();
    await getLine(page.getByRole("dialog"), NAILS.name).getByRole("button").click();
    await getButton(page, "Done").click();
    await getLine(page, SHINGLES.name).getByRole("textbox").fill("60");
    await getLine(page, NAILS.name).getByRole("textbox").fill("3");
    await getButton(page, "Save plan").click();
    await expect(page.getByText("$0.00 used of $2,490.00 planned")).toBeVisible();
    await expect(getLine(page, NAILS.name)).toContainText("Stock short by 1 box");
  });

  await test.step("the worker loads what there is", async () => {
    await signIn(worker, `/jobs/${job.id}`);
    await getButton(page, "Load the truck").click();
    await expect(page.getByText("Coil nails: 2 of 3 boxes available")).toBeVisible();
    await getButton(page, "Take what there is").click();
    await getButton(page, "Load 2 items").click();
    await expectJobCost(page, "$2,460.00");
  });

  await test.step("the worker returns the leftovers", async () => {
    await getButton(page, "Send to QC").click();
    await getLine(page.getByRole("dialog"), SHINGLES.name).getByRole("textbox").fill("7");
    await getButton(page.getByRole("dialog"), "Send to QC").click();
    await expectJobCost(page, "$2,180.00");
  });

  expect((await getJob(admin, job)).status).toBe("qc");
  expect(await getStock(admin, material)).toBe("47");
});

test("twelve planned materials are loaded in two taps", async ({ page, company, signIn }) => {
  const { admin, worker, job, warehouse } = await createStockedJob(company);
  const materials = await Promise.all(
    Array.from({ length: 12 }, () => createStockedMaterial(admin, warehouse, "5", NAILS)),
  );
  const lines = materials.map((material) => buildLine(material, warehouse, "2"));
  await replacePlan(admin, job, lines);
  await signIn(worker, `/jobs/${job.id}`);

  const tapCount = await countTaps(page, async () => {
    await getButton(page, "Load the truck").click();
    await getButton(page, "Load 12 items").click();
    await expectJobCost(page, "$720.00");
  });

  expect(tapCount).toBe(2);
});

test("a plan is copied from a job with another warehouse", async ({ page, company, signIn }) => {
  const {
    admin,
    job: sourceJob,
    warehouse,
    material,
  } = await createStockedJob(company, "9", SHINGLES);
  await replacePlan(admin, sourceJob, [buildLine(material, warehouse, "6")]);
  const job = await createJob(admin, { title: "Oak Avenue garage" });
  await signIn(admin, `/jobs/${job.id}/plan`);

  await getButton(page, "Copy from another job").click();
  await getLine(page.getByRole("dialog"), sourceJob.title).getByRole("button").click();
  await expect(getLine(page, SHINGLES.name).getByRole("textbox")).toHaveValue("6");
  await getButton(page, "Save plan").click();

  await expect(page.getByText("$0.00 used of $240.00 planned")).toBeVisible();
  expect((await getJobMaterials(admin, job)).items).toMatchObject([
    { warehouseId: job.warehouseIds[0] },
  ]);
});
