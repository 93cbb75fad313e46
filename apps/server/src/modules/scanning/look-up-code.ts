import { hasPermission } from "@ridgeboard/domain/permissions/permissions";
import { listCodeVariants, normalizeBarcode } from "@ridgeboard/domain/scanning/barcode";
import { type LabelTarget, parseLabelCode } from "@ridgeboard/domain/scanning/label-code";
import type { CodeMatches, scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";
import { type Expression, sql, type SqlBool } from "kysely";

import type { Database } from "../../platform/database/create-database";
import type { RequestContext } from "../../platform/http/endpoint";
import { selectMaterials } from "../inventory/get-material";

export async function lookUpCode({
  database,
  actor: { companyId, role },
  query: { code },
}: RequestContext<typeof scanningRoutes.lookUpCode>): Promise<CodeMatches> {
  const [materials, equipment] = await Promise.all([
    hasPermission(role, "inventory", "view") ? findMaterialsByCode(database, companyId, code) : [],
    hasPermission(role, "equipment", "view") ? findEquipmentByCode(database, companyId, code) : [],
  ]);
  return { materials, equipment };
}

export function findMaterialsByCode(
  database: Database,
  companyId: string,
  code: string,
): Promise<CodeMatches["materials"]> {
  // A union lets each branch use its own index.
  const matchingIds = sql`
    select ${getLabelId(code, "material")}::uuid
    union all
    select id from materials
    where company_id = ${companyId} and not archived and ${matchesCode("sku", code)}
    union all
    select material_id from barcodes
    where company_id = ${companyId} and normalized_code = ${normalizeBarcode(code)}
  `;
  return selectMaterials(database, companyId)
    .where(sql<SqlBool>`materials.id = any(array(${matchingIds}))`)
    .orderBy("materials.name")
    .execute();
}

function findEquipmentByCode(
  database: Database,
  companyId: string,
  code: string,
): Promise<CodeMatches["equipment"]> {
  return database
    .selectFrom("equipment")
    .select(["id", "name", "serial"])
    .where("companyId", "=", companyId)
    .where("archived", "=", sql.lit(false))
    .where(sql<SqlBool>`(id = ${getLabelId(code, "equipment")} or ${matchesCode("serial", code)})`)
    .orderBy("name")
    .execute();
}

function getLabelId(code: string, type: LabelTarget["type"]): string | null {
  const target = parseLabelCode(code);
  return target?.type === type ? target.id : null;
}

/** Folds case in PostgreSQL, as the unique index on `column` does. */
function matchesCode(column: "sku" | "serial", code: string): Expression<SqlBool> {
  const variants = sql`array(select lower(unnest(${listCodeVariants(code)}::text[])))`;
  return sql`lower(${sql.ref(column)}) = any(${variants})`;
}
