import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import {
  createPdf,
  createPortraitPhoto,
  uploadDocument,
  uploadPhoto,
} from "@ridgeboard/test/support/document-fixtures";
import { createStockedMaterial, updateMaterial } from "@ridgeboard/test/support/inventory-fixtures";
import { createJob, createStaffedJob } from "@ridgeboard/test/support/job-fixtures";
import {
  buildLine,
  createStockedJob,
  loadMaterials,
  pullMaterial,
  replacePlan,
  returnMaterial,
} from "@ridgeboard/test/support/movement-fixtures";
import { createJobToInspect, rejectJob } from "@ridgeboard/test/support/qc-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";
import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { beforeEach, describe, expect, test } from "vitest";

import { MAX_PHOTOS_PER_GROUP } from "../read-report-photos";
import { MAX_REPORT_NOTES } from "../report-queries";
import { fetchReport, readReportPages, readReportText } from "./download-report";

const server = setUpTestServer();
let company;

beforeEach(async () => {
  company = await createTestCompany(server);
});

async function createJobWithLines(lineCount, quantity, unitPrice) {
  const { admin, job, warehouse } = await createStockedJob(company);
  const materials = await Promise.all(
    Array.from({ length: lineCount }, () =>
      createStockedMaterial(admin, warehouse, quantity, { unitPrice }),
    ),
  );
  await loadMaterials(
    admin,
    job,
    materials.map((material) => buildLine(material, warehouse, quantity)),
  );
  return job;
}

describe("access", () => {
  test("a team member gets a PDF attachment", async () => {
    const { worker, job } = await createStaffedJob(company);
    const { headers } = await fetchReport(worker, job);
    expect(headers.get("content-type")).toBe("application/pdf");
    expect(headers.get("content-disposition")).toMatch(/^attachment;.*job-\d+-office\.pdf/);
  });

  test("a worker outside the team gets 404", async () => {
    const job = await createJob(company.admin);
    expect((await fetchReport(await company.addMember("worker"), job)).status).toBe(404);
  });

  test("another company's admin gets 404", async () => {
    const job = await createJob(company.admin);
    const otherCompany = await createTestCompany(server);
    expect((await fetchReport(otherCompany.admin, job)).status).toBe(404);
  });

  test("a misspelled copy is refused instead of defaulting to the office copy", async () => {
    const job = await createJob(company.admin);
    expect((await fetchReport(company.admin, job, { copy: "costumer" })).status).toBe(400);
  });
});

describe("summary", () => {
  test("names the company, customer, site, dates, team and inspector", async () => {
    const { worker, inspector, job } = await createStaffedJob(company, { status: "completed" });
    const text = await readReportText(worker, job);
    expect(text).toContain("Summit Roofing");
    expect(text).toContain("Customer Helen Park Site address 418 Maple Street");
    expect(text).toMatch(/Planned start Mar 1, 2099 Started \w+ \d+, \d+ Completed \w+ \d+, \d+/);
    expect(text).toContain(`Team ${worker.displayName}`);
    expect(text).toContain(`Approved ${inspector.displayName}`);
  });

  test.each(["en", "ar"])(
    "orders a mixed Arabic and Latin title in the %s report",
    async (locale) => {
      const job = await createJob(company.admin, { title: "عزل سطح Block B-12" });
      const [{ items }] = await readReportPages(company.admin, job, { locale });
      const latinPart = items.find(({ text }) => text.includes("Block B-12"));
      const titleFromRight = items
        .filter(({ y }) => y === latinPart.y)
        .sort((first, second) => second.x - first.x);
      expect(titleFromRight.map(({ text }) => text).join(" ")).toBe("عزل سطح Block B-12");
    },
  );

  test("omits emoji and marks letters that the fonts lack", async () => {
    const job = await createJob(company.admin, { title: "👍Roof 王伟 Müller" });
    expect(await readReportText(company.admin, job)).toContain("Roof ?? Müller");
  });
});

