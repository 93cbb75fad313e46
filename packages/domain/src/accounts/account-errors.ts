import type { ErrorDefinitions } from "../errors/error-definition";

export const accountErrors = {
  weak_password: { status: 400, message: "A password needs 8 or more characters and a digit" },
  wrong_password: { status: 400, message: "The current password is wrong" },
  incomplete_code: { status: 400, message: "The code does not have the expected digit count" },
  invalid_credentials: { status: 401, message: "The email address or password is wrong" },
  wrong_code: { status: 401, message: "The code is wrong" },
  code_expired: { status: 401, message: "The code has expired or was already used" },
  challenge_expired: { status: 401, message: "The challenge can no longer be given a new code" },
  web_link_expired: { status: 401, message: "The link has expired or was already used" },
  sign_up_closed: { status: 403, message: "This server does not accept new companies" },
  account_exists: { status: 409, message: "The verified email address already has an account" },
  code_locked: { status: 429, message: "The code was tried 5 times; request a new one" },
  account_locked: { status: 429, message: "Too many failed attempts; see Retry-After" },
} satisfies ErrorDefinitions;
