import type { TransactionContext } from "../../../platform/database/run-transaction";

/**
 * Returns false when `userId` has no such session. The session's tokens and web links are deleted
 * with it, and the published change makes event streams check their session.
 */
export async function endSession(
  { transaction, publishChange }: TransactionContext,
  userId: string,
  sessionId: string,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("id", "=", sessionId)
    .executeTakeFirstOrThrow();
  publishChange({ topics: ["account"], userId });
  return numDeletedRows > 0;
}

export async function endAllSessions(
  { transaction, publishChange }: TransactionContext,
  userId: string,
  exceptSessionId: string | null = null,
): Promise<void> {
  await transaction
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("id", "is distinct from", exceptSessionId)
    .execute();
  publishChange({ topics: ["account"], userId });
}
