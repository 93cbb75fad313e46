import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { advanceJob, createJob, createStaffedJob } from "@ridgeboard/test/support/job-fixtures";
import { createStockedJob, pullMaterial } from "@ridgeboard/test/support/movement-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeAll, describe, expect, test } from "vitest";

const server = setUpTestServer();
let admin;
let worker;

beforeAll(async () => {
  ({ admin, worker } = await createStaffedJob(await createTestCompany(server), {
    title: "school gym",
    address: "Oak Avenue",
    plannedStart: "2027-05-01",
    status: "completed",
  }));
  await createJob(admin, { title: "ألواح عزل", address: "حي النرجس", plannedStart: "2027-03-01" });
  await createJob(admin, {
    title: "Bakery, 50% tear-off",
    address: "Mill Road",
    customerName: "José Núñez",
    plannedStart: "2027-04-01",
  });
});

async function listNumbers(query) {
  const { items } = await admin.call(jobRoutes.listJobs, { query });
  return items.map((job) => job.number);
}

test.each([
  [{}, [3, 2, 1]],
  [{ status: "completed" }, [1]],
  [{ status: "active" }, [3, 2]],
  [{ q: "avenue GYM" }, [1]],
  [{ q: "الواح" }, [2]],
  [{ q: "nunez" }, [3]],
  [{ q: "%" }, [3]],
  [{ q: "2" }, [2]],
  [{ q: "#٣" }, [3]],
  [{ q: "99999999999" }, []],
  [{ sort: "title", order: "asc" }, [3, 1, 2]],
  [{ sort: "plannedStart", order: "asc" }, [2, 3, 1]],
  [{ sort: "cost", order: "asc" }, [1, 2, 3]],
  [{ limit: 2, page: 2 }, [1]],
  [{ page: 9 }, []],
])("the query %j lists the jobs %j", async (query, expectedNumbers) => {
  expect(await listNumbers(query)).toEqual(expectedNumbers);
});

test("memberId lists that member's jobs", async () => {
  expect(await listNumbers({ memberId: worker.id })).toEqual([1]);
});

test("a job is listed with the id of its newest activity entry", async () => {
  const [{ id }] = (await admin.call(jobRoutes.listJobs)).items;
  await admin.call(documentRoutes.addNote, { params: { id }, body: { text: "Gate code 4410" } });

  const [job] = (await admin.call(jobRoutes.listJobs)).items;

  const [newestEntry] = (await admin.call(jobRoutes.listJobActivity, { params: { id } })).items;
  expect(job.lastActivityId).toBe(newestEntry.id);
});

describe("the sort by cost merges completed and active jobs", () => {
  let setup;

  beforeAll(async () => {
    setup = await createStockedJob(await createTestCompany(server));
    const { company, worker: teamMember, warehouse } = setup;
    const inspector = await company.addMember("qc");
    const jobFields = { warehouseIds: [warehouse.id], memberIds: [teamMember.id] };
    for (const [quantity, status] of [
      ["3", "completed"],
      ["2", "created"],
      ["1", "completed"],
      ["3", "qc"],
    ]) {
      const job = await createJob(setup.admin, jobFields);
      await pullMaterial(teamMember, { ...setup, job }, quantity);
      await advanceJob(job, status, { teamMember, inspector });
    }
  });

  test.each([
    [{ order: "asc" }, [1, 4, 3, 2, 5]],
    [{ order: "desc" }, [5, 2, 3, 4, 1]],
    [{ order: "desc", limit: 2, page: 2 }, [3, 4]],
    [{ order: "desc", limit: 1, page: 5 }, [1]],
    [{ order: "asc", status: "completed" }, [4, 2]],
  ])("%j lists the jobs %j", async (query, expectedNumbers) => {
    const { items } = await setup.admin.call(jobRoutes.listJobs, {
      query: { ...query, sort: "cost" },
    });

    expect(items.map((job) => job.number)).toEqual(expectedNumbers);
  });
});
