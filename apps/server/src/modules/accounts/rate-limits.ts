import type { CodePurpose } from "@ridgeboard/domain/accounts/code-rules";

import type { RateLimit } from "../../platform/rate-limit";
import { DAY_SECONDS, HOUR_SECONDS } from "./lifetimes";

/** Signed-out requests that hash a password or send mail. A crew shares one IP address. */
export const IP_ADDRESS_LIMIT: RateLimit = {
  name: "auth_requests",
  maxCount: 3000,
  windowSeconds: 10 * 60,
};

export const WRONG_PASSWORD_LIMIT: RateLimit = {
  name: "wrong_passwords",
  maxCount: 10,
  windowSeconds: 15 * 60,
  errorCode: "account_locked",
};

/** Per email address; a correct code resets it. Only a sign-in code needs the password. */
export function getCodeMailLimit(purpose: CodePurpose): RateLimit {
  return {
    name: `${purpose}_mails`,
    maxCount: purpose === "sign_in" ? 30 : 10,
    windowSeconds: HOUR_SECONDS,
  };
}

/** Per email address, across all of its challenges. */
export function getWrongCodeLimits(purpose: CodePurpose): RateLimit[] {
  const errorCode = "account_locked";
  return [
    { name: `${purpose}_daily_failures`, maxCount: 20, windowSeconds: DAY_SECONDS, errorCode },
    { name: `${purpose}_hourly_failures`, maxCount: 10, windowSeconds: HOUR_SECONDS, errorCode },
  ];
}
