import type { QcOutcome, QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import type { IconName } from "@ridgeboard/ui/components/icon";
import type { Tone } from "@ridgeboard/ui/theme";

interface OutcomeAppearance {
  readonly icon: IconName;
  readonly tone: Tone;
}

export const OUTCOME_APPEARANCES: Readonly<Record<QcOutcome, OutcomeAppearance>> = {
  pass: { icon: "check", tone: "success" },
  fail: { icon: "x", tone: "danger" },
  not_applicable: { icon: "minus", tone: "neutral" },
};

export function getOpenItems(punchList: readonly QcResult[]): QcResult[] {
  return punchList.filter(({ fix }) => fix === null);
}
