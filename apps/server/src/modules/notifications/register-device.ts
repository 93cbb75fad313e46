import type { RouteOutput } from "@ridgeboard/domain/api/route";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";
import { sql } from "kysely";

import type { CommandContext } from "../../platform/http/command";

type Route = typeof notificationRoutes.registerDevice;

/** A session has one token. On a shared phone the token moves to the latest session. */
export async function registerDevice({
  transaction,
  actor: { userId, sessionId },
  body: { token, platform },
}: CommandContext<Route>): Promise<RouteOutput<Route>> {
  const session = await transaction
    .selectFrom("sessions")
    .select("id")
    .where("id", "=", sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!session) throw new ApiError("unauthenticated");

  await transaction.deleteFrom("deviceTokens").where("sessionId", "=", sessionId).execute();
  const fields = { userId, sessionId, platform, updatedAt: sql<string>`now()` };
  return transaction
    .insertInto("deviceTokens")
    .values({ token, ...fields })
    .onConflict((conflict) => conflict.column("token").doUpdateSet(fields))
    .returning(["userId", "token", "platform", "updatedAt"])
    .executeTakeFirstOrThrow();
}
