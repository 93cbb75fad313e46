import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import type { JobFields } from "@ridgeboard/domain/jobs/job-fields";

import { isOneOf } from "../../platform/database/conditions";
import type { CompanyTransactionContext } from "../../platform/http/command";

/** Throws `not_found` unless every id is a live warehouse or an active member of the company. */
export async function checkAssignments(
  { transaction, actor }: CompanyTransactionContext,
  { warehouseIds, memberIds }: Pick<JobFields, "warehouseIds" | "memberIds">,
): Promise<void> {
  const counts = await transaction
    .selectNoFrom(({ selectFrom, fn }) => [
      selectFrom("warehouses")
        .select(fn.countAll().as("count"))
        .where("companyId", "=", actor.companyId)
        .where(isOneOf("id", warehouseIds))
        .where("archived", "=", false)
        .as("warehouses"),
      selectFrom("memberships")
        .select(fn.countAll().as("count"))
        .where("companyId", "=", actor.companyId)
        .where(isOneOf("userId", memberIds))
        .where("active", "=", true)
        .as("members"),
    ])
    .executeTakeFirstOrThrow();
  if (Number(counts.warehouses) < warehouseIds.length) {
    throw createFieldError("warehouseIds", "not_found");
  }
  if (Number(counts.members) < memberIds.length) throw createFieldError("memberIds", "not_found");
}
