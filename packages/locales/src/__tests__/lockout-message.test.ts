import { expect, test } from "vitest";

import { getTranslator } from "../create-i18n";

test.each([
  ["en", 1, "in 1 minute."],
  ["en", 45, "in 45 minutes."],
  ["ar", 1, "بعد دقيقة."],
  ["ar", 2, "بعد دقيقتين."],
  ["ar", 5, "بعد ٥ دقائق."],
  ["ar", 45, "بعد ٤٥ دقيقة."],
])("the %s lockout message inflects %i minutes", (locale, minutes, expectedText) => {
  expect(getTranslator(locale)("errors.account_locked", { minutes })).toContain(expectedText);
});
