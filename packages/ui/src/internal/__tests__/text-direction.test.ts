import { getWritingDirection } from "../text-direction";

describe("getWritingDirection", () => {
  it.each([
    ["an English name", 'Pancake screw 3/4"', "ltr"],
    ["a SKU without letters", "004410-12", "ltr"],
    ["a sentence that starts with an English name", "\u2068Dana\u2069 بدأت المشروع.", "rtl"],
    ["a line of isolated English values", "\u2068North\u2069 · \u2068Dana\u2069", "rtl"],
  ])("orders %s in a right-to-left layout", (_title, text, expected) => {
    expect(getWritingDirection(text, true)).toBe(expected);
  });

  it.each([
    ["an Arabic title with English words", "عزل سطح Block B-12", "rtl"],
    ["an English title with Arabic words", "Block B-12 عزل سطح", "ltr"],
    ["a sentence that starts with an Arabic name", "\u2068خالد\u2069 started the job.", "ltr"],
  ])("orders %s in a left-to-right layout", (_title, text, expected) => {
    expect(getWritingDirection(text, false)).toBe(expected);
  });
});
