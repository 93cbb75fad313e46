import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { NotNull, SelectQueryBuilder } from "kysely";

import type { Database, DatabaseTransaction } from "../../platform/database/create-database";
import type { DatabaseSchema } from "../database-schema";

/** A user whose login has not been deleted. */
export interface Account {
  readonly id: string;
  readonly email: string;
  readonly passwordHash: string;
  readonly displayName: string;
  readonly locale: Locale;
}

export function findAccountByEmail(
  database: Database,
  email: string,
): Promise<Account | undefined> {
  return selectAccounts(database).where("email", "=", email).executeTakeFirst();
}

export function getAccount(database: Database, userId: string): Promise<Account> {
  return selectAccounts(database)
    .where("id", "=", userId)
    .executeTakeFirstOrThrow(() => new ApiError("unauthenticated"));
}

export function lockAccount(transaction: DatabaseTransaction, userId: string): Promise<Account> {
  return selectAccounts(transaction)
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError("unauthenticated"));
}

function selectAccounts(database: Database): SelectQueryBuilder<DatabaseSchema, "users", Account> {
  return database
    .selectFrom("users")
    .select(["id", "email", "passwordHash", "displayName", "locale"])
    .where("email", "is not", null)
    .$narrowType<{ email: NotNull; passwordHash: NotNull }>();
}
