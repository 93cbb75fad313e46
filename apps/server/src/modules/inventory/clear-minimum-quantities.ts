import type { StockKey } from "@ridgeboard/domain/inventory/ledger";

import type { CompanyTransactionContext } from "../../platform/http/command";

/** Keeps the empty levels of an archived material or warehouse from counting as low stock. */
export async function clearMinimumQuantities(
  { transaction }: CompanyTransactionContext,
  column: keyof StockKey,
  id: string,
): Promise<void> {
  await transaction
    .updateTable("stockLevels")
    .set({ minimumQuantity: "0" })
    .where(column, "=", id)
    .where("minimumQuantity", ">", "0")
    .execute();
}
