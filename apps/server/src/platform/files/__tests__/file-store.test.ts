import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { buffer as readStream } from "node:stream/consumers";

import { findFreePort } from "@ridgeboard/dev/find-free-port";
import { MAX_DOCUMENT_BYTES } from "@ridgeboard/domain/documents/document-rules";
import {
  createPdf,
  downloadBytes,
  uploadDocument,
} from "@ridgeboard/test/support/document-fixtures";
import { createJob } from "@ridgeboard/test/support/job-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";

import { createFileStore } from "../create-file-store";
import { createS3Client, createS3FileStore } from "../s3-file-store";

const SOURCE_PATH = import.meta.filename;

const s3Options = {
  endpoint: process.env.TEST_S3_ENDPOINT,
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID ?? "ridgeboard",
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY ?? "ridgeboard",
  bucket: "ridgeboard-test",
  region: "us-east-1",
  forcePathStyle: true,
};

describe("directory store", () => defineFileStoreTests({}));

describe.skipIf(!s3Options.endpoint)("S3 store at TEST_S3_ENDPOINT", () => {
  beforeAll(async () => {
    const client = createS3Client(s3Options);
    const bucket = { Bucket: s3Options.bucket };
    await client.headBucket(bucket).catch(() => client.createBucket(bucket));
    client.destroy();
  });

  defineFileStoreTests({
    FILES_DIR: "",
    S3_ENDPOINT: s3Options.endpoint,
    S3_BUCKET: s3Options.bucket,
    S3_ACCESS_KEY_ID: s3Options.accessKeyId,
    S3_SECRET_ACCESS_KEY: s3Options.secretAccessKey,
  });

  test("a wrong secret is a 503, not a missing file", async () => {
    const fileStore = createS3FileStore({ ...s3Options, secretAccessKey: "mistyped" });

    await expect(fileStore.hasFile("key")).rejects.toMatchObject({ status: 503 });
  });
});

test("an S3 store that is down gives 503", async () => {
  const endpoint = `http://127.0.0.1:${await findFreePort()}`;
  const fileStore = createS3FileStore({ ...s3Options, endpoint });
  // The AWS SDK warns on the console when a streamed upload fails.
  const warningSpy = vi.spyOn(console, "warn").mockImplementation(() => {});
  onTestFinished(() => warningSpy.mockRestore());

  await expect(fileStore.writeFile("key", SOURCE_PATH)).rejects.toMatchObject({ status: 503 });
});

test.each([
  [{ S3_BUCKET: "roofs", FILES_DIR: "files" }, "S3_ENDPOINT"],
  [{ S3_BUCKET: "roofs", S3_ENDPOINT: "http://127.0.0.1" }, "S3_ACCESS_KEY_ID"],
])("the partial settings %j stop the server, naming %s", async (settings, missingName) => {
  await expect(createFileStore(settings)).rejects.toThrow(`${missingName} is required`);
});

function defineFileStoreTests(settings) {
  const server = setUpTestServer(settings);
  let fileStore, key;

  beforeEach(() => {
    fileStore = server.services.fileStore;
    key = `${randomUUID()}/file`;
  });

  test("finds a written file", async () => {
    await fileStore.writeFile(key, SOURCE_PATH);

    expect(await fileStore.hasFile(key)).toBe(true);
  });

  test("reads a range with an inclusive end", async () => {
    await fileStore.writeFile(key, SOURCE_PATH);

    const content = await readStream(await fileStore.openFile(key, { start: 10, end: 19 }));

    expect(content).toEqual((await readFile(SOURCE_PATH)).subarray(10, 20));
  });

  test("opens a missing file as null", async () => {
    expect(await fileStore.openFile(key)).toBeNull();
  });

  test("deletes a file idempotently", async () => {
    await fileStore.writeFile(key, SOURCE_PATH);

    await fileStore.deleteFile(key);
    await fileStore.deleteFile(key);

    expect(await fileStore.hasFile(key)).toBe(false);
  });

  test("serves the largest upload back unchanged", async () => {
    const { admin } = await createTestCompany(server);
    const content = createPdf(MAX_DOCUMENT_BYTES);

    const { url } = await uploadDocument(admin, await createJob(admin), content);

    expect(content.equals(await downloadBytes(url))).toBe(true);
  });
}
