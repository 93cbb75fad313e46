import {
  createMaterial,
  createStockedMaterial,
  getMaterial,
  getStock,
  listMaterialHistory,
} from "../support/inventory-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { createWarehouse } from "../support/warehouse-fixtures";
import { expect, test } from "./support/fixtures";

async function addItems(page, names) {
  await page.getByRole("button", { name: "Add items" }).click();
  for (const name of names) await page.getByRole("dialog").getByRole("button", { name }).click();
  await page.getByRole("button", { name: "Done" }).click();
}

test("a half-entered delivery survives a restart and sets a new price", async ({
  page,
  company,
  signIn,
}) => {
  const { admin } = company;
  const felt = await createStockedMaterial(admin, await createWarehouse(admin), "10", {
    name: "Felt",
  });
  const nails = await createMaterial(admin, { name: "Nails" });
  const feltLine = page.getByRole("group", { name: "Felt" });
  await signIn(admin, "/inventory");
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("button", { name: "Receive a delivery" }).click();
  await page.getByRole("textbox", { name: "Supplier reference" }).fill("DN 7731");
  await addItems(page, ["Felt", "Nails"]);
  await feltLine.getByRole("textbox", { name: "Quantity" }).fill("20");

  await page.reload();
  await feltLine.getByRole("button", { name: "Change price" }).click();
  await feltLine.getByRole("textbox", { name: "New unit price" }).fill("14");
  await page
    .getByRole("group", { name: "Nails" })
    .getByRole("button", { name: "Increase" })
    .click();
  await expect(page.getByText("$292.50")).toBeVisible();
  await page.getByRole("button", { name: "Save delivery" }).click();

  await expect(page).toHaveURL("/inventory");
  expect(await getMaterial(admin, felt)).toMatchObject({
    unitPrice: "14.00",
    stock: [{ quantity: "30" }],
  });
  expect(await listMaterialHistory(admin, nails)).toMatchObject([
    { quantityChange: "1", note: "DN 7731" },
  ]);
  await page.goto("/inventory/receive");
  await expect(page.getByRole("textbox", { name: "Supplier reference" })).toBeEmpty();
});

test("a delivery whose reply was lost is booked once after a restart", async ({
  page,
  company,
  signIn,
}) => {
  const { admin } = company;
  const material = await createStockedMaterial(admin, await createWarehouse(admin), "10");
  await signIn(admin, `/inventory/receive?materialId=${material.id}`);
  await page.getByRole("textbox", { name: "Quantity" }).fill("5");
  await page.route("**/api/stock/receipts", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await page.getByRole("button", { name: "Save delivery" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();

  await page.reload();
  await page.getByRole("button", { name: "Save delivery" }).click();

  await expect(page.getByText("Your earlier attempt had been saved")).toBeVisible();
  expect(await getStock(admin, material)).toBe("15");
});

test("a transfer is refused above the source's stock, then corrected", async ({
  page,
  company,
  signIn,
}) => {
  const { admin } = company;
  const material = await createStockedMaterial(admin, await createWarehouse(admin), "10");
  await createWarehouse(admin, { name: "Truck 7" });
  await signIn(admin, `/inventory/${material.id}`);
  await page.getByRole("button", { name: "Transfer" }).click();

  await page.getByRole("textbox", { name: "Quantity" }).fill("11");
  await page.getByRole("button", { name: "Save transfer" }).click();
  await expect(page.getByText("Not enough stock")).toBeVisible();
  await page.getByRole("textbox", { name: "Quantity" }).fill("4");
  await page.getByRole("button", { name: "Save transfer" }).click();

  await expect(page.getByRole("group", { name: "Truck 7" })).toContainText("4");
  await expect(page.getByRole("group", { name: "Main Yard" })).toContainText("6");
});

test("a count shows its differences, needs a reason and outlives a pull", async ({
  page,
  company,
  signIn,
}) => {
  const stockedJob = await createStockedJob(company, "100");
  const differences = page.getByRole("group", { name: "Differences" });
  const saveButton = page.getByRole("button", { name: "Save count" });
  await signIn(company.admin, "/inventory/count");
  await addItems(page, ["TPO membrane"]);
  await page.getByRole("textbox", { name: "Counted" }).fill("92");
  await expect(differences).toContainText(/-8 .*-\$100\.00/);

  await saveButton.click();
  await expect(page.getByText("Fill this in.")).toBeVisible();
  await page.getByRole("radio", { name: "Damaged" }).click();

  await pullMaterial(stockedJob.worker, stockedJob, "5");
  await saveButton.click();
  await expect(page.getByText("The stock changed in the meantime.")).toBeVisible();
  await expect(differences).toContainText("-3 ");
  await saveButton.click();

  await expect(page.getByText("Count saved")).toBeVisible();
  const [entry] = await listMaterialHistory(company.admin, stockedJob.material);
  expect(entry).toMatchObject({ type: "count", balanceAfter: "92", note: "Damaged" });
});

test("a count sheet keeps each figure with its item, until it is started over", async ({
  page,
  company,
  signIn,
}) => {
  const { admin } = company;
  const warehouse = await createWarehouse(admin);
  for (const name of ["Felt", "Nails", "Sealant"])
    await createStockedMaterial(admin, warehouse, "10", { name });
  const nailsLine = page.getByRole("group", { name: "Nails" });
  await signIn(admin, "/inventory/count");
  await addItems(page, ["Add all shown"]);
  await nailsLine.getByRole("textbox").fill("7");

  await page.getByRole("button", { name: /Remove .?Sealant/ }).click();
  await page.getByRole("button", { name: /Remove .?Felt/ }).click();
  await expect(nailsLine).toContainText("-3 ");
  await page.reload();
  await expect(page.getByRole("textbox", { name: "Counted" })).toHaveValue("7");

  await page.getByRole("button", { name: "Start over" }).click();
  await page.getByRole("button", { name: "Discard" }).click();
  await expect(nailsLine).toBeHidden();
});
