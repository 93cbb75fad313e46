import { expect, test } from "vitest";

import { codeField, passwordField } from "../account-fields";

test.each(["482913", "٤٨٢٩١٣", "۴۸۲۹۱۳", "482 913", "482-913", "\u200f482\u00a0913\n"])(
  "reads the code %j as 482913",
  (text) => expect(codeField.parse(text)).toBe("482913"),
);

test("keeps the leading zeros of a code", () => {
  expect(codeField.parse("004410")).toBe("004410");
});

test.each(["", "48291", "4829134", "48291x"])("rejects the code %j", (text) => {
  expect(codeField.safeParse(text).success).toBe(false);
});

test.each(["shingle1", "  shingle 1 ", "كلمة سرية٧"])(
  "accepts the password %j unaltered",
  (text) => {
    expect(passwordField.parse(text)).toBe(text);
  },
);

test.each(["short1", "no digits here", "🏠🏠🏠🏠1"])("rejects the password %j", (text) => {
  expect(passwordField.safeParse(text).error.issues[0].message).toBe("weak_password");
});
