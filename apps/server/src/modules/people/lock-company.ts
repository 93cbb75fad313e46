import type { Selectable } from "kysely";

import type { DatabaseTransaction } from "../../platform/database/create-database";
import type { PeopleTables } from "./tables";

export type CompanyRow = Selectable<PeopleTables["companies"]>;

/**
 * Serializes changes to a company's settings, members, roles and invitations. FOR NO KEY UPDATE
 * does not block the foreign key checks of other writes.
 */
export function lockCompany(
  transaction: DatabaseTransaction,
  companyId: string,
): Promise<CompanyRow> {
  return transaction
    .selectFrom("companies")
    .selectAll()
    .where("id", "=", companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
