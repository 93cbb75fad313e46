import { normalizeDigits, removeFormatCharacters } from "./digits";

/** Variants that Unicode decomposition leaves alone, and the quotes that phone keyboards insert. */
const CHARACTER_FOLDS: Readonly<Record<string, string>> = {
  "\u0640": "", // tatweel
  "\u0671": "\u0627", // alef wasla
  "\u0649": "\u064a", // alef maksura
  "\u06cc": "\u064a", // Persian ya
  "\u06a9": "\u0643", // Persian kaf
  "\u0629": "\u0647", // ta marbuta
  "\u03c2": "\u03c3", // final sigma
  "\u2018": "'",
  "\u2019": "'",
  "\u2032\u2032": '"',
  "\u2032": "'",
  "\u201c": '"',
  "\u201d": '"',
  "\u2013": "-",
  "\u2014": "-",
  "\u2044": "/",
  "×": "x",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i",
};

const FOLDED_CHARACTERS = new RegExp(Object.keys(CHARACTER_FOLDS).join("|"), "g");

/** The server stores this output, so a change to it needs a migration that folds the rows again. */
export function foldSearchText(text: string): string {
  return normalizeDigits(removeFormatCharacters(text))
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(FOLDED_CHARACTERS, (character) => CHARACTER_FOLDS[character] ?? character);
}

/** The value of a table's `search_text` column. */
export function buildSearchText(...fields: readonly string[]): string {
  return foldSearchText(fields.join(" "));
}

export function splitSearchWords(query: string): string[] {
  return [...new Set(foldSearchText(query).split(/\s+/))].filter((word) => word !== "");
}

/** True when every word of `query` occurs in `text`, in any order. */
export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldSearchText(text);
  return splitSearchWords(query).every((word) => foldedText.includes(word));
}
