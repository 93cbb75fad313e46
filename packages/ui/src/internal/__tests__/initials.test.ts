import { getInitials } from "../initials";

describe("getInitials", () => {
  it.each([
    ["uses the first and last words", "Dana María de la Reyes", "DR"],
    ["returns one letter for one word", "omar", "O"],
    ["ignores punctuation and outer spaces", '  "Big" Élise - ', "BÉ"],
    ["skips the Arabic article and keeps the letters apart", "خالد العتيبي", "خ\u200Cع"],
    ["returns an empty string for a name without letters", "—", ""],
  ])("%s", (_title, name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
