import { checkConsistency } from "./modules/consistency/check-consistency";
import { createDatabase } from "./platform/database/create-database";
import { createFileStore } from "./platform/files/create-file-store";
import { readSettings } from "./platform/settings";
import { exitOnStartupError, StartupError } from "./platform/startup-error";

/** Exit code 1 means that the check could not run. */
const FINDINGS_EXIT_CODE = 2;
/** One connection holds the snapshot, and the other reads current rows. */
const POOL_SIZE = 2;

try {
  const settings = readSettings(process.env);
  const fileStore = await createFileStore(settings);
  const database = createDatabase(settings.DATABASE_URL, POOL_SIZE);
  const findings = await checkConsistency({ database, fileStore }).catch((error) => {
    throw new StartupError("Cannot read the database or the file store", error.cause ?? error);
  });
  await database.destroy();
  fileStore.close();

  for (const { kind, companyId, description } of findings) {
    console.log(`${kind}: company ${companyId}: ${description}`);
  }
  if (findings.length === 0) console.log("No inconsistencies found");
  else process.exitCode = FINDINGS_EXIT_CODE;
} catch (error) {
  exitOnStartupError(error);
}
