import { CODE_LIFETIME_SECONDS } from "@ridgeboard/domain/accounts/code-rules";
import { sql } from "kysely";

import type { BackgroundTask } from "../../platform/tasks/background-task";
import {
  CHALLENGE_RESEND_WINDOW_SECONDS,
  getPastInstant,
  SESSION_IDLE_TIMEOUT_SECONDS,
} from "./lifetimes";

const CHALLENGE_RETENTION_SECONDS = CHALLENGE_RESEND_WINDOW_SECONDS + CODE_LIFETIME_SECONDS;
/** A token can idle once before its exchange, and once more when that response is lost. */
const REFRESH_TOKEN_RETENTION_SECONDS = 2 * SESSION_IDLE_TIMEOUT_SECONDS;

export const deleteExpiredCredentialsTask: BackgroundTask = {
  name: "delete_expired_credentials",
  schedule: "29 * * * *",
  async run({ database }) {
    const now = sql<string>`now()`;
    await database.deleteFrom("accessTokens").where("expiresAt", "<", now).execute();
    await database.deleteFrom("webLinks").where("expiresAt", "<", now).execute();
    await database
      .deleteFrom("challenges")
      .where("createdAt", "<", getPastInstant(CHALLENGE_RETENTION_SECONDS))
      .execute();
    await database
      .deleteFrom("sessions")
      .where("lastUsedAt", "<", getPastInstant(SESSION_IDLE_TIMEOUT_SECONDS))
      .execute();
    await database
      .deleteFrom("refreshTokens")
      .where("createdAt", "<", getPastInstant(REFRESH_TOKEN_RETENTION_SECONDS))
      .execute();
  },
};
