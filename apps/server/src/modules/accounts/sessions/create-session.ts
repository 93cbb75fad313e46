import type { Tokens } from "@ridgeboard/domain/accounts/token-routes";

import { computeHash, generateToken } from "../../../platform/cryptography";
import type { Database } from "../../../platform/database/create-database";
import { ACCESS_TOKEN_LIFETIME_SECONDS, getFutureInstant } from "../lifetimes";

export interface SessionDevice {
  readonly deviceName: string | null;
  readonly isBrowser: boolean;
}

export interface SessionKey {
  readonly sessionId: string;
  readonly userId: string;
}

export async function createSession(
  database: Database,
  userId: string,
  device: SessionDevice = { deviceName: null, isBrowser: false },
): Promise<Required<Tokens>> {
  const session = await database
    .insertInto("sessions")
    .values({ userId, ...device })
    .returning(["id as sessionId", "userId"])
    .executeTakeFirstOrThrow();
  return issueTokens(database, session, null);
}

/** Earlier access tokens stay valid until they expire, because browser tabs share one session. */
export async function issueTokens(
  database: Database,
  { sessionId, userId }: SessionKey,
  predecessorHash: Buffer | null,
): Promise<Required<Tokens>> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await database
    .with("refreshToken", (query) =>
      query
        .insertInto("refreshTokens")
        .values({ tokenHash: computeHash(refreshToken), sessionId, predecessorHash }),
    )
    .insertInto("accessTokens")
    .values({
      tokenHash: computeHash(accessToken),
      userId,
      sessionId,
      expiresAt: getFutureInstant(ACCESS_TOKEN_LIFETIME_SECONDS),
    })
    .execute();
  return { accessToken, refreshToken };
}
