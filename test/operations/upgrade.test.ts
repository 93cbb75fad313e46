import { readdirSync } from "node:fs";

import { SAMPLE_PASSWORD, TEST_LOGINS } from "@ridgeboard/dev/sample/seed-people";
import { checkConsistency } from "@ridgeboard/server/modules/consistency/check-consistency";
import { describe, expect, test } from "vitest";

import { requestSignInCode } from "../support/account-fixtures";
import { getJob } from "../support/job-fixtures";
import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { createTestCompany } from "../support/test-company";
import { setUpTestServer } from "../support/test-server";
import { readCompanySummary } from "./read-company-summary";
import {
  computeMigrationHashes,
  readManifest,
  restoreDatabase,
  STORED_DATABASES_DIRECTORY,
} from "./stored-database";

describe.each(readdirSync(STORED_DATABASES_DIRECTORY))("a database of version %s", (version) => {
  const server = setUpTestServer({}, (environment) => restoreDatabase(environment, version));

  test("was written by migrations that have not been edited since", async () => {
    expect(computeMigrationHashes()).toMatchObject((await readManifest(version)).migrationHashes);
  });

  test("gives the same records and files after migration", async () => {
    expect(await readCompanySummary(server)).toMatchObject((await readManifest(version)).summary);
  });

  test("passes the consistency check after migration", async () => {
    expect(await checkConsistency(server.services)).toEqual([]);
  });

  test("accepts new movements after migration", async () => {
    const setup = await createStockedJob(await createTestCompany(server));
    await pullMaterial(setup.worker, setup, "40");
    expect(await getJob(setup.worker, setup.job)).toMatchObject({ cost: "500.00" });
  });

  test("does not accept the sample company's password", async () => {
    const credentials = { email: TEST_LOGINS[0].email, password: SAMPLE_PASSWORD };
    await expect(requestSignInCode(server, credentials)).rejects.toMatchObject({ status: 401 });
  });
});
