import { getStock } from "../support/inventory-fixtures";
import { startJob } from "../support/job-fixtures";
import { createStockedJob } from "../support/movement-fixtures";
import { CHECKLIST_TITLES, createChecklist } from "../support/qc-fixtures";
import { readPdfText } from "../support/read-pdf";
import { getButton } from "./support/controls";
import { downloadPdf } from "./support/download-pdf";
import { expect, test } from "./support/fixtures";
import { expectJobCost, getLine } from "./support/job-materials";
import { getJobHeading } from "./support/job-page";
import { addPhoto, getOutcome } from "./support/qc-page";

const SHINGLES = { name: "Shingles", unit: "bundle", unitPrice: "40.00" };
const [FLASHING] = CHECKLIST_TITLES;

test("a job goes from its plan through a punch list to its report", async ({
  page,
  company,
  signIn,
}) => {
  test.slow();
  const { admin, worker, job, material } = await createStockedJob(company, "100", SHINGLES);
  const inspector = await company.addMember("qc");
  await createChecklist(admin);
  await startJob(worker, job);
  const jobPath = `/jobs/${job.id}`;
  const dialog = page.getByRole("dialog");
  const flashingItem = page.getByRole("group", { name: FLASHING });

  await test.step("the admin plans", async () => {
    await signIn(admin, jobPath);
    await getButton(page, "Material plan").click();
    await getButton(page, "Add material").click();
    await getLine(dialog, SHINGLES.name).getByRole("button").click();
    await getButton(page, "Done").click();
    await getLine(page, SHINGLES.name).getByRole("textbox").fill("60");
    await getButton(page, "Save plan").click();
    await expect(page.getByText("$0.00 used of $2,400.00 planned")).toBeVisible();
  });

  await test.step("the worker loads, photographs and returns the leftovers", async () => {
    await signIn(worker, jobPath);
    await getButton(page, "Load the truck").click();
    await getButton(page, "Load 1 item").click();
    await expectJobCost(page, "$2,400.00");
    await page.getByRole("tab", { name: "Documents" }).click();
    await addPhoto(page, page, "roof.jpg");
    await getButton(page, "Send to QC").click();
    await getLine(dialog, SHINGLES.name).getByRole("textbox").fill("7");
    await getButton(dialog, "Send to QC").click();
    await expectJobCost(page, "$2,120.00");
    expect(await getStock(admin, material)).toBe("47");
  });

  await test.step("the inspector fails an item and rejects", async () => {
    await signIn(inspector, `${jobPath}/review`);
    await getOutcome(page, FLASHING, "Fail").click();
    await flashingItem.getByRole("textbox", { name: "Finding" }).fill("Gap at the chimney");
    await addPhoto(page, flashingItem, "gap.jpg");
    await getButton(page, "Pass the rest (2)").click();
    await page.getByRole("textbox", { name: "Notes" }).fill("One item to fix");
    await getButton(page, "Reject").click();
    await expect(getJobHeading(page)).toContainText("In Progress");
  });

  await test.step("the worker fixes the punch list", async () => {
    await signIn(worker, jobPath);
    await page.getByRole("button", { name: "Punch list" }).click();
    await expect(flashingItem).toContainText("Gap at the chimney");
    await addPhoto(page, flashingItem, "sealed.jpg");
    await getButton(flashingItem, "Mark as fixed").click();
    await getButton(page, "Open job").click();
    await getButton(page, "Send to QC").click();
    await getButton(dialog, "Send to QC").click();
    await expect(dialog).toBeHidden();
  });

  await test.step("the inspector sees the fix beside its failure and approves", async () => {
    await signIn(inspector, `${jobPath}/review`);
    await expect(getButton(flashingItem, "gap.jpg")).toBeVisible();
    await expect(getButton(flashingItem, "sealed.jpg")).toBeVisible();
    await getOutcome(page, FLASHING, "Pass").click();
    await getButton(page, "Pass the rest (2)").click();
    await getButton(page, "Approve").click();
    await getButton(dialog, "Approve").click();
    await expect(getJobHeading(page)).toContainText("Completed");
    await page.getByRole("button", { name: "QC history" }).click();
    await expect(page.getByRole("group", { name: "Approved" })).toBeVisible();
    await expect(flashingItem).toContainText(worker.displayName);
  });

  await test.step("the admin downloads the report", async () => {
    await signIn(admin, jobPath);
    await getButton(page, "Job report").click();
    await page.getByRole("radio", { name: "Office copy" }).click();
    const { content } = await downloadPdf(page);
    const reportText = await readPdfText(content);
    expect(reportText).toContain("$2,120.00");
    expect(reportText).toContain("Gap at the chimney");
  });
});
