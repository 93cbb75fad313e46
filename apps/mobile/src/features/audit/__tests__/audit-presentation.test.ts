import { getTranslator } from "@ridgeboard/locales/create-i18n";

import { describeAuditEntry } from "../audit-presentation";

const workerRole = { kind: "worker", name: "Worker" };

function describeEvent(kind, payload, locale = "en") {
  const context = { t: getTranslator(locale), locale, currency: "USD" };
  return describeAuditEntry(context, { actorName: "Dana", kind, payload });
}

test.each([
  [
    "member_role_changed",
    { memberName: "Omar", previousRole: workerRole, role: { kind: "custom", name: "Foreman" } },
    "Dana changed the role of Omar from Worker to Foreman.",
  ],
  [
    "material_price_changed",
    { materialName: "Ridge cap", previousPrice: "12.50", price: "1300.00" },
    "Dana changed the price of Ridge cap from $12.50 to $1,300.00.",
  ],
  [
    "company_currency_changed",
    { previousValue: "USD", value: "SAR" },
    "Dana changed the currency from US Dollar to Saudi Riyal.",
  ],
  [
    "company_time_zone_changed",
    { previousValue: "America/New_York", value: "Asia/Calcutta" },
    "Dana changed the time zone from New York to Kolkata.",
  ],
])("describes %s", (kind, payload, expectedText) => {
  expect(describeEvent(kind, payload)).toBe(expectedText);
});

test("names a built-in role in the reader's language", () => {
  expect(describeEvent("member_joined", { role: workerRole }, "ar")).toContain("عامل");
});
