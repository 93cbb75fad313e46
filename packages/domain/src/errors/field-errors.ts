import type { z } from "zod";

import { type ErrorCode, isErrorCode } from "./error-catalog";
import type { ErrorValues } from "./error-definition";

export interface FieldError {
  readonly code: ErrorCode;
  readonly values?: ErrorValues;
}

/** Keyed by dotted path, such as `stock.0.quantity`. */
export type FieldErrors = Readonly<Record<string, FieldError>>;

interface IssueOptions {
  readonly error: ErrorCode;
  readonly params?: ErrorValues;
  readonly abort: true;
}

/** The options of a zod `refine` that reports `code` and skips the field's later checks. */
export function createIssue(code: ErrorCode, values?: ErrorValues): IssueOptions {
  return { error: code, params: values, abort: true };
}

/** Keeps the first issue of each field. An issue with the whole input is reported under `body`. */
export function collectFieldErrors(issues: readonly z.core.$ZodIssue[]): FieldErrors {
  const fieldErrors: Record<string, FieldError> = {};
  for (const issue of issues) {
    fieldErrors[issue.path.join(".") || "body"] ??= convertIssue(issue);
  }
  return fieldErrors;
}

function convertIssue(issue: z.core.$ZodIssue): FieldError {
  if (isErrorCode(issue.message)) {
    return { code: issue.message, values: issue.code === "custom" ? issue.params : undefined };
  }
  switch (issue.code) {
    case "too_small": {
      const values = { min: Number(issue.minimum) };
      if (issue.origin === "array") return { code: "too_few_items", values };
      if (issue.origin !== "string") return { code: "too_small", values };
      return values.min === 1 ? { code: "required" } : { code: "too_short", values };
    }
    case "too_big": {
      const values = { max: Number(issue.maximum) };
      if (issue.origin === "array") return { code: "too_many_items", values };
      return { code: issue.origin === "string" ? "too_long" : "too_large", values };
    }
    case "invalid_format":
      return { code: issue.format === "email" ? "invalid_email" : "invalid_value" };
    default:
      return { code: "invalid_value" };
  }
}
