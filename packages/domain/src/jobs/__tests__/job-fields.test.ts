import { expect, test } from "vitest";

import { jobFieldsSchema, removePhoneSeparators } from "../job-fields";

const phoneField = jobFieldsSchema.shape.customerPhone;

test.each([
  ["+1 (555) 010-0199", "+15550100199"],
  ["٠٥٠ ١٢٣ ٤٥٦٧", "0501234567"],
  ["\u202a+966 50\u2011123\u20114567\u202c", "+966501234567"],
])("the phone number %s is dialed as %s", (input, expectedNumber) => {
  expect(removePhoneSeparators(phoneField.parse(input))).toBe(expectedNumber);
});

test.each(["12", "555+0199", "*#06#", "javascript:1234"])("%s is not a phone number", (input) => {
  expect(phoneField.safeParse(input).success).toBe(false);
});
