import type { Company } from "@ridgeboard/domain/accounts/profile-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { companyRoutes } from "@ridgeboard/domain/people/company-routes";

import type { CommandContext } from "../../../platform/http/command";
import { consumeRateLimit, type RateLimit } from "../../../platform/rate-limit";
import { lockAccount } from "../../accounts/account-queries";
import { assertCurrencySupported } from "../assert-currency-supported";
import { assertTimeZoneSupported } from "../assert-time-zone-supported";
import { insertCompany } from "../insert-company";
import { getMember } from "../members/member-queries";

const COMPANY_LIMIT: RateLimit = {
  name: "companies_per_user",
  maxCount: 20,
  windowSeconds: 86_400,
};

export async function createCompany({
  transaction,
  actor,
  body,
  services,
}: CommandContext<typeof companyRoutes.createCompany>): Promise<Company> {
  if (!services.settings.ALLOW_SIGN_UP) throw new ApiError("sign_up_closed");
  assertCurrencySupported(body.currency);
  await assertTimeZoneSupported(transaction, body.timeZone);
  await lockAccount(transaction, actor.userId);
  await consumeRateLimit(transaction, COMPANY_LIMIT, actor.userId);

  const id = await insertCompany(transaction, body, actor.userId);
  const { role, joinedAt } = await getMember(transaction, id, actor.userId);
  // Both rows default to now(), which is constant within a transaction.
  return { ...body, id, role, createdAt: joinedAt };
}
