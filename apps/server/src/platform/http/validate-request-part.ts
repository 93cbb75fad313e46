import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { collectFieldErrors } from "@ridgeboard/domain/errors/field-errors";
import type { z } from "zod";

/** Above what any route accepts. zod checks an array's length only after reporting every item. */
const MAX_BODY_VALUE_COUNT = 30_000;

interface RequestPart {
  readonly schema: z.ZodType;
  readonly method: string;
  readonly httpPart?: string;
}

type ValidationResult = { readonly value: unknown } | { readonly error: ApiError };

export function validateRequestPart(
  { schema, method, httpPart }: RequestPart,
  input: object,
): ValidationResult {
  if (httpPart === "body" && hasTooManyValues(input)) {
    return { error: new ApiError("request_too_large") };
  }
  const result = schema.safeParse(method === "GET" ? omitEmptyValues(input) : input);
  if (result.success) return { value: result.data };
  if (httpPart === "params") return { error: new ApiError("not_found") };
  const fields = collectFieldErrors(result.error.issues);
  return { error: new ApiError("invalid_input", { fields }) };
}

/** For reads such as `?page=&status=` only: a write must not take a bare `?preview` for false. */
function omitEmptyValues(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));
}

/** Iterative, because a body can be nested more deeply than the call stack allows. */
function hasTooManyValues(body: object): boolean {
  const pendingValues: unknown[] = [body];
  let valueCount = 0;
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value !== "object" || value === null) continue;
    const childValues = Object.values(value);
    valueCount += childValues.length;
    if (valueCount > MAX_BODY_VALUE_COUNT) return true;
    pendingValues.push(...childValues);
  }
  return false;
}
