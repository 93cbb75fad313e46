import { ERROR_CATALOG, type ErrorCode, isErrorCode } from "./error-catalog";
import type { ErrorValues } from "./error-definition";
import type { FieldErrors } from "./field-errors";

export interface ErrorDetails {
  readonly fields?: FieldErrors;
  readonly values?: ErrorValues;
}

export interface ErrorBody extends ErrorDetails {
  readonly code: ErrorCode;
  readonly message: string;
}

/** A refusal with a stable code. Handlers throw it, and clients rebuild it from the response. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: FieldErrors;
  readonly values?: ErrorValues;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(ERROR_CATALOG[code].message);
    this.name = "ApiError";
    this.code = code;
    this.status = ERROR_CATALOG[code].status;
    this.fields = details.fields;
    this.values = details.values;
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields, values: this.values };
  }
}

/** An error with the status of `code` that a form shows beside `fieldPath`. */
export function createFieldError(
  fieldPath: string,
  code: ErrorCode,
  values?: ErrorValues,
): ApiError {
  return new ApiError(code, { fields: { [fieldPath]: { code, values } }, values });
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function parseErrorResponse(status: number, responseText: string): ApiError {
  const body = parseErrorBody(responseText);
  if (isErrorCode(body?.code)) return new ApiError(body.code, body);
  // A proxy or a captive portal answered, so its 401 or 404 says nothing about the account.
  return new ApiError(status === 413 ? "request_too_large" : "service_unavailable");
}

function parseErrorBody(responseText: string): Partial<ErrorBody> | null {
  try {
    return JSON.parse(responseText) as Partial<ErrorBody> | null;
  } catch {
    return null;
  }
}
