import { exportRoutes } from "@ridgeboard/domain/reports/export-routes";
import { reportRoutes } from "@ridgeboard/domain/reports/report-routes";
import Papa from "papaparse";

export function getOverview(member, range = {}) {
  return member.call(reportRoutes.getOverview, { query: range });
}

/** `fileName` is the end of the path, such as "jobs.csv". Resolves with the raw Response. */
export function fetchExport(member, fileName, query = {}, options = {}) {
  return member.fetch(exportRoutes[fileName], { query }, options);
}

/** Resolves with one object per row, keyed by header. */
export async function readCsvExport(member, dataset, query = {}) {
  const response = await fetchExport(member, `${dataset}.csv`, query);
  if (!response.ok) throw new Error(`The ${dataset} export returned status ${response.status}`);
  return parseCsv(await response.text());
}

export function parseCsv(text) {
  return Papa.parse(text, { header: true, delimiter: ",", skipEmptyLines: true }).data;
}

/**
 * Writes the ledger directly, because the API cannot backdate a movement. `target` has `job`,
 * `material`, `warehouse` and `worker`. A negative `quantity` is a return.
 */
export async function insertMovement(server, target, quantity, at) {
  const { job, material, warehouse, worker } = target;
  const isReturn = quantity.startsWith("-");
  await server.database
    .insertInto("ledgerEntries")
    .values({
      companyId: worker.companyId,
      type: isReturn ? "return" : "pull",
      materialId: material.id,
      warehouseId: warehouse.id,
      jobId: job.id,
      quantityChange: isReturn ? quantity.slice(1) : `-${quantity}`,
      unitPrice: material.unitPrice,
      performedBy: worker.id,
      at,
    })
    .execute();
}
