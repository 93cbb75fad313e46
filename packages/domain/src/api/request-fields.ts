import { z } from "zod";

import { isCalendarDate } from "../dates/calendar-date";
import { createIssue } from "../errors/field-errors";
import {
  compareDecimals,
  countDecimalPlaces,
  isDecimal,
  MAX_PRICE,
  MAX_QUANTITY,
  normalizeQuantity,
  PRICE_DECIMAL_PLACES,
  QUANTITY_DECIMAL_PLACES,
  roundMoney,
} from "../numbers/decimal";
import { removeFormatCharacters } from "../text/digits";

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;
const CONTROL_CHARACTERS = /\p{Cc}+/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

/** Any string that reaches the database. Prefer the trimmed variants below. */
export function createStringField(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), createIssue("invalid_characters"));
}

/** One trimmed line that may be empty. Pasted tabs and line breaks become a space. */
export function createOptionalTextField(maxLength: number): z.ZodString {
  return createStringField(maxLength).overwrite((text) =>
    text.replace(CONTROL_CHARACTERS, " ").trim(),
  );
}

export function createTextField(maxLength: number): z.ZodString {
  return createOptionalTextField(maxLength)
    .min(1, { abort: true })
    .refine((text) => VISIBLE_CHARACTER.test(text), createIssue("required"));
}

/** A SKU or serial. It drops pasted direction marks, so that values that look equal are equal. */
export function createIdentifierField(maxLength: number): z.ZodString {
  return createTextField(maxLength).overwrite(removeFormatCharacters).trim();
}

/** Trimmed text that keeps its line breaks and may be empty. */
export function createMultilineField(maxLength: number): z.ZodString {
  return createStringField(maxLength).trim();
}

export const idField = z.guid().toLowerCase();
export const idParams = z.object({ id: idField });
export const versionField = z.int32().min(0);
export const emailField = z
  .string()
  .overwrite(removeFormatCharacters)
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .check(z.email());

export const calendarDateField = z
  .string()
  .min(1)
  .refine(isCalendarDate, createIssue("invalid_date"))
  .meta({ format: "date" });

/** A stock level or count: zero or more, in canonical form. */
export const quantityField = createDecimalField(MAX_QUANTITY)
  .refine(
    (value) => countDecimalPlaces(value) <= QUANTITY_DECIMAL_PLACES,
    createIssue("quantity_too_precise"),
  )
  .overwrite(normalizeQuantity);

export const positiveQuantityField = quantityField.refine(
  (value) => value !== "0",
  createIssue("not_positive"),
);

export const priceField = createDecimalField(MAX_PRICE)
  .refine(
    (value) => countDecimalPlaces(value) <= PRICE_DECIMAL_PLACES,
    createIssue("price_too_precise"),
  )
  .overwrite(roundMoney);

/** A query-string flag. Clients pass a boolean; the server receives "true" or "false". */
export const booleanQueryField = z.union([z.boolean(), z.stringbool()]);

/** An array in which two items with the same `getKey` result are a `duplicate_items` error. */
export function createUniqueArrayField<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
  getKey: (item: z.output<Item>) => string,
): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .max(maxLength)
    .refine(
      (items) => new Set(items.map(getKey)).size === items.length,
      createIssue("duplicate_items"),
    );
}

function createDecimalField(max: string): z.ZodString {
  return z
    .string()
    .min(1, { abort: true })
    .refine(isDecimal, createIssue("invalid_number"))
    .refine((value) => !value.startsWith("-"), createIssue("negative_number"))
    .refine(
      (value) => compareDecimals(value, max) <= 0,
      createIssue("too_large", { max: Number(max) }),
    );
}
