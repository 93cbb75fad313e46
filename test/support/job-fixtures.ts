import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";

import { createWarehouse } from "./warehouse-fixtures";

/** Creates a warehouse for the job unless `fields.warehouseIds` is given. */
export async function createJob(member, fields = {}) {
  return member.call(jobRoutes.createJob, {
    body: {
      title: "Maple Street reroof",
      address: "418 Maple Street",
      customerName: "Helen Park",
      plannedStart: "2099-03-01",
      warehouseIds: fields.warehouseIds ?? [(await createWarehouse(member)).id],
      memberIds: [],
      ...fields,
    },
  });
}

export function getJob(member, job) {
  return member.call(jobRoutes.getJob, { params: { id: job.id } });
}

export async function listActivity(member, job) {
  const { items } = await member.call(jobRoutes.listJobActivity, { params: { id: job.id } });
  return items;
}

export function updateJob(member, job, fields) {
  return member.call(jobRoutes.updateJob, buildVersionedInput(job, fields));
}

export function startJob(member, job) {
  return member.call(jobRoutes.transitionJob, buildVersionedInput(job, { to: "in_progress" }));
}

export function sendJobToQc(teamMember, job) {
  return teamMember.call(jobRoutes.transitionJob, buildVersionedInput(job, { to: "qc" }));
}

export async function reviewJob(inspector, job, review = { decision: "approved" }) {
  await inspector.call(qcRoutes.createQcReview, buildVersionedInput(job, review));
  return getJob(inspector, job);
}

/** Moves a Created job forward to `status`. Only "completed" needs `inspector`. */
export async function advanceJob(job, status, { teamMember, inspector }) {
  let currentJob = job;
  if (currentJob.status !== status) currentJob = await startJob(teamMember, currentJob);
  if (currentJob.status !== status) currentJob = await sendJobToQc(teamMember, currentJob);
  if (currentJob.status !== status) currentJob = await reviewJob(inspector, currentJob);
  return currentJob;
}

/** Adds a worker and an inspector to `company`, and a job in `status` with the worker on its team. */
export async function createStaffedJob(company, { status = "created", ...fields } = {}) {
  const worker = await company.addMember("worker");
  const inspector = await company.addMember("qc");
  const createdJob = await createJob(company.admin, { memberIds: [worker.id], ...fields });
  const job = await advanceJob(createdJob, status, { teamMember: worker, inspector });
  return { admin: company.admin, worker, inspector, job };
}

function buildVersionedInput(job, body) {
  return { params: { id: job.id }, body: { version: job.version, ...body } };
}

export function deleteJob(member, job) {
  return member.call(jobRoutes.deleteJob, { params: { id: job.id } });
}
