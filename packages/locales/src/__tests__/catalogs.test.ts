import { expect, test } from "vitest";

import { arabicCatalog } from "../ar";
import { englishCatalog } from "../en";

function flattenCatalog(catalog, prefix = "") {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

/** `count` is left out, because the zero, one and two forms spell the number as a word. */
function listPlaceholders(text) {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== "count").sort();
}

test("each Arabic text has the placeholders of its English text", () => {
  const englishTexts = new Map(flattenCatalog(englishCatalog));
  for (const [key, arabicText] of flattenCatalog(arabicCatalog)) {
    const englishText =
      englishTexts.get(key) ?? englishTexts.get(key.replace(/_[a-z]+$/, "_other"));
    expect.soft(listPlaceholders(arabicText), key).toEqual(listPlaceholders(englishText));
  }
});
