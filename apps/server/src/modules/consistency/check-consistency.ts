import { findLedgerMismatches } from "./find-ledger-mismatches";
import { type CheckServices, findMissingFiles } from "./find-missing-files";
import type { Finding } from "./finding";

/** Reads one snapshot and writes nothing, so it is safe while servers are running. */
export function checkConsistency(services: CheckServices): Promise<Finding[]> {
  return services.database
    .transaction()
    .setIsolationLevel("repeatable read")
    .setAccessMode("read only")
    .execute(async (snapshot) => [
      ...(await findLedgerMismatches(snapshot)),
      ...(await findMissingFiles(services, snapshot)),
    ]);
}
