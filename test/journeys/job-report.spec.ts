import { advanceJob } from "../support/job-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { readPdfText } from "../support/read-pdf";
import { downloadPdf } from "./support/download-pdf";
import { expect, test } from "./support/fixtures";

test("an admin downloads a job's customer copy, then its office copy in Arabic", async ({
  page,
  company,
  signIn,
}) => {
  const setup = await createStockedJob(company);
  const { admin, worker, job } = setup;
  await pullMaterial(worker, setup, "40");
  await advanceJob(job, "completed", {
    teamMember: worker,
    inspector: await company.addMember("qc"),
  });
  await signIn(admin, `/jobs/${job.id}`);

  await page.getByRole("button", { name: "Job report" }).click();
  const customerCopy = await downloadPdf(page);
  expect(customerCopy.fileName).toBe(`${job.number} Customer copy - Maple Street reroof.pdf`);
  const customerText = await readPdfText(customerCopy.content);
  expect(customerText).toContain("40 m²");
  expect(customerText).not.toContain("500.00");

  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Job report" }).click();
  await page.getByRole("radio", { name: "Office copy" }).click();
  await page.getByRole("radio", { name: "العربية" }).click();
  const officeCopy = await downloadPdf(page);
  expect(await readPdfText(officeCopy.content)).toContain("٥٠٠٫٠٠");
});
