import { type RawBuilder, sql } from "kysely";

export const HOUR_SECONDS = 60 * 60;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
export const SESSION_IDLE_TIMEOUT_SECONDS = 30 * DAY_SECONDS;
export const WEB_LINK_LIFETIME_SECONDS = 60;
/** How long after its creation a challenge can be given a new code. */
export const CHALLENGE_RESEND_WINDOW_SECONDS = 60 * 60;

/** Lifetimes are measured on the database's clock, which all servers share. */
export function getFutureInstant(seconds: number): RawBuilder<string> {
  return sql`now() + make_interval(secs => ${seconds})`;
}

export function getPastInstant(seconds: number): RawBuilder<string> {
  return getFutureInstant(-seconds);
}
