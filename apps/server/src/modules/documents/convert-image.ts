import { createReadStream } from "node:fs";

import sharp, { type Metadata, type ResizeOptions, type Sharp } from "sharp";

/** EX_DATAERR of sysexits.h. The child process exits with it when the image cannot be decoded. */
export const DECODE_ERROR_EXIT_CODE = 65;

/** libvips errors have no code, so only the message tells a full disk from a corrupt image. */
const RESOURCE_ERROR_MESSAGE = /write|no space|out of memory|too many open files/i;

const THUMBNAIL_SIZE = 480;
/** Rotation needs the whole image in memory, which this bounds at about 10 MB. */
const MAX_ROTATED_SIZE = 2048;

/** The markers of EXIF, XMP and IPTC in JPEG, and of the PNG chunks that can hold them. */
const METADATA_MARKERS = [
  "Exif\0",
  "ns.adobe.com",
  "Photoshop 3.0",
  "eXIf",
  "tEXt",
  "zTXt",
  "iTXt",
];
const MAX_MARKER_LENGTH = Math.max(...METADATA_MARKERS.map((marker) => marker.length));

// Each upload is read once, so libvips's cache would only hold memory and file descriptors.
sharp.cache(false);
sharp.concurrency(1);

export interface PreparedImage {
  readonly path: string;
  readonly thumbnailPath: string;
  readonly width: number;
  readonly height: number;
}

/** Produces an upright image without metadata and a JPEG thumbnail, beside `uploadPath`. */
export async function convertImage(uploadPath: string): Promise<PreparedImage> {
  const metadata = await openImage(uploadPath).metadata();
  const image = (await containsMetadata(uploadPath))
    ? await removeMetadata(uploadPath, metadata)
    : { path: uploadPath, width: metadata.width, height: metadata.height };

  const thumbnailPath = `${uploadPath}.thumbnail`;
  await openImage(image.path)
    .resize(buildResizeOptions(THUMBNAIL_SIZE))
    .flatten({ background: "white" })
    .jpeg({ quality: 75 })
    .toFile(thumbnailPath);
  return { ...image, thumbnailPath };
}

/**
 * Scans the whole file, because sharp reports no metadata that follows the pixel data. A false
 * positive only costs a re-encoding.
 */
async function containsMetadata(path: string): Promise<boolean> {
  let previousTail = Buffer.alloc(0);
  for await (const chunk of createReadStream(path)) {
    const boundary = Buffer.concat([previousTail, chunk.subarray(0, MAX_MARKER_LENGTH)]);
    if (METADATA_MARKERS.some((marker) => chunk.includes(marker) || boundary.includes(marker))) {
      return true;
    }
    previousTail = chunk.subarray(-MAX_MARKER_LENGTH);
  }
  return false;
}

/** sharp writes no metadata, so the EXIF orientation is applied to the pixels first. */
async function removeMetadata(
  uploadPath: string,
  { format, orientation = 1 }: Metadata,
): Promise<Omit<PreparedImage, "thumbnailPath">> {
  const image = openImage(uploadPath);
  if (orientation !== 1) image.resize(buildResizeOptions(MAX_ROTATED_SIZE)).autoOrient();
  // Optimized Huffman coding would buffer the whole image.
  if (format === "jpeg") image.jpeg({ quality: 85, optimizeCoding: false });
  else image.png();

  const path = `${uploadPath}.stripped`;
  const { width, height } = await image.toFile(path);
  return { path, width, height };
}

/** Tolerates the decoder warnings that some cameras' files cause. `prepareImage` limits the size. */
export function openImage(path: string): Sharp {
  return sharp(path, { failOn: "error", limitInputPixels: false });
}

/** False for a host failure, after which the same image may still convert. */
export function isDecodeError(error: unknown): boolean {
  return (
    error instanceof Error && !("code" in error) && !RESOURCE_ERROR_MESSAGE.test(error.message)
  );
}

function buildResizeOptions(maxSize: number): ResizeOptions {
  return { width: maxSize, height: maxSize, fit: "inside", withoutEnlargement: true };
}
