import type { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { RequestContext } from "../../platform/http/endpoint";
import { consumeRateLimit } from "../../platform/rate-limit";
import { findAccountByEmail } from "./account-queries";
import { issueChallenge } from "./challenges/issue-challenge";
import { verifyPassword } from "./passwords/password-hashes";
import { IP_ADDRESS_LIMIT } from "./rate-limits";

export async function signIn({
  database,
  services,
  request,
  body: { email, password },
}: RequestContext<typeof signInRoutes.signIn>): Promise<{ challengeId: string }> {
  await consumeRateLimit(database, IP_ADDRESS_LIMIT, request.ip);
  const account = await findAccountByEmail(database, email);
  const attempt = { subject: email, password, passwordHash: account?.passwordHash };
  if (!(await verifyPassword(database, attempt))) throw new ApiError("invalid_credentials");
  return issueChallenge(services, { purpose: "sign_in", email });
}
