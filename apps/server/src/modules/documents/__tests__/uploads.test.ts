import { once } from "node:events";
import { mkdir, mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { request as createRequest } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { buildRequestHeaders } from "@ridgeboard/domain/api/send-request";
import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { MAX_DOCUMENT_BYTES } from "@ridgeboard/domain/documents/document-rules";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import {
  createJpeg,
  createPdf,
  downloadBytes,
  listDocuments,
  uploadDocument,
} from "@ridgeboard/test/support/document-fixtures";
import { createJob, getJob } from "@ridgeboard/test/support/job-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { sql } from "kysely";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { deleteOrphanedFilesTask } from "../document-files";
import { listStoredFiles } from "./stored-files";

const PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="plan.pdf"\r\n\r\n';

const server = setUpTestServer({ LOG_LEVEL: "silent" });
let admin, job, temporaryDirectory;

beforeEach(async () => {
  ({ admin } = await createTestCompany(server));
  job = await createJob(admin);
  temporaryDirectory = await mkdtemp(join(tmpdir(), "ridgeboard-tmp-"));
  vi.stubEnv("TMPDIR", temporaryDirectory);
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(temporaryDirectory, { recursive: true });
});

test("stores a PDF unchanged", async () => {
  const document = await uploadDocument(admin, job, createPdf());

  expect(document).toMatchObject({
    jobId: job.id,
    name: "plan.pdf",
    mime: "application/pdf",
    sizeBytes: 2048,
  });
  expect(await downloadBytes(document.url)).toEqual(createPdf());
});

test("lists the document on its job without raising the job's version", async () => {
  const document = await uploadDocument(admin, job, createPdf());

  expect(await getJob(admin, job)).toMatchObject({
    documentIds: [document.id],
    version: job.version,
  });
});

test("lists the document on its job in the job list", async () => {
  const document = await uploadDocument(admin, job, createPdf());

  const { items } = await admin.call(jobRoutes.listJobs);

  expect(items.find(({ id }) => id === job.id).documentIds).toEqual([document.id]);
});

test("judges the type by content, not by the file name", async () => {
  const document = await uploadDocument(admin, job, await createJpeg(), { fileName: "scan.pdf" });

  expect(document.mime).toBe("image/jpeg");
});

test("names the stored file itself", async () => {
  const document = await uploadDocument(admin, job, createPdf(), { name: "../roof/plan.pdf" });

  expect(await listStoredFiles(server, admin)).toEqual([`${document.id}.original`]);
});

test("accepts a file of exactly 20 MiB", async () => {
  const document = await uploadDocument(admin, job, createPdf(20 * 1024 * 1024));

  expect(document.sizeBytes).toBe(20 * 1024 * 1024);
});

describe("a refused upload leaves no row and no file", () => {
  test.each([
    ["one byte over the limit", () => createPdf(MAX_DOCUMENT_BYTES + 1), 413, "file_too_large"],
    ["HTML named as a PDF", () => "<html>Roof plan</html>", 415, "unsupported_file_type"],
    ["an empty file", () => "", 400, "empty_file"],
    [
      "a truncated JPEG",
      async () => (await createJpeg(2000, 2000)).subarray(0, 2000),
      415,
      "unreadable_image",
    ],
  ])("%s", async (_title, createContent, status, code) => {
    await expect(uploadDocument(admin, job, await createContent())).rejects.toMatchObject({
      status,
      code,
    });

    await expectNothingStored();
  });

  test("a form without a file", async () => {
    const formData = new FormData();
    formData.append("caption", "North slope");

    const upload = admin.call(documentRoutes.uploadDocument, { params: job }, { formData });

    await expect(upload).rejects.toMatchObject({
      status: 400,
      fields: { file: { code: "required" } },
    });
    await expectNothingStored();
  });

  test("a body without its closing boundary", async () => {
    const request = startRawUpload(createPdf(200_000)).end();

    const [response] = await once(request, "response");

    expect(response.statusCode).toBe(400);
    await expectNothingStored();
  });

  test("an oversized body that is still being sent", async () => {
    const request = startRawUpload(createPdf(MAX_DOCUMENT_BYTES + 100_000));

    const [response] = await once(request, "response");
    request.destroy();

    expect(response.statusCode).toBe(413);
    await expectNothingStored();
  });

  test("a connection that drops in the middle of the file", async () => {
    const request = startRawUpload(createPdf(200_000));
    await expect.poll(() => readdir(temporaryDirectory)).toHaveLength(1);

    await once(request.destroy(), "error");

    await expectNothingStored();
  });
});

describe("Idempotency-Key", () => {
  const options = { idempotencyKey: "upload-1" };

  test("simultaneous repeats store one document", async () => {
    const documents = await Promise.all(
      [1, 2, 3].map(() => uploadDocument(admin, job, createPdf(), options)),
    );

    expect(new Set(documents.map(({ id }) => id)).size).toBe(1);
    expect(await listDocuments(admin, job)).toHaveLength(1);
    expect(await listStoredFiles(server, admin)).toHaveLength(1);
  });

  test("the same key with other content is refused", async () => {
    await uploadDocument(admin, job, createPdf(), options);

    await expect(uploadDocument(admin, job, createPdf(4096), options)).rejects.toMatchObject({
      code: "idempotency_key_reused",
    });
    expect(await listStoredFiles(server, admin)).toHaveLength(1);
  });
});

describe("an unwritable file store", () => {
  let companyDirectory;

  // A file in place of the directory blocks writes even for the root user.
  beforeEach(async () => {
    companyDirectory = join(server.settings.FILES_DIR, admin.companyId);
    await writeFile(companyDirectory, "");
  });

  test("answers 503, and accepts the retry after it recovers", async () => {
    const upload = () => uploadDocument(admin, job, createPdf(), { idempotencyKey: "upload-1" });
    await expect(upload()).rejects.toMatchObject({ status: 503 });

    await rm(companyDirectory);
    await upload();

    expect(await listDocuments(admin, job)).toHaveLength(1);
  });

  test("leaves a queued task that deletes a partly written file", async () => {
    await expect(uploadDocument(admin, job, createPdf())).rejects.toMatchObject({ status: 503 });
    const { rows } = await sql`
      select payload from graphile_worker._private_jobs where payload ->> 'companyId' = ${admin.companyId}
    `.execute(server.database);
    await rm(companyDirectory);
    await mkdir(companyDirectory);
    await writeFile(join(companyDirectory, `${rows[0].payload.id}.original`), "%PDF");

    await deleteOrphanedFilesTask.run(server.services, rows[0].payload);

    await expectNothingStored();
  });
});

function startRawUpload(content) {
  const request = createRequest(`${server.url}/api/jobs/${job.id}/documents`, {
    method: "POST",
    headers: {
      ...buildRequestHeaders(admin),
      "Content-Type": "multipart/form-data; boundary=boundary",
    },
  });
  request.write(PART_HEADER);
  request.write(content);
  return request;
}

async function expectNothingStored() {
  await expect.poll(() => readdir(temporaryDirectory)).toEqual([]);
  expect(await listDocuments(admin, job)).toEqual([]);
  expect(await listStoredFiles(server, admin)).toEqual([]);
}
