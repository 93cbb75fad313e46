import { expect, test } from "vitest";

import { collectFieldErrors } from "../../errors/field-errors";
import { createTextField, emailField, positiveQuantityField, priceField } from "../request-fields";

function getErrorCode(schema, input) {
  return collectFieldErrors(schema.safeParse(input).error.issues).body.code;
}

test.each([
  ["", "required"],
  ["0.000", "not_positive"],
  ["-1", "negative_number"],
  ["1e3", "invalid_number"],
  ["NaN", "invalid_number"],
  ["0.0001", "quantity_too_precise"],
  ["1000000000", "too_large"],
  [2.5, "invalid_value"],
])("the quantity %j fails with %s", (input, expectedCode) => {
  expect(getErrorCode(positiveQuantityField, input)).toBe(expectedCode);
});

test("a price with three decimal places is refused, not rounded", () => {
  expect(getErrorCode(priceField, "0.004")).toBe("price_too_precise");
});

test("a price is normalized to two decimal places", () => {
  expect(priceField.parse("12.5")).toBe("12.50");
});

test("an email address ignores case and outer spaces", () => {
  expect(emailField.parse(" Omar@Roofing.Test ")).toBe("omar@roofing.test");
});

test.each(["a\0b", "a\ud800b"])("text that PostgreSQL cannot store is refused: %j", (text) => {
  expect(getErrorCode(createTextField(10), text)).toBe("invalid_characters");
});
