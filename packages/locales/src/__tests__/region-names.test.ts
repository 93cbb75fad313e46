import { timeZoneField } from "@ridgeboard/domain/people/company-fields";
import { expect, test } from "vitest";

import { findTimeZone, listTimeZoneOptions } from "../region-names";

test("every time zone option passes validation", () => {
  const options = listTimeZoneOptions("en");

  expect(options.filter(({ value }) => !timeZoneField.safeParse(value).success)).toEqual([]);
});

test("an outdated time zone name finds the current zone", () => {
  expect(findTimeZone("Asia/Calcutta")).toMatchObject({ id: "Asia/Kolkata", countryCode: "IN" });
});
