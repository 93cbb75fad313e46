import type { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { buildSearchText } from "@ridgeboard/domain/text/search";

import type { RequestContext } from "../../platform/http/endpoint";
import { leaveCompanies } from "../people/leave-companies";
import { runReauthenticated } from "./passwords/reauthenticate";
import { endAllSessions } from "./sessions/end-sessions";
import { clearRefreshCookie } from "./sessions/token-transport";

/** The user's row and name stay, because the companies' history refers to them. */
export async function deleteAccount(
  context: RequestContext<typeof passwordRoutes.deleteAccount>,
): Promise<Record<string, never>> {
  await runReauthenticated(context, async (transactionContext, account) => {
    const { transaction } = transactionContext;
    await leaveCompanies(transactionContext, account.id);
    await endAllSessions(transactionContext, account.id);
    await transaction.deleteFrom("challenges").where("email", "=", account.email).execute();
    await transaction
      .updateTable("users")
      .set({ email: null, passwordHash: null, searchText: buildSearchText(account.displayName) })
      .where("id", "=", account.id)
      .execute();
  });
  clearRefreshCookie(context);
  return {};
}
