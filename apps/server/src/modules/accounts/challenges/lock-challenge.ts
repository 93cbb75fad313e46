import { sql } from "kysely";

import type { DatabaseTransaction } from "../../../platform/database/create-database";
import { CHALLENGE_RESEND_WINDOW_SECONDS, getPastInstant } from "../lifetimes";
import { lockEmail } from "../lock-email";
import type { Challenge } from "./codes";

interface LockedChallenge extends Challenge {
  readonly isExpired: boolean;
  readonly canResend: boolean;
}

/** Reads the challenge while holding the lock on its email address. */
export async function lockChallenge(
  transaction: DatabaseTransaction,
  challengeId: string,
): Promise<LockedChallenge | undefined> {
  const challengeQuery = transaction.selectFrom("challenges").where("id", "=", challengeId);
  const challenge = await challengeQuery.select("email").executeTakeFirst();
  if (!challenge) return undefined;

  await lockEmail(transaction, challenge.email);
  return challengeQuery
    .selectAll()
    .select([
      sql<boolean>`expires_at <= now()`.as("isExpired"),
      sql<boolean>`created_at > ${getPastInstant(CHALLENGE_RESEND_WINDOW_SECONDS)}`.as("canResend"),
    ])
    .executeTakeFirst();
}
