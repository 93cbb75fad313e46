import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import { deleteExpiredRateCountersTask } from "../../platform/rate-limit";
import type { ServerModule } from "../../platform/server-module";
import { getProfile } from "./get-profile";
import { refreshTokens } from "./refresh-tokens";
import { signOut } from "./sign-out";
import { updateProfile } from "./update-profile";

export const accountsModule: ServerModule = {
  endpoints: [
    implementRoute(tokenRoutes.refreshTokens, refreshTokens),
    implementCommand(tokenRoutes.signOut, signOut),
    implementRoute(profileRoutes.getProfile, ({ database, actor }) =>
      getProfile(database, actor.userId),
    ),
    implementCommand(profileRoutes.updateProfile, updateProfile),
  ],
  tasks: [deleteExpiredRateCountersTask],
};
