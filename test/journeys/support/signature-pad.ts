import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import sharp from "sharp";

import { expect } from "./fixtures";

/** The letter L, in fractions of the pad's size. It has no symmetry, so mirroring would show. */
const STROKE_POINTS = [
  [0.2, 0.2],
  [0.2, 0.7],
  [0.6, 0.7],
];

export function getSignaturePad(page) {
  return page.getByRole("img", { name: /Signature pad|لوحة التوقيع/ });
}

export async function drawSignature(page) {
  const pad = getSignaturePad(page);
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  for (const [index, [xRatio, yRatio]] of STROKE_POINTS.entries()) {
    await page.mouse.move(x + width * xRatio, y + height * yRatio, { steps: 6 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** Checks that the stored PNG has the stroke of `drawSignature`, dark on white and in position. */
export async function expectStoredStroke(member, signatureId) {
  const { pngBase64 } = await member.call(equipmentRoutes.getSignature, {
    params: { id: signatureId },
  });
  const { data, info } = await sharp(Buffer.from(pngBase64, "base64"))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const getLuminance = (xRatio, yRatio) =>
    data[Math.round(yRatio * info.height) * info.width + Math.round(xRatio * info.width)];

  expect(getLuminance(0.2, 0.4)).toBeLessThan(100);
  expect(getLuminance(0.45, 0.7)).toBeLessThan(100);
  expect(getLuminance(0.8, 0.4)).toBe(255);
}
