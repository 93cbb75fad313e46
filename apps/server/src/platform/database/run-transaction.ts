import type { Change } from "../events/change-bus";
import type { Services } from "../services";
import type { DatabaseTransaction } from "./create-database";

export interface TransactionContext {
  readonly transaction: DatabaseTransaction;
  /** Publishes `change` once the transaction has committed. */
  readonly publishChange: (change: Change) => void;
}

export async function runTransaction<Result>(
  services: Services,
  callback: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const changes: Change[] = [];
  const result = await services.database
    .transaction()
    .execute((transaction) =>
      callback({ transaction, publishChange: (change) => changes.push(change) }),
    );
  for (const change of changes) services.changeBus.publish(change);
  return result;
}
