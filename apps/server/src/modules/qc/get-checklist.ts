import type { Checklist } from "@ridgeboard/domain/qc/checklist-routes";
import { sql } from "kysely";

import type { Database } from "../../platform/database/create-database";

export async function getChecklist(database: Database, companyId: string): Promise<Checklist> {
  const items = await database
    .selectFrom("checklistItems")
    .select(["id", "title"])
    .where("companyId", "=", companyId)
    .where("archived", "=", sql.lit(false))
    .orderBy("sortIndex")
    .execute();
  return { items };
}
