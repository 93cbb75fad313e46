import type { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import type { Tokens } from "@ridgeboard/domain/accounts/token-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { DatabaseTransaction } from "../../../platform/database/create-database";
import { mapConstraintViolation } from "../../../platform/database/database-errors";
import type { RequestContext } from "../../../platform/http/endpoint";
import type { Settings } from "../../../platform/settings";
import { insertCompany } from "../../people/insert-company";
import { findAccountByEmail } from "../account-queries";
import { insertUser } from "../insert-user";
import { startSession } from "../sessions/start-session";
import type { Challenge } from "./codes";
import { redeemChallenge } from "./redeem-challenge";

export function verifyCode(
  context: RequestContext<typeof signInRoutes.verifyCode>,
): Promise<Tokens> {
  const { services } = context;
  const { challengeId, code, deviceName } = context.body;
  return redeemChallenge(
    services,
    { challengeId, code, acceptedPurposes: ["sign_in", "registration"] },
    async ({ transaction, publishChange }, challenge) => {
      const userId = await findOrCreateUser(transaction, services.settings, challenge);
      return startSession({ ...context, transaction, publishChange }, userId, deviceName);
    },
  );
}

async function findOrCreateUser(
  transaction: DatabaseTransaction,
  settings: Settings,
  { email, registration }: Challenge,
): Promise<string> {
  if (!registration) {
    const account = await findAccountByEmail(transaction, email);
    if (!account) throw new ApiError("code_expired");
    return account.id;
  }

  if (!settings.ALLOW_SIGN_UP) throw new ApiError("sign_up_closed");
  const userId = await insertUser(transaction, { email, ...registration.user }).catch(
    mapConstraintViolation("users_email_unique", "code", "account_exists"),
  );
  await insertCompany(transaction, registration.company, userId);
  return userId;
}
