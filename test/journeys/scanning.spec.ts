import { buildLabelCode } from "@ridgeboard/domain/scanning/label-code";

import { createEquipment } from "../support/equipment-fixtures";
import { createMaterial, createStockedMaterial, getStock } from "../support/inventory-fixtures";
import { createStockedJob } from "../support/movement-fixtures";
import { linkBarcode, listLinkedCodes, UPC_A, UPC_A_AS_EAN_13 } from "../support/scanning-fixtures";
import { createWarehouse } from "../support/warehouse-fixtures";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

function openScanner(page) {
  return getButton(page, "Scan").click();
}

/** Types as a keyboard scanner does: into whatever has the focus, with Enter after each code. */
async function scanCodes(page, ...codes) {
  await expect(page.getByRole("textbox", { name: "Barcode, SKU or serial number" })).toBeFocused();
  for (const code of codes) await page.keyboard.type(`${code}\n`);
}

test("a worker opens a tool by its label from the dashboard", async ({
  page,
  server,
  company,
  signIn,
}) => {
  const { id } = await createEquipment(company.admin);
  await signIn(await company.addMember("worker"), "/dashboard");

  await openScanner(page);
  await scanCodes(page, buildLabelCode(server.url, { type: "equipment", id }));

  await expect(page.getByRole("button", { name: "Request checkout" })).toBeVisible();
  await expect(page).toHaveURL(`/equipment/${id}`);
});

test("a code of both an item and a tool asks which to open", async ({ page, company, signIn }) => {
  const { admin } = company;
  const material = await createMaterial(admin, { name: "Felt", sku: "004410" });
  await createEquipment(admin, { name: "Nail gun", serial: "004410" });
  await signIn(admin, "/inventory");

  await openScanner(page);
  await scanCodes(page, "004410");
  await expect(page.getByRole("button", { name: "Nail gun" })).toBeVisible();
  await page.getByRole("button", { name: "Felt" }).click();

  await expect(page.getByRole("heading", { name: "Barcodes" })).toBeVisible();
  await expect(page).toHaveURL(`/inventory/${material.id}`);
});

test("a delivery is scanned, linking an unknown barcode on the way", async ({
  page,
  company,
  signIn,
}) => {
  const { admin } = company;
  const felt = await createStockedMaterial(admin, await createWarehouse(admin), "10", {
    name: "Felt",
  });
  const nails = await createMaterial(admin, { name: "Nails" });
  await signIn(admin, "/inventory/receive");
  await page.getByRole("button", { name: "Add items" }).click();

  await openScanner(page);
  await scanCodes(page, felt.sku, UPC_A);
  await page.getByRole("button", { name: "Link to an item" }).click();
  await page.getByRole("button", { name: "Nails" }).click();
  await expect(page.getByRole("dialog").getByText("Added")).toHaveCount(2);
  await page.getByRole("button", { name: "Done" }).click();
  for (const name of ["Felt", "Nails"]) {
    await page.getByRole("group", { name }).getByRole("textbox", { name: "Quantity" }).fill("5");
  }
  await page.getByRole("button", { name: "Save delivery" }).click();

  await expect(page).toHaveURL("/inventory");
  expect([await getStock(admin, felt), await getStock(admin, nails)]).toEqual(["15", "5"]);
  expect(await listLinkedCodes(admin, nails)).toEqual([UPC_A]);
});

test("a pull accepts only a scanned item that is in stock", async ({ page, company, signIn }) => {
  const { admin } = company;
  const { job, material } = await createStockedJob(company);
  await linkBarcode(admin, material, UPC_A);
  const { sku } = await createMaterial(admin, { name: "Nails" });
  const { serial } = await createEquipment(admin);
  await signIn(admin, `/jobs/${job.id}`);
  await page.getByRole("button", { name: "Pull material" }).click();

  await openScanner(page);
  await scanCodes(page, sku, serial);
  await expect(page.getByText("None in stock in this warehouse")).toBeVisible();
  await expect(page.getByText("This is a tool.")).toBeVisible();
  await scanCodes(page, UPC_A_AS_EAN_13);
  await page.getByRole("textbox", { name: "Quantity" }).fill("40");
  await page.getByRole("dialog").getByRole("button", { name: /^Pull/ }).click();

  await expect.poll(() => getStock(admin, material)).toBe("60");
});

test("the item page links and unlinks a barcode", async ({ page, company, signIn }) => {
  const material = await createMaterial(company.admin);
  await signIn(company.admin, `/inventory/${material.id}`);

  await page.getByRole("button", { name: "Link a barcode" }).click();
  await scanCodes(page, UPC_A);
  await page.getByRole("group", { name: UPC_A }).getByRole("button", { name: "Unlink" }).click();
  await getButton(page, "Unlink").click();

  await expect(page.getByText("Link the barcode on the packaging")).toBeVisible();
  expect(await listLinkedCodes(company.admin, material)).toEqual([]);
});
