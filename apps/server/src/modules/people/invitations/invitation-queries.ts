import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import type { Page } from "@ridgeboard/domain/api/pagination";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type {
  Invitation,
  InvitationPreview,
  invitationRoutes,
  InvitationSortKey,
} from "@ridgeboard/domain/people/invitation-routes";
import { type Expression, type SelectQueryBuilder, sql } from "kysely";

import { computeHash } from "../../../platform/cryptography";
import { matchesSearchWords } from "../../../platform/database/conditions";
import type { Database } from "../../../platform/database/create-database";
import { fetchPage } from "../../../platform/database/fetch-page";
import type { RequestContext } from "../../../platform/http/endpoint";
import { findAccountByEmail } from "../../accounts/account-queries";
import type { DatabaseSchema } from "../../database-schema";
import { ROLE_COLUMN } from "../roles/role-queries";

const SORT_EXPRESSIONS: Readonly<Record<InvitationSortKey, Expression<unknown>>> = {
  email: sql`invitations.email`,
  role: sql`(lower(roles.name), invitations.email)`,
  expiresAt: sql`invitations.expires_at`,
};

export interface InvitationRow extends Invitation {
  readonly companyId: string;
  readonly companyName: string;
  readonly inviterName: string;
  readonly locale: Locale;
}

export function listInvitations({
  database,
  actor,
  query,
}: RequestContext<typeof invitationRoutes.listInvitations>): Promise<Page<Invitation>> {
  const invitations = selectInvitations(database)
    .where("invitations.companyId", "=", actor.companyId)
    .where(matchesSearchWords("invitations.email", query.q))
    .orderBy(SORT_EXPRESSIONS[query.sort], query.order)
    .orderBy("invitations.id", query.order);
  return fetchPage(invitations, query);
}

export async function previewInvitation({
  database,
  body,
}: RequestContext<typeof invitationRoutes.previewInvitation>): Promise<InvitationPreview> {
  const invitation = await getInvitationByToken(database, body.token);
  const account = await findAccountByEmail(database, invitation.email);
  return { ...invitation, hasAccount: account !== undefined };
}

export function getInvitation(
  database: Database,
  companyId: string,
  invitationId: string,
): Promise<InvitationRow> {
  return selectInvitations(database)
    .where("invitations.companyId", "=", companyId)
    .where("invitations.id", "=", invitationId)
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
}

export function getInvitationByToken(database: Database, token: string): Promise<InvitationRow> {
  return selectInvitations(database)
    .where("invitations.tokenHash", "=", computeHash(token))
    .where("invitations.expiresAt", ">", sql<string>`now()`)
    .executeTakeFirstOrThrow(() => new ApiError("invitation_invalid"));
}

export function findInvitationByEmail(
  database: Database,
  companyId: string,
  email: string,
): Promise<InvitationRow | undefined> {
  return selectInvitations(database)
    .where("invitations.companyId", "=", companyId)
    .where("invitations.email", "=", email)
    .executeTakeFirst();
}

export function selectInvitations(
  database: Database,
): SelectQueryBuilder<
  DatabaseSchema,
  "invitations" | "roles" | "companies" | "users",
  InvitationRow
> {
  return database
    .selectFrom("invitations")
    .innerJoin("roles", "roles.id", "invitations.roleId")
    .innerJoin("companies", "companies.id", "invitations.companyId")
    .innerJoin("users", "users.id", "invitations.invitedBy")
    .select([
      "invitations.id",
      "invitations.companyId",
      "invitations.email",
      "invitations.roleId",
      "invitations.locale",
      "invitations.expiresAt",
      sql<boolean>`invitations.expires_at <= now()`.as("expired"),
      "companies.name as companyName",
      "users.displayName as inviterName",
      ROLE_COLUMN,
    ]);
}
