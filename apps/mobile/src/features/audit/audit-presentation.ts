import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import type { AuditEvent } from "@ridgeboard/domain/people/audit-events";
import type { AuditEntry } from "@ridgeboard/domain/people/audit-routes";
import { formatMoney } from "@ridgeboard/locales/format-number";
import { getCurrencyName, getTimeZoneName } from "@ridgeboard/locales/region-names";
import type { TFunction } from "i18next";

import { getRoleName } from "../../i18n/role-name";

interface FormatContext {
  readonly t: TFunction;
  readonly locale: Locale;
  readonly currency: string;
}

export function describeAuditEntry(context: FormatContext, entry: AuditEntry): string {
  const replace = { actorName: entry.actorName, ...entry.payload, ...formatValues(context, entry) };
  return context.t(`people.audit.events.${entry.kind}`, { replace });
}

/** The values of the entry's sentence that depend on the reader's language. */
function formatValues(
  { t, locale, currency }: FormatContext,
  { kind, payload }: AuditEvent,
): Record<string, string> {
  switch (kind) {
    case "member_role_changed":
      return {
        previousValue: getRoleName(t, payload.previousRole),
        value: getRoleName(t, payload.role),
      };
    case "company_currency_changed":
      return {
        previousValue: getCurrencyName(payload.previousValue, locale),
        value: getCurrencyName(payload.value, locale),
      };
    case "company_time_zone_changed":
      return {
        previousValue: getTimeZoneName(payload.previousValue, locale),
        value: getTimeZoneName(payload.value, locale),
      };
    case "material_price_changed":
      return {
        previousValue: formatMoney(payload.previousPrice, currency, locale),
        value: formatMoney(payload.price, currency, locale),
      };
    default:
      return "role" in payload ? { roleName: getRoleName(t, payload.role) } : {};
  }
}
