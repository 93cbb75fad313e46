import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { createSignature, requestCheckout } from "@ridgeboard/test/support/equipment-fixtures";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import sharp from "sharp";
import { expect, test } from "vitest";

import { normalizeSignature } from "../normalize-signature";
import { createCrew } from "./create-crew";

const server = setUpTestServer();

async function convertSignature(convert) {
  const image = sharp(Buffer.from(await createSignature(), "base64"));
  return (await convert(image).toBuffer()).toString("base64");
}

test.each([
  ["an empty string", "signature_blank", () => ""],
  ["a transparent pad", "signature_blank", () => createSignature("")],
  [
    "a white pad",
    "signature_blank",
    () => createSignature(`<rect width="600" height="300" fill="white"/>`),
  ],
  ["a black pad", "signature_blank", () => createSignature(`<rect width="600" height="300"/>`)],
  ["a single tap", "signature_blank", () => createSignature(`<circle cx="90" cy="90" r="4"/>`)],
  ["text", "signature_not_png", () => "Omar Haddad"],
  ["a JPEG", "signature_not_png", () => convertSignature((image) => image.jpeg())],
  ["a truncated PNG", "signature_not_png", async () => (await createSignature()).slice(0, 800)],
  ["600 KB", "signature_too_large", () => Buffer.alloc(600 * 1024).toString("base64")],
  [
    "5,000 pixels of width",
    "signature_too_large",
    () => convertSignature((image) => image.resize(5000, 10)),
  ],
])("%s is refused as %s", async (_description, code, createInput) => {
  const { worker, welder } = await createCrew(server);

  await expect(
    requestCheckout(worker, welder, { signature: await createInput() }),
  ).rejects.toMatchObject({ fields: { signature: { code } } });
});

test.each([
  ["transparent", (image) => image],
  ["16-bit, triple-density", (image) => image.resize(1800).toColourspace("rgb16")],
  ["greyscale", (image) => image.toColourspace("b-w")],
])("a %s PNG is stored 600 pixels wide, dark on white", async (_description, convert) => {
  const storedImage = sharp(await normalizeSignature(await convertSignature(convert)));

  const [luminance] = (await storedImage.stats()).channels;
  expect(await storedImage.metadata()).toMatchObject({ width: 600, height: 300, hasAlpha: false });
  expect(luminance.min).toBeLessThan(30);
  expect(luminance.mean).toBeGreaterThan(240);
});

test("only the signer and equipment editors can read a signature", async () => {
  const { manager, worker, coworker, welder } = await createCrew(server);
  const otherCrew = await createCrew(server);
  const params = { id: (await requestCheckout(worker, welder)).checkoutSignatureId };

  const responses = await Promise.all(
    [worker, manager, coworker, otherCrew.manager].map((member) =>
      member.fetch(equipmentRoutes.getSignature, { params }),
    ),
  );

  expect(responses.map((response) => response.status)).toEqual([200, 200, 403, 404]);
});
