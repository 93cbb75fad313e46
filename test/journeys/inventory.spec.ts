import {
  createMaterial,
  createStockedMaterial,
  getMaterial,
  getStock,
  updateMaterial,
} from "../support/inventory-fixtures";
import { createJob } from "../support/job-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { createWarehouse } from "../support/warehouse-fixtures";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("Acceptance check 10: Offline behaviour", async ({ page, context, company, signIn }) => {
  const { worker, job } = await createStockedJob(company, "100");
  const materialRow = page.getByRole("group", { name: "TPO membrane" });
  const jobRow = page.getByRole("group", { name: job.title }).getByText(job.title);
  const pullButton = page.getByRole("button", { name: "Pull material" });
  const openTab = (name) => page.getByRole("link", { name }).click();
  await signIn(worker, `/jobs/${job.id}`);
  await expect(pullButton).toBeEnabled();
  await openTab("Inventory");
  await expect(materialRow).toBeVisible();
  await openTab("Jobs");
  await expect(jobRow).toBeVisible();

  await context.setOffline(true);

  await openTab("Inventory");
  await expect(page.getByRole("alert").filter({ hasText: "Offline" })).toBeVisible();
  await expect(materialRow).toContainText("100");
  await openTab("Jobs");
  await jobRow.click();
  await expect(pullButton).toBeDisabled();
  await pullButton.click({ force: true });
  await expect(page.getByText("You're offline. Nothing was sent.")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("Acceptance check 12: Paginated search", async ({ page, company, signIn }) => {
  const names = Array.from({ length: 44 }, (_element, index) => `Flashing ${index + 101}`);
  await Promise.all(
    [...names, "Roofing nails"].map((name) => createMaterial(company.admin, { name })),
  );
  const queries = [];
  page.on("request", (request) => {
    const { pathname, search } = new URL(request.url());
    if (pathname === "/api/materials") queries.push(search);
  });

  await signIn(company.admin, "/inventory");
  await expect(page.getByRole("group", { name: "Flashing 101" })).toBeVisible();
  expect(new Set(queries)).toEqual(new Set(["?page=1&limit=20"]));

  // The match is on the third page, so only the server can find it.
  await page.getByRole("searchbox").fill("nail");
  await expect(page.getByRole("group", { name: "Roofing nails" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Flashing" })).toHaveCount(0);
  expect(queries).toContain("?page=1&limit=20&q=nail");

  await page.getByRole("button", { name: "Clear" }).click();
  await page.getByRole("group", { name: "Flashing 102" }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole("group", { name: "Flashing 144" })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
  expect(queries).toEqual(expect.arrayContaining(["?page=2&limit=20", "?page=3&limit=20"]));
});

test("a manager adds the first warehouse and item", async ({ page, company, signIn }) => {
  await signIn(await company.addMember("warehouse_manager"), "/inventory");
  await page.getByRole("button", { name: "Add your first item" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Coil nails");
  await page.getByRole("textbox", { name: "SKU" }).fill("004410");
  await page.getByRole("radio", { name: "box" }).click();

  await page.getByRole("button", { name: "Add warehouse" }).click();
  await page.getByRole("dialog").getByRole("textbox", { name: "Name" }).fill("Main Yard");
  await page.getByRole("dialog").getByRole("button", { name: "Save" }).click();
  await page.getByRole("textbox", { name: "Quantity" }).fill("2,5");
  await page.getByRole("textbox", { name: "Minimum" }).fill("٤");

  await page.getByRole("textbox", { name: "Unit price" }).fill("12,000");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Which number did you mean?")).toBeVisible();
  await page.getByRole("button", { name: "12000" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("group", { name: "In stock" })).toContainText(/Low stock2\.5 .?box/);
  await expect(page.getByText("$30,000.00")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("group", { name: "Coil nails" })).toContainText("004410");
});

test("renaming an item keeps a pull and a price change made meanwhile", async ({
  page,
  company,
  signIn,
}) => {
  const stockedJob = await createStockedJob(company, "100");
  const { admin, worker, material } = stockedJob;
  await signIn(admin, `/inventory/${material.id}`);
  await page.getByRole("button", { name: "Edit item" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("TPO 60 mil");
  await pullMaterial(worker, stockedJob, "40");
  await updateMaterial(admin, material, { unitPrice: "14" });

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("heading", { name: "TPO 60 mil" })).toBeVisible();
  expect(await getMaterial(admin, material)).toMatchObject({
    unitPrice: "14.00",
    stock: [{ quantity: "60" }],
  });
});

test("editing a quantity that moved shows the new figure before saving", async ({
  page,
  company,
  signIn,
}) => {
  const stockedJob = await createStockedJob(company, "100");
  await signIn(company.admin, `/inventory/${stockedJob.material.id}/edit`);
  await page.getByRole("textbox", { name: "Quantity" }).fill("120");
  await pullMaterial(stockedJob.worker, stockedJob, "40");

  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("group", { name: "Main Yard" })).toContainText(
    /Now 60.*The stock changed/,
  );
  expect(await getStock(company.admin, stockedJob.material)).toBe("60");

  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("group", { name: "Edited by hand" })).toContainText(
    /\+60.*Balance 120/,
  );
});

test("only an item without stock can be deleted", async ({ page, company, signIn }) => {
  const warehouse = await createWarehouse(company.admin);
  await createStockedMaterial(company.admin, warehouse, "3", { name: "Felt" });
  await createStockedMaterial(company.admin, warehouse, "0", { name: "Nails" });
  await signIn(company.admin, "/inventory");

  await page.getByRole("group", { name: "Nails" }).click();
  await getButton(page, "More actions").click();
  await page.getByRole("button", { name: "Delete item" }).click();
  await getButton(page, "Delete").click();
  await expect(page).toHaveURL("/inventory");
  await expect(page.getByRole("group", { name: "Nails" })).toBeHidden();

  await page.getByRole("group", { name: "Felt" }).click();
  await getButton(page, "More actions").click();
  await page.getByRole("button", { name: "Delete item" }).click();
  await expect(page.getByText("Only an item with no stock can be deleted.")).toBeVisible();
});

test("a worker's item page names only the worker's jobs", async ({ page, company, signIn }) => {
  const stockedJob = await createStockedJob(company, "100");
  const { admin, worker, warehouse, material } = stockedJob;
  const hiddenJob = await createJob(admin, { title: "Harbor depot", warehouseIds: [warehouse.id] });
  await pullMaterial(worker, stockedJob, "40");
  await pullMaterial(admin, { ...stockedJob, job: hiddenJob }, "5");

  await signIn(worker, `/inventory/${material.id}`);

  await expect(page.getByRole("group", { name: "Maple Street reroof" })).toContainText("40");
  await expect(page.getByRole("group", { name: "Other jobs" })).toContainText("5");
  await expect(page.getByText("Balance 55")).toBeVisible();
  await expect(page.getByText("Harbor depot")).toHaveCount(0);
  await expect(page.getByRole("button", { name: /Edit item|More actions|Receive/ })).toHaveCount(0);

  await page.setViewportSize({ width: 1280, height: 800 });
  const pulls = page.getByRole("row", { name: "Pulled for a job" });
  await expect(pulls).toHaveText([/-5 .*55$/, /Maple Street reroof.*-40 .*60$/]);
  await pulls.getByRole("link").click();
  await expect(page).toHaveURL(`/jobs/${stockedJob.job.id}`);
});

test("the table's sort and filters survive a reload", async ({ page, company, signIn }) => {
  const { admin } = company;
  const yard = await createWarehouse(admin);
  const truck = await createWarehouse(admin, { name: "Truck 7" });
  await createStockedMaterial(admin, yard, "2", {
    name: "Felt",
    unitPrice: "30",
    minimumQuantity: "5",
  });
  await createStockedMaterial(admin, yard, "1", {
    name: "Nails",
    unitPrice: "9",
    minimumQuantity: "5",
  });
  await createStockedMaterial(admin, yard, "50", { name: "Shingles" });
  await createStockedMaterial(admin, truck, "1", { name: "Sealant", minimumQuantity: "5" });
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(admin, "/inventory");

  await page.getByRole("button", { name: "Unit price" }).click();
  await page.getByRole("checkbox", { name: "Low stock" }).click();
  await getButton(page, "Warehouse").click();
  await page.getByRole("radio", { name: "Main Yard" }).click();
  await expect(page).toHaveURL(new RegExp(yard.id));
  await page.reload();

  await expect(page.getByRole("row")).toHaveText([/Name/, /Nails/, /Felt/]);
});

test("the dashboard leads a manager to an item that is low", async ({ page, company, signIn }) => {
  await createStockedJob(company, "4", { minimumQuantity: "10" });
  await signIn(await company.addMember("warehouse_manager"), "/dashboard");

  await page.getByRole("group", { name: "Low stock" }).getByRole("button").click();

  await expect(page.getByRole("group", { name: "Main Yard" })).toContainText(
    /Minimum 10.*Low stock/,
  );
});

test("with large text, an item's stock buttons are stacked", async ({ page, company, signIn }) => {
  await createWarehouse(company.admin);
  const { id } = await createMaterial(company.admin);
  await signIn(company.admin, `/inventory/${id}`);
  await expect(getButton(page, "Receive")).toBeVisible();

  await page.evaluate(() => (document.documentElement.style.fontSize = "200%"));

  await expect(async () => {
    const receiveBox = await getButton(page, "Receive").boundingBox();
    const countBox = await getButton(page, "Count").boundingBox();
    expect(countBox.y).toBeGreaterThan(receiveBox.y);
  }).toPass({ timeout: 5000 });
});
