import type { JobLineRecord } from "@ridgeboard/domain/movements/summarize-job-materials";
import { addDecimals, isPositive } from "@ridgeboard/domain/numbers/decimal";
import type { QcReview } from "@ridgeboard/domain/qc/qc-schemas";

import type { CustomerLine } from "./job-report";

/** One line without a price per material that stayed on the job, whatever its warehouses. */
export function mergeUsedLines(lines: readonly JobLineRecord[]): CustomerLine[] {
  const linesByMaterialId = new Map<string, CustomerLine>();
  for (const { materialId, materialName, sku, unit, netQuantity } of lines) {
    const previousQuantity = linesByMaterialId.get(materialId)?.netQuantity ?? "0";
    const totalQuantity = addDecimals(previousQuantity, netQuantity);
    linesByMaterialId.set(materialId, { materialName, sku, unit, netQuantity: totalQuantity });
  }
  return [...linesByMaterialId.values()].filter((line) => isPositive(line.netQuantity));
}

/** Keeps the decision, the outcomes and the fixes' dates, and removes all notes and photos. */
export function redactReview(review: QcReview): QcReview {
  const emptyDetails = { note: "", photos: [] };
  return {
    ...review,
    notes: "",
    results: review.results.map((result) => ({
      ...result,
      ...emptyDetails,
      fix: result.fix && { ...result.fix, ...emptyDetails },
    })),
  };
}
