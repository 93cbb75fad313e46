import type { FieldErrors } from "@ridgeboard/domain/errors/field-errors";
import type { TFunction } from "i18next";
import { type FieldValues, get } from "react-hook-form";

import { getFieldErrorText } from "../i18n/error-text";

/** The key of an error whose path matches no form value. The form's banner shows it. */
export const UNMATCHED_ERROR_KEY = "unmatchedField";

export interface FieldMessage {
  readonly name: string;
  readonly message: string;
}

export function buildFieldMessages(
  t: TFunction,
  fieldErrors: FieldErrors,
  values: FieldValues,
): FieldMessage[] {
  return Object.entries(fieldErrors).map(([path, fieldError]) => {
    const value: unknown = get(values, path);
    const isMissing = fieldError.code === "invalid_value" && (value === "" || value === null);
    return {
      name: value === undefined ? UNMATCHED_ERROR_KEY : path,
      message: getFieldErrorText(t, isMissing ? { code: "required" } : fieldError),
    };
  });
}
