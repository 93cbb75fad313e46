import { createEquipment } from "../support/equipment-fixtures";
import { createMaterial } from "../support/inventory-fixtures";
import { getLabelBox } from "../support/label-boxes";
import { readPdfText, scanQrCode } from "../support/read-pdf";
import { getButton } from "./support/controls";
import { downloadPdf } from "./support/download-pdf";
import { expect, test } from "./support/fixtures";

test("a manager prints labels for all matches of a search on a partly used sheet", async ({
  page,
  company,
  signIn,
}) => {
  const manager = await company.addMember("warehouse_manager");
  await createMaterial(manager, { name: "Adhesive" });
  const nails = await Promise.all(
    Array.from({ length: 25 }, (_, index) =>
      createMaterial(manager, { name: `Nail ${index + 10} mm` }),
    ),
  );
  await signIn(manager, "/inventory");
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("button", { name: "Print labels" }).click();

  await page.getByRole("searchbox", { name: "Find items to label" }).fill("nail");
  await page.getByRole("button", { name: "Select all" }).click();
  await expect(page.getByText("25 labels selected")).toBeVisible();
  await page.getByRole("checkbox", { name: "Nail 10 mm" }).click();
  await getButton(page, "Print labels").click();
  await page.getByRole("radio", { name: "A4, 21 labels" }).click();
  await page.getByRole("checkbox", { name: "The first sheet is partly used" }).click();
  await page.getByRole("radio", { name: "Label 5", exact: true }).click();
  await expect(page.getByText("Labels: 24 · Sheets: 2")).toBeVisible();

  const { content } = await downloadPdf(page);
  expect((await readPdfText(content)).match(/Nail|Adhesive/g)).toEqual(Array(24).fill("Nail"));
  expect(await scanQrCode(content, getLabelBox("a4", 5))).toContain(nails[1].id);
});

test("a label printed from a tool's page links back to that page", async ({
  page,
  company,
  signIn,
}) => {
  const equipment = await createEquipment(company.admin);
  await signIn(company.admin, `/equipment/${equipment.id}`);
  await getButton(page, "Print label").click();
  const { content } = await downloadPdf(page);
  await expect(page).toHaveURL(await scanQrCode(content, getLabelBox("letter", 1)));
});

test("with nothing to label, the page offers to add an item instead of printing", async ({
  page,
  company,
  signIn,
}) => {
  await signIn(company.admin, "/inventory/labels");
  await expect(page.getByText("Nothing to label yet")).toBeVisible();
  await expect(getButton(page, "Print labels")).toHaveCount(0);

  await getButton(page, "Add item").click();

  await expect(page).toHaveURL(/\/inventory\/new$/);
});

test("Select all is unavailable offline", async ({ page, company, signIn }) => {
  await createMaterial(company.admin);
  await signIn(company.admin, "/inventory/labels");
  await expect(getButton(page, "Select all")).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getButton(page, "Select all")).toBeDisabled();
});
