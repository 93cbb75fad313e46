import fc from "fast-check";
import { expect, test } from "vitest";

import { multiplyDecimals, roundMoney, subtractDecimals, sumDecimals } from "../decimal";

function formatScaledInteger(value, scale) {
  const digits = value.toString().padStart(scale + 1, "0");
  return `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

test("0.6 less 0.1, 0.2 and 0.3 is exactly 0", () => {
  expect(subtractDecimals("0.6", sumDecimals(["0.1", "0.2", "0.3"]))).toBe("0");
});

test.each([
  ["1.005", "1.01"],
  ["2.675", "2.68"],
  ["0.00499", "0.00"],
  ["-0.004", "0.00"],
  ["500", "500.00"],
])("rounds %s to %s", (value, expected) => {
  expect(roundMoney(value)).toBe(expected);
});

test("quantity times price agrees with integer arithmetic", () => {
  const thousandths = fc.bigInt(0n, 999_999_999_999n);
  const cents = fc.bigInt(0n, 99_999_999_999n);
  fc.assert(
    fc.property(thousandths, cents, (quantity, price) => {
      const cost = multiplyDecimals(
        formatScaledInteger(quantity, 3),
        formatScaledInteger(price, 2),
      );
      expect(roundMoney(cost)).toBe(formatScaledInteger((quantity * price + 500n) / 1000n, 2));
    }),
  );
});
