import { dropDatabase, ensureDatabase } from "@ridgeboard/dev/databases";
import { migrateDatabase } from "@ridgeboard/server/platform/database/migrate-database";

import { generateDatabaseName } from "./test-environment";

/** Vitest's global setup. Test files copy this database, which is quicker than migrating their own. */
export default async function createTemplateDatabase(project) {
  const templateName = generateDatabaseName();
  await migrateDatabase(await ensureDatabase(templateName));
  project.provide("templateDatabaseName", templateName);
  return () => dropDatabase(templateName);
}