describe("materials", () => {
  test("the total uses the prices at the time of each pull", async () => {
    const setup = await createStockedJob(company, "100", { unitPrice: "10.00" });
    const { admin, job, material } = setup;
    await pullMaterial(admin, setup, "10");
    await updateMaterial(admin, material, { unitPrice: "20.00" });
    await pullMaterial(admin, setup, "10");
    await returnMaterial(admin, setup, "15");
    expect(await readReportText(admin, job)).toContain("5 m² $50.00 Total material cost $50.00");
  });

  test("shows planned against used", async () => {
    const setup = await createStockedJob(company);
    const { admin, job, material, warehouse } = setup;
    await replacePlan(admin, job, [buildLine(material, warehouse, "30")]);
    await pullMaterial(admin, setup, "40");
    expect(await readReportText(admin, job)).toContain("30 40 m² $500.00 Planned cost $375.00");
  });

  test("inflects the unit for the used quantity", async () => {
    const setup = await createStockedJob(company, "100", { unit: "bundle" });
    await pullMaterial(company.admin, setup, "4");
    expect(await readReportText(company.admin, setup.job)).toContain("4 bundles");
  });

  test("rounds the total once and explains the difference from the lines", async () => {
    const job = await createJobWithLines(2, "0.5", "0.01");
    expect(await readReportText(company.admin, job)).toContain(
      "Total material cost $0.01 The total is rounded once",
    );
  });

  test("the Arabic report writes the total in Arabic-Indic digits", async () => {
    const job = await createJobWithLines(2, "30", "12.53");
    expect(await readReportText(company.admin, job, { locale: "ar" })).toContain("٧٥١٫٨٠");
  });

  test("the Arabic report puts the currency symbol to the left of the total", async () => {
    const job = await createJobWithLines(2, "30", "12.53");
    const [{ items }] = await readReportPages(company.admin, job, { locale: "ar" });
    const total = items.find(({ text }) => text.includes("٧٥١٫٨٠"));
    const symbol = items.find(({ text, y }) => text === "US$" && y === total.y);
    expect(symbol.x).toBeLessThan(total.x);
  });

  test("every page of a long table has the header and its page number", async () => {
    const job = await createJobWithLines(40, "1", "2.00");
    const pages = await readReportPages(company.admin, job);
    expect(pages.map(({ text }) => text)).toEqual([
      expect.stringMatching(/Material SKU Warehouse.*Page 1 of 2/),
      expect.stringMatching(/Material SKU Warehouse.*Total material cost \$80\.00.*Page 2 of 2/),
    ]);
  });
});

describe("photos", () => {
  test("a photo that is rotated by EXIF is upright", async () => {
    const job = await createJob(company.admin);
    await uploadDocument(company.admin, job, await createPortraitPhoto(400, 200));
    const [{ images }] = await readReportPages(company.admin, job);
    expect(images).toEqual([{ width: 200, height: 400 }]);
  });

  test("a failed item is on the same page as its photo", async () => {
    const { inspector, job, items } = await createJobToInspect(company);
    const results = [];
    for (const item of items) {
      const photo = await uploadPhoto(inspector, job);
      results.push({ itemId: item.id, outcome: "fail", note: "Redo", photoIds: [photo.id] });
    }
    await rejectJob(inspector, job, results);

    const pages = await readReportPages(company.admin, job);

    const failureCounts = pages.map(({ text }) => text.match(/Fail/g)?.length ?? 0);
    expect(pages.map(({ images }) => images.length)).toEqual(failureCounts);
  });

  test("an attached PDF is not counted as a photo", async () => {
    const job = await createJob(company.admin);
    await uploadDocument(company.admin, job, createPdf());
    expect(await readReportText(company.admin, job)).not.toMatch(/photos/i);
  });

  test("photos are grouped by tag, with their captions", async () => {
    const job = await createJob(company.admin);
    await uploadPhoto(company.admin, job, { tag: "after", caption: "New ridge" });
    await uploadPhoto(company.admin, job, { tag: "before", caption: "Old ridge" });
    expect(await readReportText(company.admin, job)).toMatch(
      /Photos before the work Old ridge.*Photos after the work New ridge/s,
    );
  });

  test("photos past a group's limit are counted, and other groups keep theirs", async () => {
    const job = await createJob(company.admin);
    await uploadPhoto(company.admin, job, { tag: "before", caption: "Old ridge" });
    await Promise.all(
      Array.from({ length: MAX_PHOTOS_PER_GROUP + 1 }, () =>
        uploadPhoto(company.admin, job, { tag: "during" }),
      ),
    );
    expect(await readReportText(company.admin, job)).toMatch(
      /Old ridge.*Photos not shown in this report: 1/s,
    );
  });
});

test("the oldest notes past the limit are counted instead of printed", async () => {
  const job = await createJob(company.admin);
  for (let index = 0; index <= MAX_REPORT_NOTES; index += 1) {
    const body = { text: `Visit ${index} done` };
    await company.admin.call(documentRoutes.addNote, { params: { id: job.id }, body });
  }

  const reportText = await readReportText(company.admin, job);

  expect(reportText).not.toContain("Visit 0 done");
  expect(reportText).toMatch(
    /Visit 1 done.*Visit 100 done.*Older notes not shown in this report: 1/s,
  );
});
