import { MAX_DOCUMENT_BYTES } from "@ridgeboard/domain/documents/document-rules";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";

import {
  createPdf,
  createPortraitPhoto,
  listDocuments,
  uploadDocument,
  uploadPhoto,
} from "../support/document-fixtures";
import { createStaffedJob } from "../support/job-fixtures";
import { createWarehouse } from "../support/warehouse-fixtures";
import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { fillDetails, goToNextStep } from "./support/job-page";
import { pickFiles } from "./support/pick-files";

const UPLOAD_URL = /\/documents\?name=/;

test("the wizard creates the job once, and a failed file has its own Retry", async ({
  page,
  company,
  signIn,
}) => {
  await createWarehouse(company.admin);
  await signIn(company.admin, "/jobs/new");
  await fillDetails(page);
  for (const step of ["Warehouses", "Team", "Documents"]) await goToNextStep(page, step);
  await pickFiles(page, getButton(page, "Attach file"), {
    "permit.pdf": createPdf(),
    "plan.pdf": createPdf(),
  });
  await goToNextStep(page, "Review");
  await page.route(UPLOAD_URL, (route) => route.abort(), { times: 1 });

  await getButton(page, "Create job").click();
  await expect(page.getByRole("group", { name: "plan.pdf" }).getByText("2 KB")).toBeVisible();
  await page.getByRole("button", { name: /Retry .*permit/ }).click();

  await expect(page.getByRole("group", { name: "permit.pdf" }).getByText("2 KB")).toBeVisible();
  const { items: jobs } = await company.admin.call(jobRoutes.listJobs);
  expect(jobs).toHaveLength(1);
  expect(await listDocuments(company.admin, jobs[0])).toHaveLength(2);
});

test("oversized, empty and unsupported files each get their own message", async ({
  page,
  company,
  signIn,
}) => {
  const { worker, job } = await createStaffedJob(company);
  await signIn(worker, `/jobs/${job.id}?tab=documents`);

  await pickFiles(page, getButton(page, "Attach file"), {
    "scan.pdf": createPdf(MAX_DOCUMENT_BYTES + 1),
    "blank.pdf": Buffer.alloc(0),
    "notes.pdf": Buffer.from("Plain text"),
  });

  await expect(page.getByRole("group", { name: "scan.pdf" })).toContainText("over 20 MB");
  await expect(page.getByRole("group", { name: "blank.pdf" })).toContainText("is empty");
  await expect(page.getByRole("group", { name: "notes.pdf" })).toContainText(
    "Only PDF, JPEG and PNG",
  );
  expect(await listDocuments(worker, job)).toEqual([]);
});

test("a failed photo survives a reload, then uploads shrunk and upright", async ({
  page,
  company,
  signIn,
}) => {
  const { worker, job } = await createStaffedJob(company, { status: "in_progress" });
  await signIn(worker, `/jobs/${job.id}?tab=documents`);
  await page.route(UPLOAD_URL, (route) => route.abort(), { times: 1 });
  await pickFiles(page, getButton(page, "Take photo"), {
    "ridge.jpg": await createPortraitPhoto(2400, 1200),
  });
  await expect(page.getByText("Not uploaded")).toBeVisible();

  await page.reload();
  await page.getByRole("button", { name: /Retry .*ridge/ }).click();

  const thumbnail = page.getByRole("group", { name: "During" }).locator("img");
  await expect(thumbnail).toHaveJSProperty("naturalHeight", 480);
  expect(await listDocuments(worker, job)).toMatchObject([{ width: 1024, height: 2048 }]);
});

test("the viewer offers Retry after a failed load", async ({ page, company, signIn }) => {
  const { worker, job } = await createStaffedJob(company);
  const photo = await uploadPhoto(worker, job);
  await page.route(/\/original\?/, (route) => route.abort());
  await signIn(worker, `/documents/${photo.id}`);
  await expect(page.getByText("This photo didn't load")).toBeVisible();

  await page.unrouteAll();
  await getButton(page, "Retry").click();

  await expectPhotoLoaded(page);
});

