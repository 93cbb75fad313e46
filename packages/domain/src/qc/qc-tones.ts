import type { QcDecision, QcOutcome } from "./qc-schemas";

/** The colour of each checklist outcome, in the app and in PDFs. */
export const QC_OUTCOME_TONES = {
  pass: "success",
  fail: "danger",
  not_applicable: "neutral",
} as const satisfies Record<QcOutcome, string>;

export const QC_DECISION_TONES = {
  approved: "success",
  rejected: "danger",
} as const satisfies Record<QcDecision, string>;
