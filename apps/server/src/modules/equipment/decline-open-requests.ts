import { sql } from "kysely";

import type { TransactionContext } from "../../platform/database/run-transaction";

/**
 * Declines the open requests of a member who is being deactivated. Call it after updating the
 * membership: that row lock keeps a concurrent `requestCheckout` from adding another request.
 */
export async function declineOpenRequests(
  { transaction, publishChange }: TransactionContext,
  { companyId, userId }: { readonly companyId: string; readonly userId: string },
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable("equipmentUsages")
    .set({
      state: "declined",
      declineReason: "requester_deactivated",
      decidedAt: sql`clock_timestamp()`,
    })
    .where("companyId", "=", companyId)
    .where("requesterId", "=", userId)
    .where("state", "=", sql.lit("requested"))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) publishChange({ topics: ["equipment"], companyId });
}
