import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import sharp from "sharp";

const MAX_BYTES = 512 * 1024;
const MAX_SIDE_PIXELS = 4096;
const DATA_URL_PREFIX = /^data:image\/png;base64,/;
const PNG_MAGIC_BYTES = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const STORED_SIZE = { width: 600, height: 600, fit: "inside", withoutEnlargement: true } as const;
/** High enough for a thin stroke that downscaling has lightened. */
const MAX_INK_LUMINANCE = 200;
/** Ink must occur in this share of the rows or columns, which the dot of a tap does not reach. */
const MIN_INK_SPAN_RATIO = 0.03;
const MAX_INK_AREA_RATIO = 0.5;

/** Validates an uploaded signature and re-encodes it as a small, opaque, dark-on-white PNG. */
export async function normalizeSignature(pngBase64: string): Promise<Buffer> {
  const png = Buffer.from(pngBase64.replace(DATA_URL_PREFIX, ""), "base64");
  if (png.length > MAX_BYTES) throw createFieldError("signature", "signature_too_large");
  if (!png.subarray(0, PNG_MAGIC_BYTES.length).equals(PNG_MAGIC_BYTES)) throwInvalidPngError();

  const metadata = await sharp(png, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidPngError);
  if (Math.max(metadata.width, metadata.height) > MAX_SIDE_PIXELS) {
    throw createFieldError("signature", "signature_too_large");
  }

  const { data: luminances, info } = await sharp(png)
    .flatten({ background: "white" })
    .resize(STORED_SIZE)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidPngError);
  const { width, height } = info;
  if (!hasStroke(luminances, width, height)) throw createFieldError("signature", "signature_blank");

  return sharp(luminances, { raw: { width, height, channels: 1 } })
    .toColourspace("b-w")
    .png()
    .toBuffer();
}

function hasStroke(luminances: Buffer, width: number, height: number): boolean {
  const inkColumns = new Set<number>();
  const inkRows = new Set<number>();
  let inkPixelCount = 0;
  luminances.forEach((luminance, index) => {
    if (luminance > MAX_INK_LUMINANCE) return;
    inkPixelCount += 1;
    inkColumns.add(index % width);
    inkRows.add(Math.floor(index / width));
  });
  const inkSpanRatio = Math.max(inkColumns.size, inkRows.size) / Math.max(width, height);
  const inkAreaRatio = inkPixelCount / luminances.length;
  return inkSpanRatio >= MIN_INK_SPAN_RATIO && inkAreaRatio <= MAX_INK_AREA_RATIO;
}

function throwInvalidPngError(): never {
  throw createFieldError("signature", "signature_not_png");
}
