import { z } from "zod";

import { requireRole } from "../api/access";
import { createMultilineField, idParams, versionField } from "../api/request-fields";
import { idValue, instantValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { createIssue } from "../errors/field-errors";
import { canReviewJobs } from "../jobs/job-transitions";

const MIN_REJECTION_NOTES_LENGTH = 3;
const MAX_NOTES_LENGTH = 1000;

const decisionSchema = z.enum(["approved", "rejected"]);

const qcReviewSchema = z.object({
  id: idValue,
  jobId: idValue,
  reviewerId: idValue,
  decision: decisionSchema,
  notes: z.string(),
  at: instantValue,
});

export type QcDecision = z.infer<typeof decisionSchema>;
export type QcReview = z.infer<typeof qcReviewSchema>;

export const qcRoutes = {
  createQcReview: defineRoute({
    method: "POST",
    path: "/jobs/:id/qc-reviews",
    summary: "Approve a job in QC, or reject it with notes of 3 to 1,000 characters",
    access: requireRole("the QC inspector role", canReviewJobs),
    topics: ["jobs"],
    params: idParams,
    body: z
      .object({
        decision: decisionSchema,
        notes: createMultilineField(MAX_NOTES_LENGTH).default(""),
        version: versionField,
      })
      .refine(
        ({ decision, notes }) =>
          decision === "approved" || notes.length >= MIN_REJECTION_NOTES_LENGTH,
        {
          ...createIssue("rejection_notes_required", { min: MIN_REJECTION_NOTES_LENGTH }),
          path: ["notes"],
        },
      ),
    response: qcReviewSchema,
  }),
};
