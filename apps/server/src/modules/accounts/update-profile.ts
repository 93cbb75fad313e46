import type { Profile, profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { buildSearchText } from "@ridgeboard/domain/text/search";

import type { CommandContext } from "../../platform/http/command";
import { lockAccount } from "./account-queries";
import { getProfile } from "./get-profile";

export async function updateProfile({
  transaction,
  publishChange,
  actor,
  body,
}: CommandContext<typeof profileRoutes.updateProfile>): Promise<Profile> {
  const account = await lockAccount(transaction, actor.userId);
  const { displayName = account.displayName } = body;
  await transaction
    .updateTable("users")
    .set({ ...body, searchText: buildSearchText(displayName, account.email) })
    .where("id", "=", account.id)
    .execute();

  const profile = await getProfile(transaction, account.id);
  if (displayName !== account.displayName) {
    for (const { id } of profile.companies) publishChange({ topics: ["people"], companyId: id });
  }
  return profile;
}
