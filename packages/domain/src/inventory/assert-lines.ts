import { ApiError } from "../errors/api-error";
import type { ErrorCode } from "../errors/error-catalog";
import type { ErrorValues } from "../errors/error-definition";
import type { FieldError } from "../errors/field-errors";

/** Names the request field that a line's error is reported under. */
export type FieldPathGetter<Line> = (line: Line, index: number) => string;

export function getLineFieldPath(_line: unknown, index: number): string {
  return `lines.${index}.quantity`;
}

/** Throws one `code` error whose `fields` name every line that has a violation. */
export function assertLines<Line>(
  code: ErrorCode,
  getFieldPath: FieldPathGetter<Line>,
  lines: readonly Line[],
  findViolation: (line: Line) => ErrorValues | null,
): void {
  const fields: Record<string, FieldError> = {};
  for (const [index, line] of lines.entries()) {
    const values = findViolation(line);
    if (values) fields[getFieldPath(line, index)] = { code, values };
  }
  const [firstError] = Object.values(fields);
  if (firstError) throw new ApiError(code, { fields, values: firstError.values });
}
