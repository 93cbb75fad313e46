import {
  addFieldPaths,
  assertNoArchivedMaterials,
  assertWarehousesOnJob,
  type RequestedLine,
} from "@ridgeboard/domain/movements/line-checks";
import type { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import { assertJobUnfinished } from "@ridgeboard/domain/movements/movement-rules";
import type { JobMaterials } from "@ridgeboard/domain/movements/movement-schemas";
import {
  arePlansEqual,
  assertExpectedPlan,
  getPlanLines,
} from "@ridgeboard/domain/movements/plan-lines";
import { summarizeJobMaterials } from "@ridgeboard/domain/movements/summarize-job-materials";
import { sql } from "kysely";

import { isOneOf } from "../../platform/database/conditions";
import type { CommandContext, CompanyTransactionContext } from "../../platform/http/command";
import { lockVisibleJob } from "../jobs/job-access";
import { recordJobActivity } from "../jobs/record-job-activity";
import { assertLinesInCompany } from "./assert-lines-in-company";
import { readJobLines } from "./get-job-materials";

export async function replacePlan(
  context: CommandContext<typeof movementRoutes.replacePlan>,
): Promise<JobMaterials> {
  const { transaction, actor, params, body } = context;
  const job = await lockVisibleJob(context, params.id);
  assertJobUnfinished(job);
  const currentLines = getPlanLines(await readJobLines(transaction, job.id));
  assertExpectedPlan(body.expectedLines, currentLines);

  const lines = addFieldPaths(body.lines);
  await assertLinesInCompany(context, lines);
  assertWarehousesOnJob(job, lines);
  assertNoArchivedMaterials(lines, await findArchivedMaterialIds(context, lines));

  if (!arePlansEqual(lines, currentLines)) {
    await savePlanLines(context, job.id, lines);
    await recordJobActivity(context, job.id, [{ kind: "plan_updated", payload: {} }]);
  }
  return summarizeJobMaterials(actor.role, job, await readJobLines(transaction, job.id));
}

async function findArchivedMaterialIds(
  { transaction }: CompanyTransactionContext,
  lines: readonly RequestedLine[],
): Promise<string[]> {
  const materialIds = lines.map((line) => line.materialId);
  const materials = await transaction
    .selectFrom("materials")
    .select("id")
    .where(isOneOf("id", materialIds))
    .where("archived", "=", true)
    .execute();
  return materials.map((material) => material.id);
}

/** A line that stays in the plan keeps its price. */
async function savePlanLines(
  { transaction, actor }: CompanyTransactionContext,
  jobId: string,
  lines: readonly RequestedLine[],
): Promise<void> {
  await sql`
    with line (material_id, warehouse_id, quantity) as (
      select * from unnest(
        ${lines.map((line) => line.materialId)}::uuid[],
        ${lines.map((line) => line.warehouseId)}::uuid[],
        ${lines.map((line) => line.quantity)}::numeric[]
      )
    ), removed as (
      delete from job_plan_lines where job_id = ${jobId}
        and (material_id, warehouse_id) not in (select material_id, warehouse_id from line)
    )
    insert into job_plan_lines (company_id, job_id, material_id, warehouse_id, quantity, unit_price)
    select ${actor.companyId}, ${jobId}, line.*, materials.unit_price
    from line join materials on materials.id = line.material_id
    on conflict (job_id, material_id, warehouse_id) do update set quantity = excluded.quantity
  `.execute(transaction);
}
