import type { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { RequestContext } from "../../platform/http/endpoint";
import { consumeRateLimit } from "../../platform/rate-limit";
import { assertCurrencySupported } from "../people/assert-currency-supported";
import { assertTimeZoneSupported } from "../people/assert-time-zone-supported";
import { issueChallenge } from "./challenges/issue-challenge";
import { hashPassword } from "./passwords/password-hashes";
import { IP_ADDRESS_LIMIT } from "./rate-limits";

/** Stores the request only: the account and the company are created by `verifyCode`. */
export async function registerCompany({
  database,
  services,
  request,
  body,
}: RequestContext<typeof signInRoutes.register>): Promise<{ challengeId: string }> {
  if (!services.settings.ALLOW_SIGN_UP) throw new ApiError("sign_up_closed");
  await consumeRateLimit(database, IP_ADDRESS_LIMIT, request.ip);

  const { email, password, displayName, locale, companyName, currency, timeZone } = body;
  assertCurrencySupported(currency);
  await assertTimeZoneSupported(database, timeZone);
  const registration = {
    user: { displayName, locale, passwordHash: await hashPassword(password) },
    company: { name: companyName, currency, timeZone },
  };
  return issueChallenge(services, { purpose: "registration", email, registration });
}
