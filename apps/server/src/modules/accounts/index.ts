import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { tokenRoutes } from "@ridgeboard/domain/accounts/token-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import { deleteExpiredRateCountersTask } from "../../platform/rate-limit";
import type { ServerModule } from "../../platform/server-module";
import { resendCode } from "./challenges/resend-code";
import { sendCodeMailTask } from "./challenges/send-code-mail";
import { verifyCode } from "./challenges/verify-code";
import { deleteAccount } from "./delete-account";
import { deleteExpiredCredentialsTask } from "./delete-expired-credentials";
import { getProfile } from "./get-profile";
import { changePassword } from "./passwords/change-password";
import { requestPasswordReset, resetPassword } from "./passwords/reset-password";
import { registerCompany } from "./register-company";
import { refreshTokens } from "./sessions/refresh-tokens";
import { revokeSession } from "./sessions/revoke-session";
import { listSessions } from "./sessions/session-queries";
import { signOut } from "./sessions/sign-out";
import { createWebLink, redeemWebLink } from "./sessions/web-links";
import { signIn } from "./sign-in";
import { updateProfile } from "./update-profile";

/** Handlers whose counters must commit on a refusal manage their own transactions. */
export const accountsModule: ServerModule = {
  endpoints: [
    implementRoute(signInRoutes.getSignInOptions, async ({ services }) => ({
      isSignUpAllowed: services.settings.ALLOW_SIGN_UP,
    })),
    implementRoute(signInRoutes.register, registerCompany),
    implementRoute(signInRoutes.signIn, signIn),
    implementRoute(signInRoutes.verifyCode, verifyCode),
    implementRoute(signInRoutes.resendCode, resendCode),
    implementRoute(tokenRoutes.refreshTokens, refreshTokens),
    implementCommand(tokenRoutes.signOut, signOut),
    implementRoute(passwordRoutes.requestPasswordReset, requestPasswordReset),
    implementRoute(passwordRoutes.resetPassword, resetPassword),
    implementRoute(passwordRoutes.changePassword, changePassword),
    implementRoute(passwordRoutes.deleteAccount, deleteAccount),
    implementRoute(profileRoutes.getProfile, ({ database, actor }) =>
      getProfile(database, actor.userId),
    ),
    implementCommand(profileRoutes.updateProfile, updateProfile),
    implementRoute(sessionRoutes.listSessions, listSessions),
    implementCommand(sessionRoutes.revokeSession, revokeSession),
    implementCommand(sessionRoutes.createWebLink, createWebLink),
    implementCommand(sessionRoutes.redeemWebLink, redeemWebLink),
  ],
  tasks: [deleteExpiredCredentialsTask, deleteExpiredRateCountersTask, sendCodeMailTask],
};
