import type { CompanyTransactionContext } from "../../platform/http/command";

/** A holder may see their equipment without `equipment.view`, which company-wide changes require. */
export function publishHolderChange(
  { actor, publishChange }: CompanyTransactionContext,
  holderId: string | null,
): void {
  if (holderId === null) return;
  publishChange({
    topics: ["equipment", "notifications"],
    companyId: actor.companyId,
    userId: holderId,
  });
}
