import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import { buildSearchText } from "@ridgeboard/domain/text/search";

import type { Database } from "../../platform/database/create-database";

interface NewUser {
  readonly email: string;
  readonly displayName: string;
  readonly passwordHash: string;
  readonly locale?: Locale;
}

/** Returns the new user's id. */
export async function insertUser(database: Database, user: NewUser): Promise<string> {
  const { id } = await database
    .insertInto("users")
    .values({ ...user, searchText: buildSearchText(user.displayName, user.email) })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}
