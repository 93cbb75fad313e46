import { createJpeg, deleteDocument, listDocuments } from "../support/document-fixtures";
import {
  CHECKLIST_TITLES,
  createChecklist,
  createJobToInspect,
  createRejectedJob,
  listChecklistTitles,
} from "../support/qc-fixtures";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { pickFiles } from "./support/pick-files";
import { addPhoto, getOutcome } from "./support/qc-page";

const [FLASHING, RIDGE_CAPS, SITE] = CHECKLIST_TITLES;

test("an English-speaking admin starts from the Arabic list", async ({ page, company, signIn }) => {
  await signIn(company.admin, "/settings");

  await getButton(page, "QC checklist").click();
  await getButton(page, "Use the Arabic starter list").click();

  await expect(page.getByRole("group", { name: "ممتلكات العميل سليمة" })).toBeVisible();
});

test("an admin adds, edits, removes and moves items", async ({ page, company, signIn }) => {
  await createChecklist(company.admin);
  await signIn(company.admin, "/settings/checklist");
  const getItem = (name) => page.getByRole("group", { name });

  await getButton(page, "Add item").click();
  await page.getByRole("textbox", { name: "What to check" }).fill("Vents are clear");
  await getButton(page, "Save").click();
  await getButton(getItem(FLASHING), "Edit").click();
  await page.getByRole("textbox", { name: "What to check" }).fill("Valleys are lined");
  await getButton(page, "Save").click();
  await getButton(getItem(RIDGE_CAPS), "Remove").click();
  await getButton(page.getByRole("dialog"), "Remove").click();
  await expect(page.getByRole("heading", { name: "3 items" })).toBeVisible();
  await getButton(page, "Reorder").click();
  await getButton(getItem("Vents are clear"), "Move up").click();

  await expect
    .poll(() => listChecklistTitles(company.admin))
    .toEqual(["Valleys are lined", "Vents are clear", SITE]);
});

test("Reorder is unavailable offline", async ({ page, context, company, signIn }) => {
  await createChecklist(company.admin);
  await signIn(company.admin, "/settings/checklist");
  await expect(getButton(page, "Reorder")).toBeEnabled();

  await context.setOffline(true);

  await expect(getButton(page, "Reorder")).toBeDisabled();
});

test("a photo deleted during a review is reported on its item", async ({
  page,
  company,
  signIn,
}) => {
  const { admin, inspector, job } = await createJobToInspect(company);
  await signIn(inspector, `/jobs/${job.id}/review`);
  const flashingItem = page.getByRole("group", { name: FLASHING });
  await getOutcome(page, FLASHING, "Fail").click();
  await addPhoto(page, flashingItem, "gap.jpg");
  await page.getByRole("textbox", { name: "Notes" }).fill("One item to fix");
  const [photo] = await listDocuments(admin, job);
  await deleteDocument(admin, photo);

  await getButton(page, "Reject").click();
  await expect(flashingItem.getByRole("alert")).toContainText("no longer on the job");

  await flashingItem.getByRole("button", { name: "Remove" }).click();
  await getButton(page, "Reject").click();
  await expect(page).toHaveURL(`/jobs/${job.id}`);
});

test("a fix's photo that is retried from Documents returns to its item", async ({
  page,
  company,
  signIn,
}) => {
  const { worker, job } = await createRejectedJob(company);
  await signIn(worker, `/jobs/${job.id}?tab=documents`);
  await page.getByRole("button", { name: "Punch list" }).click();
  const flashingItem = page.getByRole("group", { name: FLASHING });
  await page.route(/\/documents\?name=/, (route) => route.abort(), { times: 1 });
  await pickFiles(page, getButton(flashingItem, "Choose photos"), {
    "fix.jpg": await createJpeg(),
  });
  await expect(flashingItem.getByRole("button", { name: "Retry" })).toBeVisible();

  await page.goBack();
  await expect(flashingItem).toBeHidden();
  await page.getByRole("button", { name: /Retry .*fix/ }).click();
  await expect(getButton(page, "fix.jpg")).toBeVisible();
  await page.getByRole("button", { name: "Punch list" }).click();

  await expect(getButton(flashingItem, "fix.jpg")).toBeVisible();
});
