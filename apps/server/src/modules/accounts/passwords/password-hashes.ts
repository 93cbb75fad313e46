import { hash, verify } from "@node-rs/argon2";

import type { Database } from "../../../platform/database/create-database";
import { assertBelowRateLimit, consumeRateLimit } from "../../../platform/rate-limit";
import { WRONG_PASSWORD_LIMIT } from "../rate-limits";

interface PasswordAttempt {
  /** The key under which wrong passwords are counted. */
  readonly subject: string;
  readonly password: string;
  /** Undefined when there is no such account. */
  readonly passwordHash: string | undefined;
}

/** Argon2id is the library's default algorithm. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

/** Call it outside a transaction, so that a failure is counted although the request is refused. */
export async function verifyPassword(
  database: Database,
  { subject, password, passwordHash }: PasswordAttempt,
): Promise<boolean> {
  await assertBelowRateLimit(database, WRONG_PASSWORD_LIMIT, subject);
  if (await matchesPasswordHash(password, passwordHash)) {
    // Concurrent attempts may have reached the limit while this one was being hashed.
    await assertBelowRateLimit(database, WRONG_PASSWORD_LIMIT, subject);
    return true;
  }
  await consumeRateLimit(database, WRONG_PASSWORD_LIMIT, subject);
  return false;
}

async function matchesPasswordHash(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  // Hashing takes as long as verifying, so the response time does not reveal a missing account.
  await hashPassword(password);
  return false;
}
