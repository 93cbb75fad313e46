import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { roundMoney, sumDecimals } from "@ridgeboard/domain/numbers/decimal";
import { reportRoutes } from "@ridgeboard/domain/reports/report-routes";
import fc from "fast-check";
import { sql } from "kysely";
import { beforeAll, describe, expect, test } from "vitest";

import { createJob } from "../../../../../../test/support/job-fixtures";
import { createStockedJob } from "../../../../../../test/support/movement-fixtures";
import {
  getOverview,
  insertMovement,
  readCsvExport,
} from "../../../../../../test/support/report-fixtures";
import { createTestCompany } from "../../../../../../test/support/test-company";
import { setUpTestServer } from "../../../../../../test/support/test-server";

const JANUARY = { from: "2026-01-01", to: "2026-01-31" };
const FEBRUARY = { from: "2026-02-01", to: "2026-02-28" };

const server = setUpTestServer();

describe("a month boundary in Riyadh", () => {
  let admin;

  // Each pull costs exactly 0.505. Both are on 31 January in UTC.
  beforeAll(async () => {
    const company = await createTestCompany(server, { timeZone: "Asia/Riyadh" });
    const target = await createStockedJob(company, "100", { unitPrice: "1.01" });
    await insertMovement(server, target, "0.5", "2026-01-31T20:59:59.999Z");
    await insertMovement(server, target, "0.5", "2026-01-31T21:00:00.000Z");
    admin = company.admin;
  });

  test.each([
    { name: "January", range: JANUARY, expectedCost: "0.51" },
    { name: "February", range: FEBRUARY, expectedCost: "0.50" },
    { name: "all time", range: {}, expectedCost: "1.01" },
  ])("every view of $name costs $expectedCost", async ({ range, expectedCost }) => {
    await expectCostInEveryView(admin, range, expectedCost);
  });

  test("the chart splits the months at local midnight", async () => {
    const { costByMonth } = await getOverview(admin, { from: "2025-12-15", to: FEBRUARY.to });

    expect(costByMonth).toEqual([
      { month: "2025-12-01", cost: "0.00" },
      { month: "2026-01-01", cost: "0.51" },
      { month: "2026-02-01", cost: "0.50" },
    ]);
  });

  test("the export shows local times", async () => {
    const rows = await readCsvExport(admin, "movements");

    expect(rows.map((row) => row.Date)).toEqual(["2026-01-31 23:59:59", "2026-02-01 00:00:00"]);
  });
});

describe("a job that pulled in January, returned in February and was then deleted", () => {
  let admin;

  beforeAll(async () => {
    const company = await createTestCompany(server);
    const target = await createStockedJob(company);
    await insertMovement(server, target, "40", "2026-01-15T12:00:00Z");
    await insertMovement(server, target, "-40", "2026-02-15T12:00:00Z");
    admin = company.admin;
    await admin.call(jobRoutes.deleteJob, { params: { id: target.job.id } });
  });

  test.each([
    { name: "January", range: JANUARY, expectedCost: "500.00" },
    { name: "February", range: FEBRUARY, expectedCost: "-500.00" },
    { name: "all time", range: {}, expectedCost: "0.00" },
  ])("still costs $expectedCost in every view of $name", async ({ range, expectedCost }) => {
    await expectCostInEveryView(admin, range, expectedCost);
  });

  test("is not counted as a job", async () => {
    expect(await getOverview(admin, JANUARY)).toMatchObject({ totalJobs: 0, activeJobs: 0 });
  });

  test("is exported as deleted", async () => {
    expect(await readCsvExport(admin, "jobs", JANUARY)).toMatchObject([{ Status: "Deleted" }]);
  });

  test("is not listed for a range in which it costs nothing", async () => {
    expect(await readCsvExport(admin, "jobs")).toEqual([]);
  });
});

test("a movement in the repeated first hour of a month is counted", async () => {
  const company = await createTestCompany(server, { timeZone: "America/Havana" });
  await insertMovement(server, await createStockedJob(company), "2", "2020-11-01T04:30:00Z");

  await expectCostInEveryView(company.admin, {}, "25.00");
});

test("tiles, charts and exports agree with the raw ledger for any movements", async () => {
  const movementArbitrary = fc.record({
    jobIndex: fc.nat(1),
    thousandths: fc.integer({ min: -3000, max: 5000 }),
    hoursLater: fc.integer({ min: 1, max: 9 }),
  });
  const timeZoneArbitrary = fc.constantFrom(
    "America/Los_Angeles",
    "Asia/Kathmandu",
    "Pacific/Auckland",
  );
  const movementsArbitrary = fc.array(movementArbitrary, { minLength: 20, maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(timeZoneArbitrary, movementsArbitrary, async (timeZone, movements) => {
      const company = await createTestCompany(server, { timeZone });
      await insertMovements(company, movements);

      for (const range of [{}, JANUARY, FEBRUARY, { from: "2026-01-31", to: "2026-02-01" }]) {
        await expectCostInEveryView(company.admin, range, await sumRawLedger(company, range));
      }
      // All time is read from stored totals, and a range from the ledger.
      expect(await getOverview(company.admin)).toEqual(
        await getOverview(company.admin, { from: "1900-01-01" }),
      );
    }),
    { numRuns: 5 },
  );
});

async function insertMovements(company, movements) {
  const target = await createStockedJob(company, "1000", { unitPrice: "12.37" });
  const jobs = [
    target.job,
    await createJob(company.admin, { warehouseIds: [target.warehouse.id] }),
  ];
  const netThousandths = [0, 0];
  let timestamp = Date.parse("2026-01-30T00:00:00Z");
  for (const { jobIndex, thousandths, hoursLater } of movements) {
    const change = Math.max(thousandths, -netThousandths[jobIndex]);
    netThousandths[jobIndex] += change;
    timestamp += hoursLater * 3_600_000;
    if (change === 0) continue;
    const at = new Date(timestamp).toISOString();
    await insertMovement(
      server,
      { ...target, job: jobs[jobIndex] },
      (change / 1000).toFixed(3),
      at,
    );
  }
}

async function sumRawLedger(company, { from = "1900-01-01", to = "2999-12-31" }) {
  const { rows } = await sql`
    select round(coalesce(sum(amount) filter (where day <= ${to}), 0), 2)
      - round(coalesce(sum(amount) filter (where day < ${from}), 0), 2) as cost
    from (
      select job_id, -quantity_change * unit_price as amount,
        (at at time zone ${company.timeZone})::date as day
      from ledger_entries where company_id = ${company.id} and job_id is not null
    ) entries
    group by job_id
  `.execute(server.database);
  return sumColumn(rows, "cost");
}

async function expectCostInEveryView(member, range, expectedCost) {
  const overview = await getOverview(member, range);
  const jobPage = await member.call(reportRoutes.listJobs, { query: range });

  expect(overview.overallCost).toBe(expectedCost);
  expect(sumColumn(overview.costByMonth, "cost")).toBe(expectedCost);
  expect(sumColumn(jobPage.items, "cost")).toBe(expectedCost);
  expect(sumColumn(await readCsvExport(member, "jobs", range), "Cost")).toBe(expectedCost);
  expect(sumColumn(await readCsvExport(member, "movements", range), "Cost")).toBe(expectedCost);
}

function sumColumn(rows, key) {
  return roundMoney(sumDecimals(rows.map((row) => row[key])));
}
