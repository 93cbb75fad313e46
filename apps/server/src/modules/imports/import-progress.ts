import type { FastifyRequest } from "fastify";

import type { CompanyActor } from "../../platform/http/authenticate";
import type { Services } from "../../platform/services";

/** Call it with the row count of each batch once the batch is written. */
export type BatchReporter = (batchRowCount: number) => void;

interface ProgressContext {
  readonly services: Services;
  readonly actor: CompanyActor;
  readonly request: FastifyRequest;
}

/**
 * Publishes directly to the bus, because `publishChange` waits for the commit. The Idempotency-Key
 * identifies the import to its client, so a request without one publishes nothing.
 */
export function startImportProgress(
  { services, actor: { userId, sessionId }, request }: ProgressContext,
  totalRowCount: number,
): BatchReporter {
  const idempotencyKey = request.headers["idempotency-key"];
  let writtenRowCount = 0;

  function reportBatch(batchRowCount: number): void {
    if (typeof idempotencyKey !== "string") return;
    writtenRowCount += batchRowCount;
    const progress = { idempotencyKey, writtenRowCount, totalRowCount };
    services.changeBus.publish({ userId, sessionId, progress });
  }

  reportBatch(0);
  return reportBatch;
}
