import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { type SelectQueryBuilder, sql } from "kysely";

import { isOneOf } from "../../platform/database/conditions";
import type { CompanyTransactionContext } from "../../platform/http/command";
import type { DatabaseSchema } from "../database-schema";

export type LockedMaterial = Omit<Material, "stock" | "companyId">;

/** Also waits for, and then blocks, every write that has called `preventArchiving` on it. */
export function lockMaterialExclusively(
  context: CompanyTransactionContext,
  materialId: string,
): Promise<LockedMaterial> {
  return selectLiveMaterials(context, [materialId])
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
}

/** Locks those of `materialIds` that are live materials of the company against other edits. */
export function lockMaterials(
  context: CompanyTransactionContext,
  materialIds: readonly string[],
): Promise<LockedMaterial[]> {
  return selectLiveMaterials(context, materialIds).forNoKeyUpdate().execute();
}

function selectLiveMaterials(
  { transaction, actor }: CompanyTransactionContext,
  materialIds: readonly string[],
): SelectQueryBuilder<DatabaseSchema, "materials", LockedMaterial> {
  return transaction
    .selectFrom("materials")
    .select(["id", "name", "sku", "unit", "unitPrice"])
    .where("companyId", "=", actor.companyId)
    .where(isOneOf("id", materialIds))
    .where("archived", "=", sql.lit(false))
    .orderBy("id");
}
