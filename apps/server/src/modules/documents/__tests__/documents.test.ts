import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import {
  deleteDocument,
  listDocuments,
  uploadPhoto,
} from "@ridgeboard/test/support/document-fixtures";
import { advanceJob, createJob, createStaffedJob } from "@ridgeboard/test/support/job-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, describe, expect, test } from "vitest";

import { listStoredFiles } from "./stored-files";

const server = setUpTestServer();
let company, admin, worker, inspector, job;

beforeEach(async () => {
  company = await createTestCompany(server);
  ({ admin, worker, inspector, job } = await createStaffedJob(company));
});

describe("access", () => {
  test("the team, inspectors and job editors add photos, listed newest first", async () => {
    for (const member of [worker, inspector, admin]) await uploadPhoto(member, job);

    const documents = await listDocuments(worker, job);

    expect(documents.map(({ uploadedBy }) => uploadedBy)).toEqual([
      admin.id,
      inspector.id,
      worker.id,
    ]);
  });

  test("a viewer outside the team adds neither photos nor notes", async () => {
    const manager = await company.addMember("warehouse_manager");

    await expect(uploadPhoto(manager, job)).rejects.toMatchObject({ status: 403 });
    await expect(addNote(manager, "Gate code 4410")).rejects.toMatchObject({ status: 403 });
  });

  test.each([
    ["an unassigned worker", () => company.addMember("worker")],
    ["another company's admin", async () => (await createTestCompany(server)).admin],
  ])("%s gets 404 from every route", async (_title, createOutsider) => {
    const photo = await uploadPhoto(worker, job);
    const outsider = await createOutsider();

    const results = await Promise.allSettled([
      listDocuments(outsider, job),
      uploadPhoto(outsider, job),
      outsider.call(documentRoutes.getDocument, { params: { id: photo.id } }),
      updateDocument(outsider, photo, { caption: "Ridge" }),
      deleteDocument(outsider, photo),
      addNote(outsider, "Gate code 4410"),
    ]);

    expect(results.map(({ reason }) => reason?.status)).toEqual(Array(6).fill(404));
  });
});

describe("tag and caption", () => {
  test("a partial update keeps the other field", async () => {
    const photo = await uploadPhoto(worker, job, { tag: "before", caption: "الميل الشمالي" });

    await updateDocument(worker, photo, { tag: "after" });

    expect(await listDocuments(worker, job)).toMatchObject([
      { tag: "after", caption: "الميل الشمالي" },
    ]);
  });
});

describe("removal", () => {
  test("deletes the row, the file and the thumbnail", async () => {
    const photo = await uploadPhoto(worker, job);

    await deleteDocument(worker, photo);

    expect(await listDocuments(worker, job)).toEqual([]);
    expect((await fetch(photo.url)).status).toBe(404);
    await expect.poll(() => listStoredFiles(server, worker)).toEqual([]);
  });

  test("a worker cannot remove someone else's photo", async () => {
    const photo = await uploadPhoto(inspector, job);

    await expect(deleteDocument(worker, photo)).rejects.toMatchObject({ status: 403 });
  });

  test("only a job editor removes a photo of a completed job", async () => {
    const photo = await uploadPhoto(worker, job);
    await advanceJob(job, "completed", { teamMember: worker, inspector });

    await expect(deleteDocument(worker, photo)).rejects.toMatchObject({ status: 403 });
    await expect(deleteDocument(admin, photo)).resolves.toEqual({});
  });

  test("a document cannot be removed through another job", async () => {
    const photo = await uploadPhoto(worker, job);
    const otherJob = await createJob(admin, { warehouseIds: job.warehouseIds });

    await expect(deleteDocument(admin, { ...photo, jobId: otherJob.id })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe("activity", () => {
  test("an upload's entry carries the photo", async () => {
    const photo = await uploadPhoto(worker, job);

    const [entry] = await listActivity();

    expect(entry).toMatchObject({
      kind: "document_added",
      actorId: worker.id,
      document: { id: photo.id },
    });
    expect((await fetch(entry.document.thumbnailUrl)).status).toBe(200);
  });

  test("a removed photo keeps its entries, without the photo", async () => {
    await deleteDocument(admin, await uploadPhoto(worker, job));

    const [removal, upload] = await listActivity();

    expect(removal).toMatchObject({ kind: "document_removed", payload: { name: "roof.jpg" } });
    expect(upload).not.toHaveProperty("document");
  });

  test("a note keeps its line breaks and markup as text", async () => {
    await addNote(worker, " Soft deck <b>here</b>\nيلزم استبداله ");

    const [entry] = await listActivity();

    expect(entry).toMatchObject({
      kind: "note_added",
      payload: { text: "Soft deck <b>here</b>\nيلزم استبداله" },
    });
  });

  test("a blank note is refused", async () => {
    await expect(addNote(worker, " \n ")).rejects.toMatchObject({
      fields: { text: { code: "required" } },
    });
  });
});

function addNote(member, text) {
  return member.call(documentRoutes.addNote, { params: { id: job.id }, body: { text } });
}

function updateDocument(member, { id, jobId }, body) {
  return member.call(documentRoutes.updateDocument, {
    params: { id: jobId, documentId: id },
    body,
  });
}

async function listActivity() {
  const page = await admin.call(jobRoutes.listJobActivity, { params: { id: job.id } });
  return page.items;
}
