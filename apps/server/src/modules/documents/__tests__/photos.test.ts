import { crc32 } from "node:zlib";

import {
  createJpeg,
  createPortraitPhoto,
  downloadBytes,
  drawImage,
  uploadDocument,
} from "@ridgeboard/test/support/document-fixtures";
import { createJob } from "@ridgeboard/test/support/job-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";

const PNG_END_CHUNK_BYTES = 12;
const XMP_WITH_LOCATION = '<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 39,44N</x:xmpmeta>';

const server = setUpTestServer();
let uploadImage;

beforeAll(async () => {
  const { admin } = await createTestCompany(server);
  const job = await createJob(admin);
  uploadImage = (content) => uploadDocument(admin, job, content, { fileName: "roof.jpg" });
});

test.each(["url", "thumbnailUrl"])(
  "a portrait photo whose rotation is in EXIF is upright at its %s",
  async (urlField) => {
    const document = await uploadImage(await createPortraitPhoto(400, 200));

    const image = sharp(await downloadBytes(document[urlField]));

    expect(await image.metadata()).toMatchObject({
      width: 200,
      height: 400,
      autoOrient: { width: 200, height: 400 },
    });
    const topRightPixel = await image
      .extract({ left: 199, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightPixel[0]).toBeGreaterThan(240);
  },
);

test("reports the dimensions and size of the stored photo", async () => {
  const document = await uploadImage(await createPortraitPhoto(400, 200));

  const { length } = await downloadBytes(document.url);

  expect(document).toMatchObject({ width: 200, height: 400, sizeBytes: length });
});

test("removes EXIF, which holds the location", async () => {
  const photo = await createPortraitPhoto();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const { url } = await uploadImage(photo);

  expect((await sharp(await downloadBytes(url)).metadata()).exif).toBeUndefined();
});

test.each([
  ["the XMP of a JPEG", () => drawImage().withXmp(XMP_WITH_LOCATION).jpeg().toBuffer()],
  [
    "a second image after the JPEG",
    async () =>
      Buffer.concat([
        await createJpeg(),
        await drawImage().withXmp(XMP_WITH_LOCATION).jpeg().toBuffer(),
      ]),
  ],
  [
    "a PNG text chunk after the pixels",
    () => createPngWithTrailingText("exif:GPSLatitude\u000039"),
  ],
])("removes a location in %s", async (_title, createContent) => {
  const content = await createContent();
  expect(content.includes("GPSLatitude")).toBe(true);

  const { url } = await uploadImage(content);

  expect((await downloadBytes(url)).includes("GPSLatitude")).toBe(false);
});

test.each(["jpeg", "png"])("stores a %s without metadata unchanged", async (format) => {
  const content = await drawImage().toFormat(format).toBuffer();

  const document = await uploadImage(content);

  expect(document.mime).toBe(`image/${format}`);
  expect(await downloadBytes(document.url)).toEqual(content);
});

test("reduces a full-size photo that needs rotation to 2,048 pixels", async () => {
  const document = await uploadImage(await createPortraitPhoto(4032, 3024));

  expect(document).toMatchObject({ width: 1536, height: 2048 });
});

test("fits a thumbnail within 480 pixels", async () => {
  const { thumbnailUrl } = await uploadImage(await createJpeg(2000, 1000));

  expect(await sharp(await downloadBytes(thumbnailUrl)).metadata()).toMatchObject({
    width: 480,
    height: 240,
  });
});

test("refuses a small file that declares a huge image", async () => {
  const content = await createJpeg();
  const frameOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(30_000, frameOffset + 5);
  content.writeUInt16BE(30_000, frameOffset + 7);

  await expect(uploadImage(content)).rejects.toMatchObject({
    status: 413,
    code: "image_too_large",
  });
});

async function createPngWithTrailingText(text) {
  const png = await drawImage().png().toBuffer();
  const chunk = Buffer.alloc(text.length + 12);
  chunk.writeUInt32BE(text.length);
  chunk.write(`tEXt${text}`, 4);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return Buffer.concat([
    png.subarray(0, -PNG_END_CHUNK_BYTES),
    chunk,
    png.subarray(-PNG_END_CHUNK_BYTES),
  ]);
}
