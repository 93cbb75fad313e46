import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expect } from "vitest";

import { createPdf, listDocuments, uploadDocument } from "../support/document-fixtures";
import { test } from "./support/test-cluster";
import { startWorkload } from "./support/workload";

test("an unwritable file store fails only uploads, and a later retry stores one document", async ({
  cluster,
}) => {
  await cluster.startServer();
  const workload = await startWorkload(cluster);
  const { company, worker, job } = workload;
  const idempotencyKey = randomUUID();
  const sendUpload = () => uploadDocument(worker, job, createPdf(), { idempotencyKey });

  // Permissions do not stop root, but a file at the path of the company's directory does.
  const companyPath = join(cluster.settings.FILES_DIR, company.id);
  await writeFile(companyPath, "");
  await expect(sendUpload()).rejects.toMatchObject({ status: 503 });
  await workload.waitForProgress();
  await rm(companyPath);
  const document = await sendUpload();

  expect(await listDocuments(worker, job)).toMatchObject([{ id: document.id }]);
  expect(workload.getRetryCount()).toBe(0);
  await workload.stopAndVerify();
});
