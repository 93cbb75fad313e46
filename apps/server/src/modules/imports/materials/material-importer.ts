import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";
import type { ImportReport } from "@ridgeboard/domain/imports/import-schemas";

import { computeHash } from "../../../platform/cryptography";
import type { CompanyTransactionContext } from "../../../platform/http/command";
import { assertNoErrors } from "../import-report";
import { type ImportPlan, planImport } from "../plan-import";
import type { Importer, ImportRequest } from "../run-import";
import { createWarehouseResolver, type WarehouseResolver } from "../warehouse-resolver";
import { getStockFigures, type MaterialPlan, planMaterial } from "./plan-material";
import { readMaterials } from "./read-materials";
import { createAndLockLevels, writeMaterials } from "./write-materials";

export const materialImporter: Importer = { kind: "materials", previewImport, applyImport };

async function previewImport(request: ImportRequest): Promise<ImportReport> {
  const plan = await planMaterials(request, await createWarehouseResolver(request));
  return plan.report;
}

async function applyImport(
  request: ImportRequest,
  context: CompanyTransactionContext,
): Promise<ImportReport> {
  const resolveWarehouse = await createWarehouseResolver(request);
  let plan = await planMaterials(request, resolveWarehouse);
  assertApplicable(request, plan.report);

  // A pull locks only its stock level, so counts and unit changes are checked again under that lock.
  const stockDependentPlans = plan.updated.filter(
    ({ stock, unit, existing }) => stock || unit !== existing?.unit,
  );
  if (stockDependentPlans.length > 0) {
    await createAndLockLevels(context, stockDependentPlans);
    plan = await planMaterials(request, resolveWarehouse);
    assertApplicable(request, plan.report);
  }
  const reportBatch = request.startProgress(plan.created.length + plan.updated.length);
  await writeMaterials(context, plan, request.fileName, reportBatch);
  return plan.report;
}

async function planMaterials(
  request: ImportRequest,
  resolveWarehouse: WarehouseResolver,
): Promise<ImportPlan<MaterialPlan>> {
  const countableLevels: string[] = [];
  const plan = await planImport({
    kind: "materials",
    file: request.file,
    role: request.actor.role,
    records: await readMaterials(request),
    planRow(row, existing): ReturnType<typeof planMaterial> {
      if (existing && row.values.quantity) {
        const warehouse = resolveWarehouse(row);
        const warehouseId = "id" in warehouse ? warehouse.id : "";
        const { quantity } = getStockFigures(existing, warehouseId);
        countableLevels.push(`${existing.id} ${warehouseId} ${quantity}`);
      }
      return planMaterial(request, resolveWarehouse, row, existing);
    },
  });
  if (countableLevels.length > 0) {
    plan.report.stockFingerprint = computeHash(countableLevels.join()).toString("hex");
  }
  return plan;
}

function assertApplicable({ options }: ImportRequest, report: ImportReport): void {
  assertNoErrors(report);
  if (!options.countExisting || report.stockFingerprint === options.stockFingerprint) return;
  if (!options.stockFingerprint) throw createFieldError("stockFingerprint", "required");
  throw new ApiError("import_stock_changed");
}
