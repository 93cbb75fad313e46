import { normalizeDigits, removeFormatCharacters } from "../text/digits";

/** UPC-A, EAN-13 and GTIN-14 write one product number with more or fewer leading zeros. */
const GTIN_LENGTHS = [12, 13, 14];
const MAX_GTIN_LENGTH = 14;
/** Some scanners prepend an AIM symbology identifier, such as "]C1" for GS1-128. */
const SYMBOLOGY_IDENTIFIER = /^\][a-z]\d/;

/** The server stores this output, so a change to it needs a migration of the linked barcodes. */
export function normalizeBarcode(code: string): string {
  const compactCode = normalizeDigits(removeFormatCharacters(code))
    .toLowerCase()
    .replace(/\s/g, "")
    .replace(SYMBOLOGY_IDENTIFIER, "");
  return isGtin(compactCode) ? compactCode.padStart(MAX_GTIN_LENGTH, "0") : compactCode;
}

/** The SKUs and serials that `code` matches, ignoring case. Leading zeros vary only in a GTIN. */
export function listCodeVariants(code: string): string[] {
  const barcode = normalizeBarcode(code);
  const gtinVariants = isGtin(barcode) ? listGtinVariants(barcode) : [];
  return [...new Set([code, normalizeDigits(removeFormatCharacters(code)), ...gtinVariants])];
}

function listGtinVariants(paddedGtin: string): string[] {
  return GTIN_LENGTHS.map((length) => paddedGtin.slice(-length)).filter(
    (variant) => variant.padStart(MAX_GTIN_LENGTH, "0") === paddedGtin,
  );
}

function isGtin(code: string): boolean {
  if (!/^\d+$/.test(code) || !GTIN_LENGTHS.includes(code.length)) return false;
  const checksum = [...code]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return checksum % 10 === 0;
}
