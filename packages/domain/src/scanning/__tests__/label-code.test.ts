import fc from "fast-check";
import { expect, test } from "vitest";

import { buildLabelCode, parseLabelCode } from "../label-code";

const ID = "0b8f6c1e-52d4-4c7a-9f30-6a1d2e3f4b5c";

test("a label parses to its target, whichever server printed it", () => {
  const targets = fc.record({ type: fc.constantFrom("material", "equipment"), id: fc.uuid() });

  fc.assert(
    fc.property(fc.webUrl(), targets, (publicUrl, target) => {
      expect(parseLabelCode(buildLabelCode(publicUrl, target))).toEqual(target);
    }),
  );
});

test("a label is the URL of the record's page", () => {
  expect(buildLabelCode("https://roofing.test/", { type: "material", id: ID })).toBe(
    `https://roofing.test/inventory/${ID}`,
  );
});

test("parses a label that a keyboard scanner typed with Caps Lock on", () => {
  const code = `https://roofing.test/equipment/${ID}`.toUpperCase();

  expect(parseLabelCode(code)).toEqual({ type: "equipment", id: ID });
});

test.each([
  ID,
  "004410",
  `https://roofing.test/jobs/${ID}`,
  "https://roofing.test/inventory/new",
  `https://roofing.test/inventory/${ID}0`,
])("%s is not a label", (code) => {
  expect(parseLabelCode(code)).toBeNull();
});
