import { dashboardRoutes } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { jobReportRoutes } from "@ridgeboard/domain/job-report/job-report-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";

import { buildLine, pullMaterial, replacePlan } from "../../support/movement-fixtures";
import { ADMIN, ALL_CALLERS, DEFAULT_ROLES, JOB_VIEWERS, MANAGERS } from "../support/route-company";
import { buildInput, defineCase, selectJob } from "./define-case";

const MATERIAL_MOVERS = [...MANAGERS, "worker"];

export const jobCases = [
  defineCase(dashboardRoutes.getDashboard, ALL_CALLERS),
  defineCase(jobRoutes.listJobs, DEFAULT_ROLES, ({ worker }) => ({
    query: { memberId: worker.id },
  })),
  defineCase(jobRoutes.getJob, JOB_VIEWERS, selectJob),
  defineCase(jobRoutes.getJobCompany, JOB_VIEWERS, selectJob),
  defineCase(jobRoutes.listJobActivity, JOB_VIEWERS, selectJob),
  defineCase(jobReportRoutes.getJobReport, JOB_VIEWERS, selectJob),
  defineCase(jobRoutes.listTeamOptions, ADMIN),
  defineCase(jobRoutes.createJob, ADMIN, ({ job }) => {
    const { title, address, customerName, plannedStart, warehouseIds, memberIds } = job;
    return { body: { title, address, customerName, plannedStart, warehouseIds, memberIds } };
  }),
  defineCase(jobRoutes.updateJob, ADMIN, async ({ addJob }) => {
    const { id, version, warehouseIds, memberIds } = await addJob();
    return buildInput({ id }, { address: "9 Elm Court", version, warehouseIds, memberIds });
  }),
  defineCase(jobRoutes.deleteJob, ADMIN, async ({ addJob }) => buildInput(await addJob())),
  defineCase(jobRoutes.transitionJob, ["admin", "worker"], async ({ addJob }) => {
    const job = await addJob();
    return buildInput(job, { to: "in_progress", version: job.version });
  }),
  defineCase(jobRoutes.transitionJob, ["worker"], async ({ addJob }) => {
    const job = await addJob("in_progress");
    return buildInput(job, { to: "qc", version: job.version });
  }),

  defineCase(movementRoutes.listMovements, JOB_VIEWERS, selectJob),
  defineCase(movementRoutes.getJobMaterials, JOB_VIEWERS, selectJob),
  defineCase(movementRoutes.createMovement, MATERIAL_MOVERS, ({ job, material, warehouse }) =>
    buildInput(job, { type: "pull", ...buildLine(material, warehouse, "1") }),
  ),
  defineCase(movementRoutes.createMovement, MATERIAL_MOVERS, async (company) => {
    const { worker, job, material, warehouse } = company;
    await pullMaterial(worker, company, "1");
    return buildInput(job, { type: "return", ...buildLine(material, warehouse, "1") });
  }),
  defineCase(movementRoutes.createLoad, MATERIAL_MOVERS, ({ job, material, warehouse }) =>
    buildInput(job, { lines: [buildLine(material, warehouse, "1")] }),
  ),
  defineCase(movementRoutes.returnLeftovers, ["worker"], async (company) => {
    const { worker, material, warehouse } = company;
    const job = await company.addJob("in_progress");
    await pullMaterial(worker, { job, material, warehouse }, "1");
    return buildInput(job, { lines: [buildLine(material, warehouse, "1")], version: job.version });
  }),
  defineCase(movementRoutes.replacePlan, ADMIN, async ({ admin, addJob, material, warehouse }) => {
    const job = await addJob();
    const expectedLines = [buildLine(material, warehouse, "1")];
    await replacePlan(admin, job, expectedLines);
    return buildInput(job, { lines: [buildLine(material, warehouse, "2")], expectedLines });
  }),
];
