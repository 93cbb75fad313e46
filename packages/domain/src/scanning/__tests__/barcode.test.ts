import { expect, test } from "vitest";

import { listCodeVariants, normalizeBarcode } from "../barcode";

test.each([
  "036000291452",
  "0036000291452",
  "00036000291452",
  "0 36000 29145 2",
  "٠٣٦٠٠٠٢٩١٤٥٢",
  "]E00036000291452",
])("%s normalizes to the same GTIN", (code) => {
  expect(normalizeBarcode(code)).toBe("00036000291452");
});

test.each(["004410", "036000291453"])("%s is no GTIN and keeps its leading zeros", (code) => {
  expect(normalizeBarcode(code)).toBe(code);
});

test("an EAN-13 without a leading zero has no UPC-A variant", () => {
  expect(listCodeVariants("4006381333931")).toEqual(["4006381333931", "04006381333931"]);
});
