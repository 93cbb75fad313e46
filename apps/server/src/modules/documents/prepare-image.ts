import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { ApiError } from "@ridgeboard/domain/errors/api-error";
import pLimit from "p-limit";
import type { Metadata } from "sharp";

import { IMAGE_CONVERTER_ARGUMENTS } from "../../paths";
import {
  convertImage,
  DECODE_ERROR_EXIT_CODE,
  isDecodeError,
  openImage,
  type PreparedImage,
} from "./convert-image";

const MAX_MEGAPIXELS = 110;
/** A progressive JPEG or an interlaced PNG cannot be decoded row by row. */
const MAX_PROGRESSIVE_MEGAPIXELS = 16;
/** Covers every photo that the app has shrunk. */
const MAX_IN_PROCESS_PIXELS = 2048 * 2048;
const CHILD_PROCESS_TIMEOUT_MS = 60_000;

const runExclusively = pLimit(1);

/** Converts one image at a time, so memory does not grow with the number of simultaneous uploads. */
export function prepareImage(uploadPath: string): Promise<PreparedImage> {
  return runExclusively(async () => {
    const metadata = await openImage(uploadPath).metadata();
    assertPixelCount(metadata);
    const isLarge = metadata.width * metadata.height > MAX_IN_PROCESS_PIXELS;
    return isLarge ? convertInChildProcess(uploadPath) : convertImage(uploadPath);
  }).catch((error) => {
    if (error instanceof ApiError) throw error;
    if (isDecodeError(error) || error.code === DECODE_ERROR_EXIT_CODE) {
      throw new ApiError("unreadable_image");
    }
    throw Object.assign(new ApiError("service_unavailable"), { cause: error });
  });
}

function assertPixelCount({ width, height, isProgressive }: Metadata): void {
  const maxMegapixels = isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_MEGAPIXELS;
  if (width * height > maxMegapixels * 1_000_000) {
    throw new ApiError("image_too_large", { values: { maxMegapixels } });
  }
}

/** glibc keeps the memory that libvips frees, about 150 MB after a few large images, until exit. */
async function convertInChildProcess(uploadPath: string): Promise<PreparedImage> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...IMAGE_CONVERTER_ARGUMENTS, uploadPath],
    { timeout: CHILD_PROCESS_TIMEOUT_MS },
  );
  return JSON.parse(stdout) as PreparedImage;
}
