import { assertTransitionAllowed } from "@ridgeboard/domain/jobs/job-transitions";
import {
  addFieldPaths,
  assertNoArchivedMaterials,
  assertWarehousesOnJob,
} from "@ridgeboard/domain/movements/line-checks";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { assertJobUnfinished } from "@ridgeboard/domain/movements/movement-rules";
import { buildMovementResult } from "@ridgeboard/domain/movements/movement-schemas";
import { paginateJobMaterials } from "@ridgeboard/domain/movements/paginate-job-materials";
import { assertExpectedPlan } from "@ridgeboard/domain/movements/plan-lines";
import { summarizeJobMaterials } from "@ridgeboard/domain/movements/summarize-job-materials";
import { isPositive } from "@ridgeboard/domain/numbers/decimal";

import { defineHandler } from "../define-handler";
import { findVisibleJob, saveTransition } from "../fake-jobs";
import { describeLine, pullLines, readJobLines, returnLines } from "../fake-movements";
import { paginateRows } from "../paginate-rows";

export const movementHandlers = [
  defineJobHandler(movementRoutes.listMovements, ({ database, query }, job) =>
    paginateRows(database.select("ledgerEntries", { jobId: job.id }).reverse(), query),
  ),

  defineJobHandler(movementRoutes.getJobMaterials, (context, job) =>
    paginateJobMaterials(getJobMaterials(context, job), context.query),
  ),

  defineJobHandler(movementRoutes.createMovement, (context, job) => {
    const moveLines = context.body.type === "pull" ? pullLines : returnLines;
    return buildMovementResult(
      moveLines(context, job, [{ ...context.body, fieldPath: "quantity" }]),
    );
  }),

  defineJobHandler(movementRoutes.createLoad, (context, job) => ({
    movements: pullLines(context, job, addFieldPaths(context.body.lines)),
  })),

  defineJobHandler(movementRoutes.returnLeftovers, (context, job) => {
    const { database, actor, body } = context;
    assertTransitionAllowed(actor, job, { to: "qc", version: body.version });
    const lines = addFieldPaths(body.lines).filter((line) => isPositive(line.quantity));
    const movements = lines.length > 0 ? returnLines(context, job, lines) : [];
    saveTransition(database, actor, job, "qc");
    return { movements };
  }),

  defineJobHandler(movementRoutes.replacePlan, (context, job) => {
    const { database, body } = context;
    const currentLines = database.select("jobPlanLines", { jobId: job.id });
    const archivedMaterialIds = database
      .select("materials", { archived: true })
      .map(({ id }) => id);
    assertJobUnfinished(job);
    assertExpectedPlan(body.expectedLines, currentLines);
    const lines = addFieldPaths(body.lines).map((line) => buildPlanRow(context, job, line));
    assertWarehousesOnJob(job, lines);
    assertNoArchivedMaterials(lines, archivedMaterialIds);

    database.remove("jobPlanLines", { jobId: job.id });
    for (const line of lines) database.insert("jobPlanLines", line);
    return getJobMaterials(context, job);
  }),
];

function defineJobHandler(route, handle) {
  return defineHandler(route, (context) =>
    handle(context, findVisibleJob(context.database, context.actor, context.params.id)),
  );
}

function getJobMaterials(context, job) {
  return summarizeJobMaterials(context.actor.role, job, readJobLines(context, job));
}

function buildPlanRow(context, job, line) {
  const key = { jobId: job.id, materialId: line.materialId, warehouseId: line.warehouseId };
  const { unitPrice } = context.database.find("jobPlanLines", key) ?? describeLine(context, line);
  return { ...line, jobId: job.id, unitPrice };
}
