import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { createJob, createStaffedJob } from "@ridgeboard/test/support/job-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeAll, expect, test } from "vitest";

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
