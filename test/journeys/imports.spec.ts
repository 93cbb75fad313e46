import { sql } from "kysely";

import { getStock } from "../support/inventory-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { createWarehouse } from "../support/warehouse-fixtures";
import { expect, test } from "./support/fixtures";
import { pickFiles } from "./support/pick-files";

function chooseFile(page, content, buttonName = "Choose file") {
  const button = page.getByRole("button", { name: buttonName });
  return pickFiles(page, button, { "list.csv": Buffer.from(content) });
}

async function selectOption(page, label, optionName) {
  await page.getByRole("button", { name: label }).click();
  await page.getByRole("dialog").getByRole("radio", { name: optionName }).click();
}

test("a price list is imported after its questions are answered", async ({
  page,
  company,
  signIn,
}) => {
  await createWarehouse(company.admin);
  await signIn(company.admin, "/inventory");
  await page.getByRole("button", { name: "Import from a file" }).click();
  await chooseFile(page, Buffer.from("Item;Code;Price;Qty\nFelt 20 m²;004410;45;1.250", "latin1"));

  await selectOption(page, "Text encoding", "Western (Windows)");
  await page.getByRole("radio", { name: "Comma" }).click();
  await page.getByRole("textbox", { name: "Unit for items without one" }).fill("roll");
  await expect(page.getByRole("group", { name: "Felt 20 m²" })).toContainText("1,250");
  await page.getByRole("button", { name: "Import 1 item" }).click();
  await page.getByRole("button", { name: "View inventory" }).click();

  await expect(page.getByRole("group", { name: "Felt 20 m²" })).toContainText(/004410.*1,250/);
});

test("a count from a file stops when stock moved after the preview", async ({
  page,
  company,
  signIn,
}) => {
  const { admin } = company;
  const target = await createStockedJob(company, "100", { name: "Felt", sku: "F-1" });
  const feltRow = page.getByRole("group", { name: "Felt" });
  await signIn(admin, "/inventory/import");
  await chooseFile(page, "SKU,Quantity\nF-1,90");
  await expect(page.getByText("Nothing to import")).toBeVisible();
  await page.getByRole("checkbox", { name: "Also set the stock" }).click();
  await expect(feltRow).toContainText("100 → 90");

  await pullMaterial(admin, target, "5");
  await page.getByRole("button", { name: "Import 1 item" }).click();
  await expect(page.getByText("Stock moved since your preview")).toBeVisible();
  await expect(feltRow).toContainText("95 → 90");

  await page.getByRole("button", { name: "Import 1 item" }).click();
  await expect(page.getByText("Import finished")).toBeVisible();
  expect(await getStock(admin, target.material)).toBe("90");
});

test("a tool list is imported after a fix and a column choice", async ({
  page,
  company,
  signIn,
}) => {
  await createWarehouse(company.admin);
  await signIn(company.admin, "/equipment");
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Import from a file" }).click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: "Get the template" }).click(),
  ]);
  expect(download.suggestedFilename()).toBe("Equipment template.xlsx");

  await chooseFile(page, "Name,Serial,Condition\nNail gun,NG-1,shiny");
  await expect(page.getByRole("group", { name: "Row 2, column C" })).toContainText("shiny");
  await chooseFile(page, "Name,Plate,Condition\nNail gun,NG-1,fair", "Choose the fixed file");
  await selectOption(page, "Serial", "Plate");
  await page.getByRole("button", { name: "Import 1 tool" }).click();
  await page.getByRole("button", { name: "View equipment" }).click();

  await expect(page.getByRole("group", { name: "Nail gun" })).toContainText(/NG-1.*Available/);
});

test("a long import counts the rows as they are saved", async ({
  page,
  server,
  company,
  signIn,
}) => {
  const rows = Array.from({ length: 2001 }, (_, index) => `Item ${index},S-${index},roll,5,1`);
  await createWarehouse(company.admin);
  await signIn(company.admin, "/inventory/import");
  await chooseFile(page, ["Name,SKU,Unit,Price,Quantity", ...rows].join("\n"));
  const importButton = page.getByRole("button", { name: "Import 2,001 items" });
  await expect(importButton).toBeEnabled();

  // The lock holds the import at its last statement, before the commit.
  await server.database.transaction().execute(async (transaction) => {
    await sql`lock table idempotency_keys in exclusive mode`.execute(transaction);
    await importButton.click();
    await expect(
      page.getByRole("progressbar", { name: "Saving rows: 2,001 of 2,001" }),
    ).toBeVisible();
  });

  await expect(page.getByText("Import finished")).toBeVisible();
});
