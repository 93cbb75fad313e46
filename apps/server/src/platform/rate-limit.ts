import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { ErrorCode } from "@ridgeboard/domain/errors/error-catalog";
import { sql } from "kysely";

import { computeHash } from "./cryptography";
import type { Database } from "./database/create-database";
import type { BackgroundTask } from "./tasks/background-task";

/** At most `maxCount` events per subject, in a window that starts at the first event. */
export interface RateLimit {
  readonly name: string;
  readonly maxCount: number;
  readonly windowSeconds: number;
  /** Defaults to `rate_limited`. */
  readonly errorCode?: ErrorCode;
}

interface Counter {
  readonly eventCount: number;
  readonly retryAfterSeconds: number;
}

const COUNTER_COLUMNS = sql`event_count, ceil(extract(epoch from expires_at - now()))::int as retry_after_seconds`;

export const deleteExpiredRateCountersTask: BackgroundTask = {
  name: "delete_expired_rate_counters",
  schedule: "23 * * * *",
  async run({ database }) {
    await sql`delete from rate_counters where expires_at < now()`.execute(database);
  },
};

/**
 * Counts one event and throws a 429 when it exceeds `limit`. Inside a transaction, the event is
 * counted only if that transaction commits.
 */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { rows } = await sql<Counter>`
    insert into rate_counters as counter (name, subject_hash, event_count, expires_at)
    values (
      ${limit.name}, ${computeHash(subject)}, 1,
      now() + make_interval(secs => ${limit.windowSeconds})
    )
    on conflict (name, subject_hash) do update set
      event_count = case when counter.expires_at > now() then counter.event_count + 1 else 1 end,
      expires_at =
        case when counter.expires_at > now() then counter.expires_at else excluded.expires_at end
    returning ${COUNTER_COLUMNS}
  `.execute(database);
  const [counter] = rows;
  if (counter && counter.eventCount > limit.maxCount) throw createLimitError(limit, counter);
}

/** Throws a 429 when `subject` has already reached `limit`. It counts no event. */
export async function assertBelowRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { rows } = await sql<Counter>`
    select ${COUNTER_COLUMNS} from rate_counters
    where name = ${limit.name} and subject_hash = ${computeHash(subject)} and expires_at > now()
  `.execute(database);
  const [counter] = rows;
  if (counter && counter.eventCount >= limit.maxCount) throw createLimitError(limit, counter);
}

export async function resetRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await sql`
    delete from rate_counters where name = ${limit.name} and subject_hash = ${computeHash(subject)}
  `.execute(database);
}

function createLimitError(limit: RateLimit, { retryAfterSeconds }: Counter): ApiError {
  const values = { retryAfterSeconds, minutes: Math.ceil(retryAfterSeconds / 60) };
  return new ApiError(limit.errorCode ?? "rate_limited", { values });
}
