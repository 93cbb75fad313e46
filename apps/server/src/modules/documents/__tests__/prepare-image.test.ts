import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createJpeg } from "@ridgeboard/test/support/document-fixtures";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { prepareImage } from "../prepare-image";

let directory, uploadPath;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "ridgeboard-image-"));
  uploadPath = path.join(directory, "upload");
});

afterEach(() => rm(directory, { recursive: true }));

describe.each([
  ["in the server's process", 2000],
  ["in a child process", 2100],
])("a conversion %s", (_title, size) => {
  test("refuses a truncated image", async () => {
    await writeFile(uploadPath, (await createJpeg(size, size)).subarray(0, 2000));

    await expect(prepareImage(uploadPath)).rejects.toMatchObject({ code: "unreadable_image" });
  });

  test("answers 503 when its output cannot be written", async () => {
    await writeFile(uploadPath, await createJpeg(size, size));
    await mkdir(`${uploadPath}.thumbnail`);

    await expect(prepareImage(uploadPath)).rejects.toMatchObject({ status: 503 });
  });
});
