import type { RouteDefinition } from "@ridgeboard/domain/api/route";
import { ApiError, createFieldError, hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import type { FastifyRequest } from "fastify";
import { sql } from "kysely";

import { computeHash } from "../cryptography";
import type { Database, DatabaseTransaction } from "../database/create-database";
import { isTransientDatabaseError } from "../database/database-errors";
import type { BackgroundTask } from "../tasks/background-task";
import type { Actor } from "./authenticate";

const MAX_KEY_LENGTH = 255;
/** The `company_id` of a key sent to a route that is not scoped to a company. */
const NIL_UUID = "00000000-0000-0000-0000-000000000000";

export interface IdempotentRequest {
  readonly userId: string;
  readonly companyId: string;
  readonly key: string;
  readonly requestHash: Buffer;
  /** True when `not_found` can mean that the caller may no longer see the job in the path. */
  readonly isJobScoped: boolean;
}

export const deleteExpiredIdempotencyKeysTask: BackgroundTask = {
  name: "delete_expired_idempotency_keys",
  schedule: "17 * * * *",
  async run({ database }) {
    await sql`delete from idempotency_keys where created_at < now() - interval '7 days'`.execute(
      database,
    );
  },
};

/** `/auth/*` ignores the header, so that no token is ever stored as a response. */
export function readIdempotentRequest(
  route: RouteDefinition,
  request: FastifyRequest,
  actor: Actor,
  fileHash?: string,
): IdempotentRequest | null {
  const key = request.headers["idempotency-key"];
  if (!key || typeof key !== "string" || !actor || route.path.startsWith("/auth/")) return null;
  if (key.length > MAX_KEY_LENGTH) {
    throw createFieldError("Idempotency-Key", "too_long", { max: MAX_KEY_LENGTH });
  }
  const { method, params, query, body } = request;
  const fingerprint = JSON.stringify([method, route.path, params, query, body, fileHash]);
  return {
    userId: actor.userId,
    companyId: "companyId" in actor ? actor.companyId : NIL_UUID,
    key,
    requestHash: computeHash(fingerprint),
    isJobScoped: route.path.startsWith("/jobs/") && method !== "DELETE",
  };
}

/** A repeated key violates the primary key here, which rolls the repeated write back. */
export async function storeResponses(
  transaction: DatabaseTransaction,
  requests: readonly (IdempotentRequest & { readonly response: unknown })[],
): Promise<void> {
  if (requests.length === 0) return;
  await sql`
    insert into idempotency_keys (user_id, company_id, key, request_hash, response)
    select * from unnest(
      ${requests.map((request) => request.userId)}::uuid[],
      ${requests.map((request) => request.companyId)}::uuid[],
      ${requests.map((request) => request.key)}::text[],
      ${requests.map((request) => request.requestHash)}::bytea[],
      ${requests.map((request) => JSON.stringify(request.response))}::json[]
    )
  `.execute(transaction);
}

/**
 * A key is looked up only after its command has failed, which spares first attempts a round trip.
 * A repeat always fails: on a business rule, or else in `storeResponses`.
 */
export async function replayResponseOrThrow(
  database: Database,
  { userId, companyId, key, requestHash, isJobScoped }: IdempotentRequest,
  commandError: unknown,
): Promise<unknown> {
  const isPermissionFailure =
    hasErrorCode(commandError, "forbidden") ||
    (hasErrorCode(commandError, "not_found") && isJobScoped);
  if (isPermissionFailure || isTransientDatabaseError(commandError as Error)) throw commandError;

  const { rows } = await sql<{ requestHash: Buffer; response: unknown }>`
    select request_hash, response from idempotency_keys
    where user_id = ${userId} and company_id = ${companyId} and key = ${key}
  `.execute(database);
  const [storedRequest] = rows;
  if (!storedRequest) throw commandError;
  if (!storedRequest.requestHash.equals(requestHash)) throw new ApiError("idempotency_key_reused");
  return storedRequest.response;
}
