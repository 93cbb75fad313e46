import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import { normalizeBarcode } from "@ridgeboard/domain/scanning/barcode";
import { parseLabelCode } from "@ridgeboard/domain/scanning/label-code";
import {
  type Barcode,
  MAX_BARCODES_PER_MATERIAL,
  type scanningRoutes,
} from "@ridgeboard/domain/scanning/scanning-routes";

import { mapConstraintViolation } from "../../platform/database/database-errors";
import type { CommandContext, CompanyTransactionContext } from "../../platform/http/command";
import { lockMaterialExclusively } from "../inventory/lock-materials";
import { readBarcodes } from "./list-barcodes";
import { findMaterialsByCode } from "./look-up-code";

export async function linkBarcode(
  context: CommandContext<typeof scanningRoutes.linkBarcode>,
): Promise<Barcode> {
  const { transaction, params } = context;
  const { companyId } = context.actor;
  const { code } = context.body;
  const { id: materialId } = await lockMaterialExclusively(context, params.id);
  if (parseLabelCode(code)) throw createFieldError("code", "barcode_is_label");

  const normalizedCode = normalizeBarcode(code);
  const barcodes = await readBarcodes(transaction, companyId, materialId);
  const existingBarcode = barcodes.find(
    (barcode) => normalizeBarcode(barcode.code) === normalizedCode,
  );
  if (existingBarcode) return existingBarcode;
  if (barcodes.length >= MAX_BARCODES_PER_MATERIAL) {
    throw createFieldError("code", "too_many_barcodes");
  }

  const matchingMaterials = await findMaterialsByCode(transaction, companyId, code);
  if (matchingMaterials.some(({ id }) => id !== materialId)) {
    throw createFieldError("code", "duplicate_barcode");
  }

  await unlinkFromArchivedMaterial(context, normalizedCode);
  return transaction
    .insertInto("barcodes")
    .values({ companyId, materialId, code, normalizedCode })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(mapConstraintViolation("barcodes_code_unique", "code", "duplicate_barcode"));
}

async function unlinkFromArchivedMaterial(
  { transaction, actor }: CompanyTransactionContext,
  normalizedCode: string,
): Promise<void> {
  await transaction
    .deleteFrom("barcodes")
    .using("materials")
    .whereRef("materials.id", "=", "barcodes.materialId")
    .where("materials.archived", "=", true)
    .where("barcodes.companyId", "=", actor.companyId)
    .where("barcodes.normalizedCode", "=", normalizedCode)
    .execute();
}
