import { buildProfile, type ProfileAccount } from "@ridgeboard/domain/accounts/build-profile";
import type { Profile } from "@ridgeboard/domain/accounts/profile-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { sql } from "kysely";

import type { Database } from "../../platform/database/create-database";

export async function getProfile(database: Database, userId: string): Promise<Profile> {
  const { rows } = await sql<ProfileAccount & Pick<Profile, "companies">>`
    select users.id, users.email, users.display_name, users.locale, users.theme, (
      select coalesce(json_agg(json_build_object(
        'id', company.id, 'name', company.name, 'currency', company.currency,
        'timeZone', company.time_zone,
        'createdAt', to_char(company.created_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
        'role', json_build_object(
          'id', role.id, 'companyId', role.company_id, 'name', role.name, 'kind', role.kind,
          'permissions', role.permissions
        )
      ) order by lower(company.name), company.id), '[]')
      from memberships membership
      join companies company on company.id = membership.company_id
      join roles role on role.id = membership.role_id
      where membership.user_id = users.id and membership.active
    ) as companies
    from users
    where users.id = ${userId} and users.email is not null
  `.execute(database);
  const [row] = rows;
  if (!row) throw new ApiError("unauthenticated");
  const { companies, ...account } = row;
  return buildProfile(account, companies);
}
