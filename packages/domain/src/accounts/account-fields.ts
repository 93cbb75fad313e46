import { createStringField } from "../api/request-fields";
import { createIssue } from "../errors/field-errors";
import { normalizeDigits, removeFormatCharacters } from "../text/digits";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

/** A password that is being checked. Passwords are never trimmed or normalized. */
export const currentPasswordField = createStringField(MAX_PASSWORD_LENGTH).min(1);

/** A password that is being set. */
export const passwordField = currentPasswordField.refine(
  (password) => [...password].length >= MIN_PASSWORD_LENGTH && /\d/.test(normalizeDigits(password)),
  createIssue("weak_password"),
);

/** A one-time code of either length. A code of the other length counts as a wrong code. */
export const codeField = createStringField(100)
  .overwrite(normalizeOneTimeCode)
  .min(1, { abort: true })
  .refine((code) => /^(\d{6}|\d{8})$/.test(code), createIssue("incomplete_code"));

/** Accepts Arabic-Indic and Persian digits, and the separators of a pasted code. */
function normalizeOneTimeCode(text: string): string {
  return normalizeDigits(removeFormatCharacters(text)).replace(/[\s-]/g, "");
}
