import { z } from "zod";

import { passwordField } from "../accounts/account-fields";
import { localeSchema } from "../accounts/preferences";
import { displayNameField, roleSchema } from "../accounts/profile-routes";
import { tokensSchema } from "../accounts/token-routes";
import { PUBLIC_ACCESS, requirePermission } from "../api/access";
import { createPageSchema, searchPageQuery } from "../api/pagination";
import { createStringField, emailField, idField, idParams } from "../api/request-fields";
import { emptyResponse, idValue, instantValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { createSortFields } from "../api/sorting";

const invitationSchema = z.object({
  id: idValue,
  email: z.string(),
  roleId: idValue,
  role: roleSchema,
  expiresAt: instantValue,
  expired: z.boolean(),
});

/** The token reaches only the invited mailbox, so only its owner learns `hasAccount`. */
const invitationPreviewSchema = z.object({
  email: z.string(),
  companyName: z.string(),
  inviterName: z.string(),
  role: roleSchema.pick({ name: true, kind: true }),
  hasAccount: z.boolean(),
});

/** `tokens` is present for a new account. An existing account signs in with its password. */
const acceptanceSchema = z.object({ companyId: idValue, tokens: tokensSchema.optional() });

export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
export type InvitationAcceptance = z.infer<typeof acceptanceSchema>;

const tokenField = createStringField(500).min(1);

const INVITATION_SORT_KEYS = ["email", "role", "expiresAt"] as const;

export type InvitationSortKey = (typeof INVITATION_SORT_KEYS)[number];

export const invitationRoutes = {
  listInvitations: defineRoute({
    method: "GET",
    path: "/invitations",
    summary: "List the invitations that were neither accepted nor revoked",
    access: requirePermission("users", "view"),
    topics: ["people"],
    query: searchPageQuery.extend({
      ...createSortFields(INVITATION_SORT_KEYS, "expiresAt", "desc"),
    }),
    response: createPageSchema(invitationSchema),
  }),
  createInvitation: defineRoute({
    method: "POST",
    path: "/invitations",
    summary: "Mail an invitation link, which replaces any earlier link to that address",
    access: requirePermission("users", "create"),
    topics: ["people"],
    body: z.object({ email: emailField, roleId: idField, locale: localeSchema.optional() }),
    response: invitationSchema,
  }),
  resendInvitation: defineRoute({
    method: "POST",
    path: "/invitations/:id/resend",
    summary: "Mail a new link, which replaces the earlier link",
    access: requirePermission("users", "create"),
    topics: ["people"],
    params: idParams,
    response: invitationSchema,
  }),
  revokeInvitation: defineRoute({
    method: "DELETE",
    path: "/invitations/:id",
    summary: "Revoke an invitation",
    access: requirePermission("users", "delete"),
    topics: ["people"],
    params: idParams,
    response: emptyResponse,
  }),
  previewInvitation: defineRoute({
    method: "POST",
    path: "/auth/preview-invite",
    summary: "Describe an invitation without using it",
    access: PUBLIC_ACCESS,
    topics: [],
    body: z.object({ token: tokenField }),
    response: invitationPreviewSchema,
  }),
  acceptInvitation: defineRoute({
    method: "POST",
    path: "/auth/accept-invite",
    summary: "Join a company; a new account also needs displayName and password",
    access: PUBLIC_ACCESS,
    topics: ["account"],
    body: z.object({
      token: tokenField,
      displayName: displayNameField.optional(),
      password: passwordField.optional(),
      locale: localeSchema.optional(),
    }),
    response: acceptanceSchema,
  }),
};