test("the viewer zooms by pinch, pans, and resets on a double tap", async ({
  page,
  company,
  signIn,
}) => {
  const { worker, job } = await createStaffedJob(company);
  await signIn(worker, `/documents/${(await uploadPhoto(worker, job)).id}`);
  await expectPhotoLoaded(page);
  const getBounds = () => page.getByTestId("viewer-photo").boundingBox();

  await dragTouchPoints(page, (step) => [170 - step * 12, 220 + step * 12]);
  await expect.poll(async () => (await getBounds()).width).toBeGreaterThan(700);

  const zoomedBounds = await getBounds();
  await dragTouchPoints(page, (step) => [100 + step * 15]);
  await expect.poll(async () => (await getBounds()).x).toBeGreaterThan(zoomedBounds.x + 50);

  await page.mouse.dblclick(195, 400, { delay: 30 });
  await expect.poll(getBounds).toMatchObject({ x: 0, width: 390 });
});

test("a photo is captioned, retagged and removed from the viewer", async ({
  page,
  company,
  signIn,
}) => {
  const { worker, job } = await createStaffedJob(company);
  await uploadPhoto(worker, job, { tag: "before" });
  await signIn(worker, `/jobs/${job.id}?tab=documents`);

  await getButton(page, "roof.jpg").click();
  await getButton(page, "Edit photo details").click();
  await page.getByRole("dialog").getByRole("radio", { name: "After" }).click();
  await page.getByRole("textbox", { name: "Caption" }).fill("Ridge capped");
  await getButton(page, "Save").click();
  await getButton(page, "Back").click();
  await getButton(page.getByRole("group", { name: "After" }), "Ridge capped").click();
  await page.getByRole("button", { name: /Remove .*roof/ }).click();
  await getButton(page, "Remove").click();

  await expect(page.getByText("No photos or files yet")).toBeVisible();
});

test("the viewer steps to the next photo of the gallery, except offline", async ({
  page,
  context,
  company,
  signIn,
}) => {
  const { worker, job } = await createStaffedJob(company);
  const firstPhoto = await uploadPhoto(worker, job, { tag: "before" });
  await uploadPhoto(worker, job, { tag: "after", caption: "Ridge capped" });
  await signIn(worker, `/documents/${firstPhoto.id}`);

  await getButton(page, "Next photo").click();

  await expect(page.getByText("Ridge capped")).toBeVisible();
  await expect(getButton(page, "Next photo")).toBeDisabled();
  await expect(getButton(page, "Previous photo")).toBeEnabled();

  await context.setOffline(true);

  await expect(page.getByRole("alert").filter({ hasText: "Offline" })).toBeVisible();
  await expect(getButton(page, "Previous photo")).toBeDisabled();
});

test("a PDF opens in a new tab through its signed URL", async ({ page, company, signIn }) => {
  const { admin, worker, job } = await createStaffedJob(company);
  await uploadDocument(admin, job, createPdf());
  await signIn(worker, `/jobs/${job.id}?tab=documents`);
  const fileResponse = page
    .context()
    .waitForEvent("response", (response) => response.url().includes("/api/files/"));

  await page.getByRole("button", { name: "plan.pdf" }).click();

  expect((await fileResponse).headers()["content-type"]).toBe("application/pdf");
});

test("Activity shows photos and a new note", async ({ page, company, signIn }) => {
  const { worker, job } = await createStaffedJob(company);
  await uploadPhoto(worker, job, { caption: "North slope" });
  await signIn(worker, `/jobs/${job.id}?tab=activity`);

  await getButton(page, "Add note").click();
  await page.getByRole("textbox", { name: "Note" }).fill("Soft deck by the chimney");
  await getButton(page, "Save").click();

  await expect(page.getByText("added a note")).toBeVisible();
  await expect(page.getByText("Soft deck by the chimney")).toBeVisible();
  await expect(getButton(page, "North slope").locator("img")).toHaveJSProperty("naturalWidth", 400);
});

async function expectPhotoLoaded(page) {
  await expect(page.getByTestId("viewer-photo").locator("img")).toHaveJSProperty(
    "naturalWidth",
    400,
  );
  await expect(page.getByRole("progressbar")).toHaveCount(0);
}

/** `getPositions(step)` returns the x coordinate of each touch point at steps 0 to 10. */
async function dragTouchPoints(page, getPositions) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: getPositions(step).map((x, id) => ({ x, y: 400, id })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
