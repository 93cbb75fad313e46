import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import { expect, test } from "vitest";

import { uploadPhoto } from "../support/document-fixtures";
import { createStaffedJob, reviewJob, sendJobToQc } from "../support/job-fixtures";
import { CHECKLIST_TITLES, createFix, createRejectedJob, deleteFix } from "../support/qc-fixtures";
import { describeContract, expectFieldError, expectRefusal } from "./describe-contract";

/** Rejects a job with the notes "Reseal the flashing", approves it, and lists its reviews. */
async function listTwoReviews(company, query) {
  const { inspector, worker, job } = await createStaffedJob(company, { status: "qc" });
  const rejection = { decision: "rejected", notes: "Reseal the flashing" };
  const rejectedJob = await reviewJob(inspector, job, rejection);
  await reviewJob(inspector, await sendJobToQc(worker, rejectedJob));
  return worker.call(qcRoutes.listQcReviews, { params: { id: job.id }, query });
}

describeContract("QC", () => {
  test.for([
    [{}, { page: 1, limit: 20, hasMore: false }, ["approved", "rejected"]],
    [{ limit: 1 }, { page: 1, limit: 1, hasMore: true }, ["approved"]],
    [{ page: 2, limit: 1 }, { page: 2, limit: 1, hasMore: false }, ["rejected"]],
    [{ q: "FLASHING" }, { page: 1, limit: 20, hasMore: false }, ["rejected"]],
  ])("reviews are paged and searched by %j", async ([query, page, decisions], { company }) => {
    expect(await listTwoReviews(company, query)).toMatchObject({
      ...page,
      items: decisions.map((decision) => ({ decision })),
    });
  });

  test("an approval completes the job", async ({ company }) => {
    const { inspector, job } = await createStaffedJob(company, { status: "qc" });
    expect(await reviewJob(inspector, job)).toMatchObject({
      status: "completed",
      version: job.version + 1,
    });
  });

  test("a rejection returns the job to In Progress with its notes", async ({ company }) => {
    const { inspector, job } = await createStaffedJob(company, { status: "qc" });
    expect(
      await reviewJob(inspector, job, { decision: "rejected", notes: "Reseal" }),
    ).toMatchObject({ status: "in_progress", latestRejection: { notes: "Reseal" } });
  });

  test("a rejection without notes is a 400", async ({ company }) => {
    const { inspector, job } = await createStaffedJob(company, { status: "qc" });
    await expectFieldError(
      reviewJob(inspector, job, { decision: "rejected" }),
      400,
      "notes",
      "rejection_notes_required",
    );
  });

  test("an admin's review is a 403", async ({ company, admin }) => {
    const { job } = await createStaffedJob(company, { status: "qc" });
    await expectRefusal(reviewJob(admin, job), 403, "forbidden");
  });

  test("a review of a job outside QC is a 409", async ({ company }) => {
    const { inspector, job } = await createStaffedJob(company, { status: "in_progress" });
    await expectRefusal(reviewJob(inspector, job), 409, "invalid_state");
  });

  test("a second review of one version is a 409", async ({ company }) => {
    const { inspector, job } = await createStaffedJob(company, { status: "qc" });
    await reviewJob(inspector, job);
    await expectRefusal(reviewJob(inspector, job), 409, "version_conflict");
  });

  test("a failed checklist item becomes a punch item", async ({ company }) => {
    const { punchItem } = await createRejectedJob(company);
    expect(punchItem).toMatchObject({ title: CHECKLIST_TITLES[0], outcome: "fail", fix: null });
  });

  test("a second fix is a 409 until the first is removed", async ({ company }) => {
    const { worker, job, punchItem } = await createRejectedJob(company);
    const fix = { photoIds: [(await uploadPhoto(worker, job)).id] };
    await createFix(worker, job, punchItem, fix);
    await expectRefusal(createFix(worker, job, punchItem, fix), 409, "already_fixed");
    await deleteFix(worker, job, punchItem);
    expect(await createFix(worker, job, punchItem, fix)).toMatchObject({
      fix: { fixedBy: worker.id },
    });
  });
});
