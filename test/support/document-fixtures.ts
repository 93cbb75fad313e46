import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import sharp from "sharp";

/** A file that is recognized as a PDF, of exactly `sizeBytes`. */
export function createPdf(sizeBytes = 2048) {
  const content = Buffer.alloc(sizeBytes, "0123456789");
  content.write("%PDF-1.7\n%");
  return content;
}

/** A sharp pipeline for an image whose left half is red and whose right half is blue. */
export function drawImage(width = 400, height = 200) {
  return sharp({ create: { width: width / 2, height, channels: 3, background: "red" } }).extend({
    right: width / 2,
    background: "blue",
  });
}

export function createJpeg(width, height) {
  return drawImage(width, height).jpeg().toBuffer();
}

/** Landscape pixels with an EXIF rotation and a GPS position. Upright, it is red above blue. */
export function createPortraitPhoto(width, height) {
  return drawImage(width, height)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "39/1 44/1 21/1" } })
    .jpeg()
    .toBuffer();
}

/** `query` holds `tag`, `caption` and `name`. */
export function uploadDocument(member, job, content, options = {}) {
  const { fileName = "plan.pdf", idempotencyKey, ...query } = options;
  const formData = new FormData();
  formData.append("file", new Blob([content]), fileName);
  const input = { params: { id: job.id }, query };
  return member.call(documentRoutes.uploadDocument, input, { formData, idempotencyKey });
}

export async function uploadPhoto(member, job, options = {}) {
  return uploadDocument(member, job, await createJpeg(), { fileName: "roof.jpg", ...options });
}

export async function listDocuments(member, job) {
  const page = await member.call(documentRoutes.listDocuments, { params: { id: job.id } });
  return page.items;
}

export function deleteDocument(member, { id, jobId }) {
  return member.call(documentRoutes.deleteDocument, { params: { id: jobId, documentId: id } });
}

export async function downloadBytes(url) {
  const response = await fetch(url);
  return Buffer.from(await response.arrayBuffer());
}
