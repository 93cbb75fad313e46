import {
  createPdf,
  deleteDocument,
  uploadDocument,
  uploadPhoto,
} from "@ridgeboard/test/support/document-fixtures";
import { createJob, getJob, reviewJob } from "@ridgeboard/test/support/job-fixtures";
import {
  archiveChecklistItem,
  createChecklist,
  createJobToInspect,
  listReviews,
  rejectJob,
  updateChecklistItem,
} from "@ridgeboard/test/support/qc-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { expect, test } from "vitest";

const server = setUpTestServer();

async function setUpInspection() {
  const company = await createTestCompany(server);
  return { company, ...(await createJobToInspect(company)) };
}

function buildFailure(item, fields = {}) {
  return { itemId: item.id, outcome: "fail", ...fields };
}

test("a review stores each outcome with its note and photos, in the order sent", async () => {
  const { inspector, worker, job, items } = await setUpInspection();
  const photos = [await uploadPhoto(inspector, job), await uploadPhoto(inspector, job)];

  await rejectJob(inspector, job, [
    { itemId: items[2].id, outcome: "not_applicable" },
    buildFailure(items[0], { note: "Gap", photoIds: [photos[1].id, photos[0].id] }),
    { itemId: items[1].id, outcome: "pass" },
  ]);

  const [review] = await listReviews(worker, job);
  expect(review.results).toMatchObject([
    { title: items[2].title, outcome: "not_applicable", note: "", photos: [] },
    {
      title: items[0].title,
      outcome: "fail",
      note: "Gap",
      photos: [{ id: photos[1].id }, { id: photos[0].id }],
    },
    { title: items[1].title, outcome: "pass", fix: null },
  ]);
});

test("a review needs no results, even when the company has a checklist", async () => {
  const { inspector, job } = await setUpInspection();

  await reviewJob(inspector, job);

  expect(await listReviews(inspector, job)).toMatchObject([
    { decision: "approved", reviewerName: inspector.displayName, results: [] },
  ]);
});

test("a rejection with failed items still needs notes", async () => {
  const { inspector, job, items } = await setUpInspection();
  const review = { decision: "rejected", results: [buildFailure(items[0], { note: "Gap" })] };

  await expect(reviewJob(inspector, job, review)).rejects.toMatchObject({
    fields: { notes: { code: "rejection_notes_required" } },
  });
});

test("an approval with a failed item is refused", async () => {
  const { inspector, job, items } = await setUpInspection();
  const review = { decision: "approved", results: [buildFailure(items[0])] };

  await expect(reviewJob(inspector, job, review)).rejects.toMatchObject({
    fields: { decision: { code: "approval_has_failures" } },
  });
});

test("two results for one item are refused", async () => {
  const { inspector, job, items } = await setUpInspection();
  const results = [buildFailure(items[0]), buildFailure(items[0])];

  await expect(rejectJob(inspector, job, results)).rejects.toMatchObject({
    fields: { results: { code: "duplicate_items" } },
  });
});

test("a past review is unchanged after its items are renamed, moved and removed", async () => {
  const { admin, inspector, job, items } = await setUpInspection();
  await rejectJob(inspector, job, [buildFailure(items[0]), buildFailure(items[1])]);
  const expectedReviews = await listReviews(admin, job);

  await updateChecklistItem(admin, items[0], { title: "Valleys are clear", index: 2 });
  await archiveChecklistItem(admin, items[1]);

  expect(await listReviews(admin, job)).toEqual(expectedReviews);
});

test("a review keeps the titles that the inspector saw when the checklist changed meanwhile", async () => {
  const { admin, inspector, job, items } = await setUpInspection();
  const results = items.map((item) => buildFailure(item, { title: item.title }));
  await updateChecklistItem(admin, items[0], { title: "Valleys are clear" });
  await archiveChecklistItem(admin, items[1]);

  await rejectJob(inspector, job, results);

  expect(await listReviews(admin, job)).toMatchObject([{ results }]);
});

test("a result for another company's item is refused and leaves the job in QC", async () => {
  const { inspector, job } = await setUpInspection();
  const [foreignItem] = await createChecklist((await createTestCompany(server)).admin);

  await expect(rejectJob(inspector, job, [buildFailure(foreignItem)])).rejects.toMatchObject({
    status: 404,
  });
  expect(await getJob(inspector, job)).toMatchObject({ status: "qc", latestRejection: null });
});

test.each([
  ["a PDF", (admin, job) => uploadDocument(admin, job, createPdf())],
  ["another job's photo", async (admin) => uploadPhoto(admin, await createJob(admin))],
])("%s is refused as a result's photo", async (_name, upload) => {
  const { admin, inspector, job, items } = await setUpInspection();
  const document = await upload(admin, job);
  const results = [buildFailure(items[0], { photoIds: [document.id] })];

  await expect(rejectJob(inspector, job, results)).rejects.toMatchObject({
    fields: { "results.0.photoIds": { code: "photo_not_on_job" } },
  });
});

test("a result's photo cannot be deleted", async () => {
  const { admin, inspector, job, items } = await setUpInspection();
  const photo = await uploadPhoto(inspector, job);
  await rejectJob(inspector, job, [buildFailure(items[0], { photoIds: [photo.id] })]);

  await expect(deleteDocument(admin, photo)).rejects.toMatchObject({ code: "document_in_use" });
});

test("a worker outside the team cannot list the reviews", async () => {
  const { company, job } = await setUpInspection();
  const otherWorker = await company.addMember("worker");

  await expect(listReviews(otherWorker, job)).rejects.toMatchObject({ status: 404 });
});
