import { addDays, getToday } from "@ridgeboard/domain/dates/calendar-date";
import { type Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";

import { getItemAt, type SampleTeam } from "./sample-context";
import { MATERIALS_BY_ROOF_TYPE, SAMPLE_JOBS, type SampleJob } from "./sample-jobs";
import type { SampleInventory } from "./seed-inventory";
import { seedChecklist, seedReview } from "./seed-qc";

const CREW_SIZE = 3;

/** Returns the jobs in their final state, in the order of SAMPLE_JOBS. */
export async function seedJobs(team: SampleTeam, inventory: SampleInventory): Promise<Job[]> {
  await seedChecklist(team);
  const jobs: Job[] = [];
  for (const [index, sampleJob] of SAMPLE_JOBS.entries()) {
    const id = await seedJob(team, inventory, sampleJob, index * CREW_SIZE);
    jobs.push(await team.admin.call(jobRoutes.getJob, { params: { id } }));
  }
  return jobs;
}

async function seedJob(
  { admin, inspector, workers, timeZone }: SampleTeam,
  inventory: SampleInventory,
  [title, address, customerName, roofType, stage, daysFromToday]: SampleJob,
  foremanIndex: number,
): Promise<string> {
  const crew = Array.from({ length: CREW_SIZE }, (_, offset) =>
    getItemAt(workers, foremanIndex + offset),
  );
  const foreman = getItemAt(crew, 0);
  const job = await admin.call(jobRoutes.createJob, {
    body: {
      title,
      address,
      customerName,
      customerPhone: `(303) 555-0${100 + foremanIndex}`,
      plannedStart: addDays(getToday(timeZone), daysFromToday),
      warehouseIds: inventory.warehouseIds.slice(0, roofType === "membrane" ? 2 : 1),
      memberIds: crew.map((worker) => worker.id),
    },
  });
  const params = { id: job.id };
  const lines = Object.entries(MATERIALS_BY_ROOF_TYPE[roofType]).map(([sku, quantity]) => ({
    materialId: inventory.getMaterialId(sku),
    warehouseId: inventory.mainWarehouseId,
    quantity: String(quantity),
  }));
  await admin.call(movementRoutes.replacePlan, { params, body: { lines } });
  if (stage === "created") return job.id;

  const startedJob = await foreman.call(jobRoutes.transitionJob, {
    params,
    body: { to: "in_progress", version: job.version },
  });
  await foreman.call(movementRoutes.createLoad, { params, body: { lines } });
  if (stage === "in_progress") return job.id;

  await foreman.call(movementRoutes.returnLeftovers, {
    params,
    body: { lines: [{ ...getItemAt(lines, 2), quantity: "1" }], version: startedJob.version },
  });
  if (stage === "qc") return job.id;

  await seedReview({ inspector, foreman }, job.id, stage);
  return job.id;
}
