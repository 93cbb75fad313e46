import { hashPassword } from "@ridgeboard/server/modules/accounts/passwords/password-hashes";
import { generateToken } from "@ridgeboard/server/platform/cryptography";
import { readSettings } from "@ridgeboard/server/platform/settings";
import { startServer } from "@ridgeboard/server/start-server";

import packageJson from "../../package.json" with { type: "json" };
import { createTestEnvironment } from "../support/test-environment";
import { seedServer } from "./seed-server";
import { storeDatabase } from "./stored-database";

const environment = await createTestEnvironment();
const server = await startServer(readSettings(environment.settings));
try {
  await seedServer(environment);
  // The password is discarded, so the stored database has no usable login.
  const passwordHash = await hashPassword(generateToken());
  await environment.database.updateTable("users").set({ passwordHash }).execute();
  console.log(`Wrote ${await storeDatabase(environment, packageJson.version)}`);
} finally {
  await server.stop();
  await environment.destroy();
}
