import { deleteDocument, uploadPhoto } from "@ridgeboard/test/support/document-fixtures";
import { createJob, listActivity, sendJobToQc } from "@ridgeboard/test/support/job-fixtures";
import {
  createFix,
  createRejectedJob,
  deleteFix,
  listPunchItems,
  listReviews,
  rejectJob,
} from "@ridgeboard/test/support/qc-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { expect, test } from "vitest";

const server = setUpTestServer();

async function setUpOpenItem() {
  const setup = await createRejectedJob(await createTestCompany(server));
  const photo = await uploadPhoto(setup.worker, setup.job);
  return { ...setup, photo, fix: { note: "Resealed", photoIds: [photo.id] } };
}

async function setUpFixedItem() {
  const setup = await setUpOpenItem();
  await createFix(setup.worker, setup.job, setup.punchItem, setup.fix);
  return setup;
}

test("a fix is listed beside its failure", async () => {
  const { worker, inspector, job, photo } = await setUpFixedItem();

  expect(await listPunchItems(inspector, job)).toMatchObject([
    {
      note: "Gap at the chimney",
      fix: { note: "Resealed", fixerName: worker.displayName, photos: [{ id: photo.id }] },
    },
  ]);
});

test("a fix needs a photo", async () => {
  const { worker, job, punchItem } = await setUpOpenItem();

  await expect(createFix(worker, job, punchItem, { photoIds: [] })).rejects.toMatchObject({
    fields: { photoIds: { code: "fix_photo_required" } },
  });
});

test("a fix cannot use another job's photo", async () => {
  const { admin, job, punchItem } = await setUpOpenItem();
  const photo = await uploadPhoto(admin, await createJob(admin));

  await expect(createFix(admin, job, punchItem, { photoIds: [photo.id] })).rejects.toMatchObject({
    code: "photo_not_on_job",
  });
});

test("the second of two concurrent fixes is refused", async () => {
  const { admin, worker, job, punchItem, fix } = await setUpOpenItem();

  const attempts = await Promise.allSettled(
    [admin, worker].map((member) => createFix(member, job, punchItem, fix)),
  );

  expect(attempts.flatMap(({ reason }) => reason?.code ?? [])).toEqual(["already_fixed"]);
});

test("an inspector cannot fix an item", async () => {
  const { inspector, job, punchItem, fix } = await setUpOpenItem();

  await expect(createFix(inspector, job, punchItem, fix)).rejects.toMatchObject({ status: 403 });
});

test("a passed item cannot be fixed", async () => {
  const { worker, job, fix } = await setUpOpenItem();
  const [{ results }] = await listReviews(worker, job);
  const passedResult = results.find(({ outcome }) => outcome === "pass");

  await expect(createFix(worker, job, passedResult, fix)).rejects.toMatchObject({ status: 404 });
});

test("deleting a fix reopens the item", async () => {
  const { worker, job, punchItem } = await setUpFixedItem();

  await deleteFix(worker, job, punchItem);

  expect(await listPunchItems(worker, job)).toEqual([punchItem]);
});

test("fixing and reopening are logged", async () => {
  const { worker, job, punchItem } = await setUpFixedItem();

  await deleteFix(worker, job, punchItem);

  expect((await listActivity(worker, job)).slice(0, 2)).toMatchObject([
    { kind: "punch_item_reopened", payload: { title: punchItem.title } },
    { kind: "punch_item_fixed", payload: { title: punchItem.title, note: "Resealed" } },
  ]);
});

test("a fix's photo can be deleted only after the item is reopened", async () => {
  const { worker, job, punchItem, photo } = await setUpFixedItem();
  await expect(deleteDocument(worker, photo)).rejects.toMatchObject({ code: "document_in_use" });

  await deleteFix(worker, job, punchItem);

  await expect(deleteDocument(worker, photo)).resolves.toEqual({});
});

test("a fix cannot be deleted while the job is in QC", async () => {
  const { worker, job, punchItem } = await setUpFixedItem();
  await sendJobToQc(worker, job);

  await expect(deleteFix(worker, job, punchItem)).rejects.toMatchObject({ code: "invalid_state" });
});

test("a fix cannot be deleted after a later review has marked its item", async () => {
  const { worker, inspector, job, punchItem } = await setUpFixedItem();
  const results = [{ itemId: punchItem.itemId, outcome: "pass" }];
  await rejectJob(inspector, await sendJobToQc(worker, job), results);

  await expect(deleteFix(worker, job, punchItem)).rejects.toMatchObject({ status: 404 });
});

test("an item that fails again needs a new fix", async () => {
  const { worker, inspector, job, punchItem } = await setUpFixedItem();
  const results = [{ itemId: punchItem.itemId, outcome: "fail", note: "Still leaks" }];

  await rejectJob(inspector, await sendJobToQc(worker, job), results);

  expect(await listPunchItems(worker, job)).toMatchObject([{ note: "Still leaks", fix: null }]);
});

test("an item stays on the punch list when the next review does not mark it", async () => {
  const { worker, inspector, job, punchItem } = await setUpOpenItem();

  await rejectJob(inspector, await sendJobToQc(worker, job), []);

  expect(await listPunchItems(worker, job)).toEqual([punchItem]);
});
