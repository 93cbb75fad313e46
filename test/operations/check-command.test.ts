import { expect, test } from "vitest";

import { createStockedJob, pullMaterial } from "../support/movement-fixtures";
import { createTestCompany } from "../support/test-company";
import { setUpTestServer } from "../support/test-server";
import { runCheckCommand } from "./run-check-command";

const server = setUpTestServer();

test("prints one line per finding and exits with code 2", async () => {
  const setup = await createStockedJob(await createTestCompany(server));
  await pullMaterial(setup.worker, setup, "40");
  await server.database.deleteFrom("jobLines").execute();
  await server.database.deleteFrom("jobTotals").execute();

  expect(await runCheckCommand(server.settings)).toEqual({
    exitCode: 2,
    lines: [
      expect.stringContaining(`job_line: company ${setup.company.id}: job ${setup.job.id}`),
      expect.stringContaining(`job_totals: company ${setup.company.id}`),
    ],
  });
});

test("prints one line and exits with code 1 when the database cannot be read", async () => {
  const DATABASE_URL = server.settings.DATABASE_URL.replace("ridgeboard_test_", "missing_");

  expect(await runCheckCommand({ ...server.settings, DATABASE_URL })).toEqual({
    exitCode: 1,
    lines: [expect.stringContaining("Cannot read the database")],
  });
});
