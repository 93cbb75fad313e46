import { z } from "zod";

import { createTextField } from "../api/request-fields";
import { idValue, instantValue } from "../api/response-fields";
import { documentSchema } from "../documents/document-schemas";

export const MAX_CHECKLIST_ITEM_COUNT = 100;
export const QC_OUTCOMES = ["pass", "fail", "not_applicable"] as const;

export const decisionSchema = z.enum(["approved", "rejected"]);
export const outcomeSchema = z.enum(QC_OUTCOMES);
export const itemTitleField = createTextField(200);

export const checklistItemSchema = z.object({ id: idValue, title: z.string() });

const fixSchema = z.object({
  note: z.string(),
  photos: z.array(documentSchema),
  fixedBy: idValue,
  fixerName: z.string(),
  at: instantValue,
});

export const qcResultSchema = z.object({
  id: idValue,
  itemId: idValue,
  title: z.string().meta({ description: "The item's title at the time of the review" }),
  outcome: outcomeSchema,
  note: z.string(),
  photos: z.array(documentSchema),
  fix: fixSchema.nullable(),
});

export const qcReviewSchema = z.object({
  id: idValue,
  jobId: idValue,
  reviewerId: idValue,
  reviewerName: z.string(),
  decision: decisionSchema,
  notes: z.string(),
  at: instantValue,
  results: z.array(qcResultSchema),
});

export type QcDecision = z.infer<typeof decisionSchema>;
export type QcOutcome = z.infer<typeof outcomeSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type QcFix = z.infer<typeof fixSchema>;
export type QcResult = z.infer<typeof qcResultSchema>;
export type QcReview = z.infer<typeof qcReviewSchema>;
