import { hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import { normalizeDigits } from "@ridgeboard/domain/text/digits";

/** Digits typed or pasted after a complete code replace it, so a wrong code needs no deleting. */
export function extractCodeDigits(text: string, previousCode: string, length: number): string {
  const digits = normalizeDigits(text).replace(/\D/g, "");
  const isAppended =
    previousCode.length === length && digits.length > length && digits.startsWith(previousCode);
  return (isAppended ? digits.slice(length) : digits).slice(0, length);
}

export function requiresNewCode(error: Error | null): boolean {
  return hasErrorCode(error, "code_locked") || hasErrorCode(error, "code_expired");
}
