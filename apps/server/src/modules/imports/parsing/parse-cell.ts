import { priceField, quantityField } from "@ridgeboard/domain/api/request-fields";
import { equipmentNameField, serialField } from "@ridgeboard/domain/equipment/equipment-fields";
import { collectFieldErrors, type FieldError } from "@ridgeboard/domain/errors/field-errors";
import type { ImportField, ImportKind } from "@ridgeboard/domain/imports/import-rules";
import {
  materialNameField,
  skuField,
  unitField,
} from "@ridgeboard/domain/inventory/material-fields";
import type { z } from "zod";

import { normalizeCode, normalizeSpaces } from "../record-keys";
import { type NumberFormat, parseNumberCell } from "./parse-numbers";
import type { Cell } from "./table";
import { matchCondition } from "./vocabulary";

/** A code page saves each letter that it lacks as "?", which makes the units لفة and م² "???" and "?²". */
const REPLACED_LETTERS = /\ufffd|\?{4}|(^|\s)\?{3}(\s|$)|\?[²³]|^\?\?$/;
/** UTF-8 that was opened as a Western code page and saved again. */
const MOJIBAKE = /[ÂÃ][\u00a0-\u00bf]|â€|Ø[\u00a1-\u00ba][ØÙ]/;

/** Returns the value of a filled cell in the form that the API takes, or the reason it is invalid. */
export function parseCell(
  cell: Cell,
  field: ImportField,
  kind: ImportKind,
  numberFormat: NumberFormat,
): string | FieldError {
  if (cell.error) return { code: cell.error };
  if (REPLACED_LETTERS.test(cell.text) || MOJIBAKE.test(cell.text)) return { code: "garbled_text" };
  switch (field) {
    case "name":
      return validateValue(
        kind === "materials" ? materialNameField : equipmentNameField,
        normalizeSpaces(cell.text),
      );
    case "sku":
      return validateValue(skuField, normalizeCode(cell.text));
    case "serial":
      return validateValue(serialField, normalizeCode(cell.text));
    case "unit":
      return validateValue(unitField, cell.text);
    case "unitPrice":
      return validateValue(priceField, parseNumberCell(cell, numberFormat));
    case "quantity":
    case "minimumQuantity":
      return validateValue(quantityField, parseNumberCell(cell, numberFormat));
    case "condition":
      return matchCondition(cell.text) ?? { code: "condition_unknown" };
    case "warehouse":
      return cell.text;
  }
}

function validateValue(schema: z.ZodString, value: string | FieldError): string | FieldError {
  if (typeof value !== "string") return value;
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  return collectFieldErrors(error.issues).body ?? { code: "invalid_value" };
}
