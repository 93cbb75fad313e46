import type { IncomingHttpHeaders } from "node:http";

import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import type { Access } from "@ridgeboard/domain/api/access";
import { idField } from "@ridgeboard/domain/api/request-fields";
import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";
import type { RoleRights } from "@ridgeboard/domain/permissions/permissions";
import { sql } from "kysely";

import { computeHash } from "../cryptography";
import type { Database } from "../database/create-database";

export interface AccountActor {
  readonly userId: string;
  readonly sessionId: string;
  readonly displayName: string;
  readonly locale: Locale;
}

export interface CompanyActor extends AccountActor {
  readonly companyId: string;
  readonly currency: string;
  readonly timeZone: string;
  readonly role: RoleRights;
}

export type Actor = AccountActor | CompanyActor | null;

/** The company columns are null together with `active`, when there is no membership. */
type ActorRow = Omit<CompanyActor, "role"> & RoleRights & { readonly active: boolean | null };

/** Reads the session, membership and role in one statement, and applies the route's `access`. */
export async function authenticateRequest(
  database: Database,
  access: Access,
  headers: IncomingHttpHeaders,
): Promise<Actor> {
  if (access.level === "public") return null;

  const accessToken = /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1];
  const companyHeader = headers["x-company-id"];
  const companyId = idField.safeParse(companyHeader).data ?? null;
  const row = accessToken ? await findActorRow(database, accessToken, companyId) : undefined;
  if (!row) throw new ApiError("unauthenticated");

  const { userId, sessionId, displayName, locale } = row;
  if (access.level === "account") return { userId, sessionId, displayName, locale };

  const { active, kind, permissions, ...actor } = row;
  const role = { kind, permissions };
  if (!companyHeader) throw createFieldError("X-Company-Id", "required");
  if (active === false) throw new ApiError("deactivated");
  if (active === null || !access.isAllowed(role)) throw new ApiError("forbidden");
  return { ...actor, role };
}

async function findActorRow(
  database: Database,
  accessToken: string,
  companyId: string | null,
): Promise<ActorRow | undefined> {
  const { rows } = await sql<ActorRow>`
    select token.user_id, token.session_id, users.display_name, users.locale,
      membership.company_id, membership.active, company.currency, company.time_zone,
      role.kind, role.permissions
    from access_tokens token
    join users on users.id = token.user_id
    left join memberships membership
      on membership.company_id = ${companyId} and membership.user_id = token.user_id
    left join companies company on company.id = membership.company_id
    left join roles role on role.id = membership.role_id
    where token.token_hash = ${computeHash(accessToken)} and token.expires_at > now()
  `.execute(database);
  return rows[0];
}
