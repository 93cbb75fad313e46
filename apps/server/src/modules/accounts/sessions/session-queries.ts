import type { DeviceSession, sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import type { Page } from "@ridgeboard/domain/api/pagination";
import { sql } from "kysely";

import { computeHash } from "../../../platform/cryptography";
import type { Database } from "../../../platform/database/create-database";
import { fetchPage } from "../../../platform/database/fetch-page";
import type { RequestContext } from "../../../platform/http/endpoint";
import { getPastInstant, SESSION_IDLE_TIMEOUT_SECONDS } from "../lifetimes";
import type { SessionKey } from "./create-session";

export function listSessions({
  database,
  actor,
  query,
}: RequestContext<typeof sessionRoutes.listSessions>): Promise<Page<DeviceSession>> {
  const sessions = database
    .selectFrom("sessions")
    .select(["id", "deviceName", "isBrowser", "createdAt", "lastUsedAt"])
    .select(sql<boolean>`id = ${actor.sessionId}`.as("isCurrent"))
    .where("userId", "=", actor.userId)
    .where("lastUsedAt", ">", getPastInstant(SESSION_IDLE_TIMEOUT_SECONDS))
    .orderBy("isCurrent", "desc")
    .orderBy("lastUsedAt", "desc")
    .orderBy("id");
  return fetchPage(sessions, query);
}

/** Also finds the session of a superseded token. */
export function findSessionByRefreshToken(
  database: Database,
  refreshToken: string,
): Promise<SessionKey | undefined> {
  return database
    .selectFrom("refreshTokens")
    .innerJoin("sessions", "sessions.id", "refreshTokens.sessionId")
    .select(["sessionId", "userId"])
    .where("tokenHash", "=", computeHash(refreshToken))
    .executeTakeFirst();
}
