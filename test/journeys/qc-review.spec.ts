import { createStaffedJob, getJob } from "../support/job-fixtures";
import { listNotificationEvents } from "../support/notification-fixtures";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { getJobHeading } from "./support/job-page";

test("Acceptance check 6: QC reject", async ({ page, server, company, signIn }) => {
  const { inspector, worker, job } = await createStaffedJob(company, { status: "qc" });
  await signIn(inspector);
  await getButton(page, "Review").click();

  await getButton(page, "Reject").click();
  await expect(page.getByText("Tell the team what to fix")).toBeVisible();
  expect((await getJob(inspector, job)).status).toBe("qc");

  await page.getByRole("textbox", { name: "Notes" }).fill("Reseal the chimney flashing");
  await getButton(page, "Reject").click();
  await expect(page).toHaveURL(`/jobs/${job.id}`);
  await expect(getJobHeading(page)).toContainText("In Progress");
  await expect(page.getByRole("alert").filter({ hasText: "Rejected by Priya Nair" })).toContainText(
    "Reseal the chimney flashing",
  );

  await page.getByRole("tab", { name: "Activity" }).click();
  await expect(page.getByText("Priya Nair rejected the job")).toBeVisible();
  expect(await listNotificationEvents(server, worker)).toContain("qc_rejected");
});

test("Acceptance check 7: QC approve", async ({ page, company, signIn }) => {
  const { inspector, worker, job } = await createStaffedJob(company, { status: "qc" });
  await signIn(worker, `/jobs/${job.id}`);
  await expect(getButton(page, "Pull material")).toBeVisible();

  await signIn(inspector, `/jobs/${job.id}`);
  await getButton(page, "Review").click();
  await getButton(page, "Approve").click();
  await getButton(page.getByRole("dialog"), "Approve").click();
  await expect(getJobHeading(page)).toContainText("Completed");

  await signIn(worker, `/jobs/${job.id}`);
  await expect(getJobHeading(page)).toContainText("Completed");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeHidden();
  await expect(getButton(page, "Pull material")).toBeHidden();
});
