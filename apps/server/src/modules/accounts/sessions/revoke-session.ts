import type { sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { CommandContext } from "../../../platform/http/command";
import { endSession } from "./end-sessions";

export async function revokeSession(
  context: CommandContext<typeof sessionRoutes.revokeSession>,
): Promise<Record<string, never>> {
  const wasEnded = await endSession(context, context.actor.userId, context.params.id);
  if (!wasEnded) throw new ApiError("not_found");
  return {};
}
