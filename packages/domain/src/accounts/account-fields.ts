import { createStringField } from "../api/request-fields";
import { createIssue } from "../errors/field-errors";
import { normalizeDigits } from "../text/digits";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

/** A password that is being checked. Passwords are never trimmed or normalized. */
export const currentPasswordField = createStringField(MAX_PASSWORD_LENGTH).min(1);

/** A password that is being set. */
export const passwordField = currentPasswordField.refine(
  (password) => [...password].length >= MIN_PASSWORD_LENGTH && /\d/.test(normalizeDigits(password)),
  createIssue("weak_password"),
);
