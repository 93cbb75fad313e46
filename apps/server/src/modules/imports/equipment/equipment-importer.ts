import type { ImportReport } from "@ridgeboard/domain/imports/import-schemas";
import { buildSearchText } from "@ridgeboard/domain/text/search";
import { type RawBuilder, sql } from "kysely";

import { mapConstraintViolation } from "../../../platform/database/database-errors";
import type { CompanyTransactionContext } from "../../../platform/http/command";
import { publishHolderChange } from "../../equipment/publish-holder-change";
import { BATCH_SIZE, splitIntoBatches } from "../batches";
import { assertNoErrors } from "../import-report";
import { type ImportPlan, planImport } from "../plan-import";
import { indexRecords, mayMatchRows } from "../record-index";
import type { Importer, ImportRequest } from "../run-import";
import { createWarehouseResolver } from "../warehouse-resolver";
import { type EquipmentPlan, planEquipment } from "./plan-equipment";

export const equipmentImporter: Importer = { kind: "equipment", previewImport, applyImport };

async function previewImport(request: ImportRequest): Promise<ImportReport> {
  return (await planAllEquipment(request)).report;
}

async function applyImport(
  request: ImportRequest,
  context: CompanyTransactionContext,
): Promise<ImportReport> {
  const { database, actor } = request;
  const { report, created, updated } = await planAllEquipment(request);
  assertNoErrors(report);
  const reportBatch = request.startProgress(created.length + updated.length);
  for (const plans of splitIntoBatches(created)) {
    await sql`
      insert into equipment (company_id, id, serial, name, condition, warehouse_id, search_text)
      select ${actor.companyId}, imported.* from ${unnestEquipment(plans)}
    `
      .execute(database)
      .catch(mapConstraintViolation("equipment_serial_unique", "file", "import_conflict"));
    reportBatch(plans.length);
  }
  for (const plans of splitIntoBatches(updated)) {
    const { rows } = await sql<{ holderId: string | null }>`
      update equipment
      set name = imported.name, condition = imported.condition,
        warehouse_id = imported.warehouse_id, search_text = imported.search_text
      from ${unnestEquipment(plans)}
      where equipment.id = imported.id
      returning equipment.holder_id
    `.execute(database);
    for (const { holderId } of rows) publishHolderChange(context, holderId);
    reportBatch(plans.length);
  }
  return report;
}

/** Unless the request is a preview, this locks the equipment that the file can match. */
async function planAllEquipment(request: ImportRequest): Promise<ImportPlan<EquipmentPlan>> {
  const { database, actor, options, file } = request;
  const resolveWarehouse = await createWarehouseResolver(request);
  const warehouseName = sql<string>`(select name from warehouses where id = equipment.warehouse_id)`;
  const records = await indexRecords(
    database
      .selectFrom("equipment")
      .select(["id", "serial as key", "name", "condition", "warehouseId"])
      .select(warehouseName.as("warehouse"))
      .where("companyId", "=", actor.companyId)
      .where("archived", "=", sql.lit(false))
      .where(mayMatchRows("serial", file.rows))
      .$if(!options.preview, (query) => query.orderBy("id").forNoKeyUpdate())
      .stream(BATCH_SIZE),
  );
  return planImport({
    kind: "equipment",
    file,
    role: actor.role,
    records,
    planRow: (row, existing) => planEquipment(request, resolveWarehouse, row, existing),
  });
}

function unnestEquipment(plans: readonly EquipmentPlan[]): RawBuilder<unknown> {
  return sql`unnest(
    ${plans.map((plan) => plan.id)}::uuid[],
    ${plans.map((plan) => plan.serial)}::text[],
    ${plans.map((plan) => plan.name)}::text[],
    ${plans.map((plan) => plan.condition)}::equipment_condition[],
    ${plans.map((plan) => plan.warehouseId)}::uuid[],
    ${plans.map((plan) => buildSearchText(plan.name, plan.serial))}::text[]
  ) as imported (id, serial, name, condition, warehouse_id, search_text)`;
}
