import type { Tokens } from "@ridgeboard/domain/accounts/token-routes";
import { sql } from "kysely";

import { computeHash, generateToken } from "../../platform/cryptography";
import type { Database } from "../../platform/database/create-database";

export async function createSession(database: Database, userId: string): Promise<Required<Tokens>> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  const session = await database
    .insertInto("sessions")
    .values({ userId, refreshTokenHash: computeHash(refreshToken) })
    .returning("id")
    .executeTakeFirstOrThrow();
  await database
    .insertInto("accessTokens")
    .values({
      tokenHash: computeHash(accessToken),
      userId,
      sessionId: session.id,
      expiresAt: sql`now() + interval '15 minutes'`,
    })
    .execute();
  return { accessToken, refreshToken };
}
