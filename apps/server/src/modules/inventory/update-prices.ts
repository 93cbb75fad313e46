import { sql } from "kysely";

import type { CompanyTransactionContext } from "../../platform/http/command";
import { recordAuditEntries } from "../people/record-audit-entries";
import type { LockedMaterial } from "./lock-materials";

/** Saves and audits each price that differs from the material's. `prices` is keyed by its id. */
export async function updatePrices(
  context: CompanyTransactionContext,
  materials: readonly LockedMaterial[],
  prices: ReadonlyMap<string, string | undefined>,
): Promise<void> {
  const changes = materials
    .map((material) => ({
      materialId: material.id,
      materialName: material.name,
      previousPrice: material.unitPrice,
      price: prices.get(material.id) ?? material.unitPrice,
    }))
    .filter((change) => change.price !== change.previousPrice);
  if (changes.length === 0) return;

  await sql`
    update materials set unit_price = change.price
    from unnest(${changes.map((change) => change.materialId)}::uuid[],
      ${changes.map((change) => change.price)}::numeric[]) as change (material_id, price)
    where materials.id = change.material_id
  `.execute(context.transaction);
  await recordAuditEntries(
    context,
    changes.map((payload) => ({ kind: "material_price_changed", payload })),
  );
}
