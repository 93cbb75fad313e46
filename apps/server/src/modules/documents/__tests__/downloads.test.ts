import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { createPdf, uploadDocument } from "@ridgeboard/test/support/document-fixtures";
import { createJob } from "@ridgeboard/test/support/job-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { parse as parseContentDisposition } from "content-disposition";
import { afterEach, beforeAll, expect, test, vi } from "vitest";

const server = setUpTestServer();
let admin, uploadPdf;

beforeAll(async () => {
  ({ admin } = await createTestCompany(server));
  const job = await createJob(admin);
  uploadPdf = (options) => uploadDocument(admin, job, createPdf(2048), options);
});

afterEach(() => vi.useRealTimers());

test.each([
  [290, 200],
  [301, 403],
])("after %i seconds a URL answers %i", async (elapsedSeconds, expectedStatus) => {
  const { url } = await uploadPdf();

  vi.setSystemTime(Date.now() + elapsedSeconds * 1000);

  expect((await fetch(url)).status).toBe(expectedStatus);
});

test("reading a document signs a new URL", async () => {
  const { id } = await uploadPdf();
  vi.setSystemTime(Date.now() + 301_000);

  const { url } = await admin.call(documentRoutes.getDocument, { params: { id } });

  expect((await fetch(url)).status).toBe(200);
});

test("a replayed upload signs a new URL", async () => {
  await uploadPdf({ idempotencyKey: "upload-1" });
  vi.setSystemTime(Date.now() + 301_000);

  const { url } = await uploadPdf({ idempotencyKey: "upload-1" });

  expect((await fetch(url)).status).toBe(200);
});

test.each([
  ["expires", "99999999999"],
  ["signature", ""],
])("refuses a URL whose %s was changed", async (parameter, value) => {
  const url = new URL((await uploadPdf()).url);

  url.searchParams.set(parameter, value);

  expect((await fetch(url)).status).toBe(403);
});

test("a signature opens only its own document", async () => {
  const [first, second] = [await uploadPdf(), await uploadPdf()];

  expect((await fetch(first.url.replace(first.id, second.id))).status).toBe(403);
});

test.each([
  ["bytes=0-99", 0, 99],
  ["bytes=2000-", 2000, 2047],
  ["bytes=-10", 2038, 2047],
  ["bytes=2040-9999", 2040, 2047],
])("serves Range %s", async (range, start, end) => {
  const response = await fetch((await uploadPdf()).url, { headers: { range } });

  expect(response.status).toBe(206);
  expect(response.headers.get("content-range")).toBe(`bytes ${start}-${end}/2048`);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(createPdf().subarray(start, end + 1));
});

test("answers 416 to a range past the end", async () => {
  const response = await fetch((await uploadPdf()).url, { headers: { range: "bytes=2048-" } });

  expect(response.status).toBe(416);
  expect(response.headers.get("content-range")).toBe("bytes */2048");
});

test.each([
  [{ fileName: "مخطط السطح.pdf" }, "مخطط السطح.pdf"],
  [{ fileName: "façade.pdf" }, "façade.pdf"],
  [{ name: 'Flashing 3/4"; rev 2.pdf' }, 'Flashing 3_4"; rev 2.pdf'],
  [{ name: "first\r\nsecond.pdf" }, "first second.pdf"],
  [{ fileName: "plan.html" }, "plan.html.pdf"],
])("offers the upload %j as %s", async (options, expectedName) => {
  const response = await fetch((await uploadPdf(options)).url);

  expect(parseContentDisposition(response.headers.get("content-disposition"))).toMatchObject({
    type: "inline",
    parameters: { filename: expectedName },
  });
});
