import type { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { canViewSignature } from "@ridgeboard/domain/equipment/equipment-rules";
import type { Signature } from "@ridgeboard/domain/equipment/equipment-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { CompanyTransactionContext } from "../../platform/http/command";
import type { RequestContext } from "../../platform/http/endpoint";
import { normalizeSignature } from "./normalize-signature";

/** Stores the actor's signature and returns its id. */
export async function insertSignature(
  { transaction, actor }: CompanyTransactionContext,
  pngBase64: string,
): Promise<string> {
  const png = await normalizeSignature(pngBase64);
  const { id } = await transaction
    .insertInto("signatures")
    .values({ companyId: actor.companyId, signerId: actor.userId, png })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function getSignature({
  database,
  actor,
  params,
}: RequestContext<typeof equipmentRoutes.getSignature>): Promise<Signature> {
  const { png, ...signature } = await database
    .selectFrom("signatures")
    .select(["id", "png", "signerId", "at"])
    .where("companyId", "=", actor.companyId)
    .where("id", "=", params.id)
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
  if (!canViewSignature(actor, signature.signerId)) throw new ApiError("forbidden");
  return { ...signature, pngBase64: png.toString("base64") };
}
