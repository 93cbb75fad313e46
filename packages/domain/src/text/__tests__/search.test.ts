import fc from "fast-check";
import { expect, test } from "vitest";

import { matchesSearch } from "../search";

test.each([
  ['3/4" screw', 'Pancake screw 3/4"'],
  ["3/4” screw", 'Pancake screw 3/4"'],
  ["3/4", "Plywood ¾ in"],
  ["m2", "Membrane m²"],
  ["ECRAN", "Écran de sous-toiture"],
  ["الواح", "ألواح عزل"],
  ["لفه", "لفّة بيتومين"],
  ["عزل", "عـــزل"],
  ["مائى", "عازل مائي"],
  ["٤٤١٠", "004410"],
])("%j finds %j", (query, text) => {
  expect(matchesSearch(text, query)).toBe(true);
});

test("every word has to match", () => {
  expect(matchesSearch("Coil roofing nail", "nail screw")).toBe(false);
});

test("any text finds itself", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(matchesSearch(text, text)).toBe(true);
    }),
  );
});
