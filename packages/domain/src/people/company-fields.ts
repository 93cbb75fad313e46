import { z } from "zod";

import { createTextField } from "../api/request-fields";
import { createIssue } from "../errors/field-errors";

/** Excludes offsets and abbreviations, such as "+03:00" and "IST": PostgreSQL reads them unlike Intl. */
const TIME_ZONE_PATTERN =
  /^(UTC|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Etc|Europe|Indian|Pacific)(\/[A-Z][\w+-]*){1,2})$/;

export const companyNameField = createTextField(100);

/** An ISO 4217 code. The server also checks that it exists, with `assertCurrencySupported`. */
export const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .min(1, { abort: true })
  .refine((code) => /^[A-Z]{3}$/.test(code), createIssue("invalid_currency"));

/** An IANA name. The server also checks it against PostgreSQL, with `assertTimeZoneSupported`. */
export const timeZoneField = z
  .string()
  .trim()
  .min(1, { abort: true })
  .refine(isTimeZone, createIssue("invalid_time_zone"));

function isTimeZone(timeZone: string): boolean {
  if (!TIME_ZONE_PATTERN.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}
