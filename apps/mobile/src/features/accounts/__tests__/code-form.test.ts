import { extractCodeDigits } from "../code-form";

test.each(["٤٨٢٩١٣", "482 913", " 482913\n"])("reads %j as 482913", (text) => {
  expect(extractCodeDigits(text, "", 6)).toBe("482913");
});

test("a code pasted after a complete code replaces it", () => {
  expect(extractCodeDigits("111111482 913", "111111", 6)).toBe("482913");
});
