import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";

import type { CommandContext } from "../../platform/http/command";

export async function unlinkBarcode({
  transaction,
  actor,
  params,
}: CommandContext<typeof scanningRoutes.unlinkBarcode>): Promise<Record<string, never>> {
  await transaction
    .deleteFrom("barcodes")
    .where("companyId", "=", actor.companyId)
    .where("id", "=", params.id)
    .returning("id")
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
  return {};
}
