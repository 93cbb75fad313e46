import type { IncomingHttpHeaders } from "node:http";

import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import type { Access } from "@ridgeboard/domain/api/access";
import { idField } from "@ridgeboard/domain/api/request-fields";
import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";
import type { RoleRights } from "@ridgeboard/domain/permissions/permissions";
import { sql } from "kysely";

import { type Batch, createBatcher } from "../create-batcher";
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

interface ActorLookup {
  readonly database: Database;
  readonly accessToken: string;
  readonly companyId: string | null;
}

const findActorRow = createBatcher({
  canShareBatch: (first, second) => first.database === second.database,
  executeBatch: findActorRows,
});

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
  const row = accessToken ? await findActorRow({ database, accessToken, companyId }) : undefined;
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

/** Each request is looked up after it arrived, so a batch never answers with an outdated role. */
async function findActorRows(lookups: Batch<ActorLookup>): Promise<(ActorRow | undefined)[]> {
  const tokenHashes = lookups.map(({ accessToken }) => computeHash(accessToken));
  const companyIds = lookups.map(({ companyId }) => companyId);
  // The subqueries hide the arrays' length, and LIMIT keeps one index lookup per token, so that
  // one cached plan suits every batch.
  const { rows } = await sql<ActorRow & { lookupIndex: number }>`
    select ordinality::integer - 1 as lookup_index, actor.*
    from unnest((select ${tokenHashes}::bytea[]), (select ${companyIds}::uuid[]))
      with ordinality as lookup (token_hash, company_id)
    cross join lateral (
      select token.user_id, token.session_id, users.display_name, users.locale,
        membership.company_id, membership.active, company.currency, company.time_zone,
        role.kind, role.permissions
      from access_tokens token
      join users on users.id = token.user_id
      left join memberships membership
        on membership.company_id = lookup.company_id and membership.user_id = token.user_id
      left join companies company on company.id = membership.company_id
      left join roles role on role.id = membership.role_id
      where token.token_hash = lookup.token_hash and token.expires_at > now()
      limit 1
    ) actor
  `.execute(lookups[0].database);
  const rowsByIndex = new Map(rows.map(({ lookupIndex, ...row }) => [lookupIndex, row]));
  return lookups.map((_lookup, index) => rowsByIndex.get(index));
}
