import type { Barcode, scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";

import type { Database } from "../../platform/database/create-database";
import type { RequestContext } from "../../platform/http/endpoint";
import { assertMaterialExists } from "../inventory/get-material";

export async function listBarcodes({
  database,
  actor,
  params,
}: RequestContext<typeof scanningRoutes.listBarcodes>): Promise<{ items: Barcode[] }> {
  const [items] = await Promise.all([
    readBarcodes(database, actor.companyId, params.id),
    assertMaterialExists(database, actor.companyId, params.id),
  ]);
  return { items };
}

export function readBarcodes(
  database: Database,
  companyId: string,
  materialId: string,
): Promise<Barcode[]> {
  return database
    .selectFrom("barcodes")
    .select(["id", "materialId", "code"])
    .where("companyId", "=", companyId)
    .where("materialId", "=", materialId)
    .orderBy("normalizedCode")
    .execute();
}
