import { z } from "zod";

import { ACCOUNT_ACCESS, PUBLIC_ACCESS } from "../api/access";
import { emailField, idField } from "../api/request-fields";
import { emptyResponse } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { codeField, currentPasswordField, passwordField } from "./account-fields";
import { challengeSchema } from "./sign-in-routes";

/** All paths are under `/auth`, where no hash of a request body is stored for idempotency. */
export const passwordRoutes = {
  requestPasswordReset: defineRoute({
    method: "POST",
    path: "/auth/forgot",
    summary: "Mail an eight-digit reset code, if the address has an account",
    access: PUBLIC_ACCESS,
    topics: [],
    body: z.object({ email: emailField }),
    response: challengeSchema,
  }),
  resetPassword: defineRoute({
    method: "POST",
    path: "/auth/reset",
    summary: "Set a new password with a reset code, and end every session",
    access: PUBLIC_ACCESS,
    topics: [],
    body: z.object({ challengeId: idField, code: codeField, newPassword: passwordField }),
    response: emptyResponse,
  }),
  changePassword: defineRoute({
    method: "POST",
    path: "/auth/change-password",
    summary: "Set a new password, and end the caller's other sessions",
    access: ACCOUNT_ACCESS,
    topics: ["account"],
    body: z.object({ currentPassword: currentPasswordField, newPassword: passwordField }),
    response: emptyResponse,
  }),
  deleteAccount: defineRoute({
    method: "POST",
    path: "/auth/delete-account",
    summary: "Delete the caller's login; the companies' history keeps the name",
    access: ACCOUNT_ACCESS,
    topics: [],
    body: z.object({ currentPassword: currentPasswordField }),
    response: emptyResponse,
  }),
};
