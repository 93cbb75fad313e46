import { expect, test } from "vitest";

import { allocateReturn } from "../allocate-return";

const createPull = (quantity, unitPrice) => ({ type: "pull", quantity, unitPrice });
const createReturn = (quantity, unitPrice) => ({ type: "return", quantity, unitPrice });

test("reverses the newest pull first, each at its own price", () => {
  const history = [createPull("10", "10.00"), createPull("10", "20.00")];

  expect(allocateReturn(history, "15")).toEqual([
    { quantity: "10", unitPrice: "20.00" },
    { quantity: "5", unitPrice: "10.00" },
  ]);
});

test("skips what earlier returns have reversed", () => {
  const history = [
    createPull("10", "10.00"),
    createPull("10", "20.00"),
    createReturn("8", "20.00"),
    createPull("1", "30.00"),
  ];

  expect(allocateReturn(history, "4")).toEqual([
    { quantity: "1", unitPrice: "30.00" },
    { quantity: "2", unitPrice: "20.00" },
    { quantity: "1", unitPrice: "10.00" },
  ]);
});

test("merges pulls of the same price into one part", () => {
  const history = [createPull("0.1", "5.00"), createPull("1", "6.00"), createPull("0.2", "5.00")];

  expect(allocateReturn(history, "1.3")).toEqual([
    { quantity: "0.3", unitPrice: "5.00" },
    { quantity: "1", unitPrice: "6.00" },
  ]);
});

test("throws when the quantity exceeds the net", () => {
  expect(() => allocateReturn([createPull("1", "5.00")], "1.001")).toThrow(RangeError);
});
