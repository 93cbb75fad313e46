import { describe, expect, test } from "vitest";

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

function findKeys(catalog, predicate) {
  return flattenCatalog(catalog)
    .filter(([key, text]) => predicate(text, key))
    .map(([key]) => key);
}

test("each Arabic text has the placeholders of its English text", () => {
  const englishTexts = new Map(flattenCatalog(englishCatalog));
  for (const [key, arabicText] of flattenCatalog(arabicCatalog)) {
    const englishText =
      englishTexts.get(key) ?? englishTexts.get(key.replace(/_[a-z]+$/, "_other"));
    expect.soft(listPlaceholders(arabicText), key).toEqual(listPlaceholders(englishText));
  }
});

test.each([
  ["a middle dot, which looks like a zero", /·/],
  ["Latin punctuation after an Arabic word", /\p{Script=Arabic}[,;?]/u],
  ["a gendered verb before the actor", /^\S+ \{\{actor/],
])("no Arabic text has %s", (_description, pattern) => {
  expect(findKeys(arabicCatalog, (text) => pattern.test(text))).toEqual([]);
});

test("Arabic singular and dual forms spell the number as a word", () => {
  const hasNumeral = (text, key) => /_(one|two)$/.test(key) && text.includes("{{count");
  expect(findKeys(arabicCatalog, hasNumeral)).toEqual([]);
});

describe.each([
  ["English", englishCatalog],
  ["Arabic", arabicCatalog],
])("the %s catalog", (_language, catalog) => {
  test("formats every count and limit", () => {
    const unformattedNumber = /\{\{(count|\w+Count|min|max)\}\}/;
    expect(findKeys(catalog, (text) => unformattedNumber.test(text))).toEqual([]);
  });

  test("isolates user text, except in page titles and spreadsheet headers", () => {
    const unisolatedText = /\{\{(name|\w+Name|actor|title|email|phone|sku|serial|code|unit)\}\}/;
    expect(findKeys(catalog, (text) => unisolatedText.test(text))).toEqual([
      "common.navigation.pageTitle",
      "reports.columns.inWarehouse",
    ]);
  });
});
