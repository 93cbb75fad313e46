import type { QcOutcome, QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import type { IconName } from "@ridgeboard/ui/components/icon";

export const OUTCOME_ICONS: Readonly<Record<QcOutcome, IconName>> = {
  pass: "check",
  fail: "x",
  not_applicable: "minus",
};

export function getOpenItems(punchList: readonly QcResult[]): QcResult[] {
  return punchList.filter(({ fix }) => fix === null);
}
