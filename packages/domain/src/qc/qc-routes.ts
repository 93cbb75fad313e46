import { z } from "zod";

import { requirePermission, requireRole } from "../api/access";
import { createPageSchema, optionalLimitQuery } from "../api/pagination";
import {
  createMultilineField,
  createUniqueArrayField,
  idField,
  idParams,
  versionField,
} from "../api/request-fields";
import { defineRoute } from "../api/route";
import { createIssue } from "../errors/field-errors";
import { canReviewJobs } from "../jobs/job-transitions";
import { isFailure } from "./qc-rules";
import {
  decisionSchema,
  itemTitleField,
  MAX_CHECKLIST_ITEM_COUNT,
  outcomeSchema,
  qcResultSchema,
  qcReviewSchema,
} from "./qc-schemas";

const MIN_REJECTION_NOTES_LENGTH = 3;
const MAX_NOTES_LENGTH = 1000;
const MAX_ITEM_NOTE_LENGTH = 500;
const MAX_PHOTO_COUNT = 20;
/** A review also covers failed items that have since been removed from the checklist. */
const MAX_RESULT_COUNT = 2 * MAX_CHECKLIST_ITEM_COUNT;

const VIEW_ACCESS = requirePermission("jobs", "view");

const itemNoteField = createMultilineField(MAX_ITEM_NOTE_LENGTH).default("");
const photoIdsField = z
  .array(idField)
  .max(MAX_PHOTO_COUNT)
  .overwrite((ids) => [...new Set(ids)]);
const punchItemParams = idParams.extend({ resultId: idField });

const resultInputSchema = z.object({
  itemId: idField,
  title: itemTitleField
    .optional()
    .meta({ description: "The title that the inspector saw; defaults to the current title" }),
  outcome: outcomeSchema,
  note: itemNoteField,
  photoIds: photoIdsField.default([]),
});

const reviewInputSchema = z
  .object({
    decision: decisionSchema,
    notes: createMultilineField(MAX_NOTES_LENGTH).default(""),
    version: versionField,
    results: createUniqueArrayField(
      resultInputSchema,
      MAX_RESULT_COUNT,
      ({ itemId }) => itemId,
    ).default([]),
  })
  .refine(
    ({ decision, notes }) => decision === "approved" || notes.length >= MIN_REJECTION_NOTES_LENGTH,
    {
      ...createIssue("rejection_notes_required", { min: MIN_REJECTION_NOTES_LENGTH }),
      path: ["notes"],
    },
  )
  .refine(({ decision, results }) => decision === "rejected" || !results.some(isFailure), {
    ...createIssue("approval_has_failures"),
    path: ["decision"],
  });

export type QcResultInput = z.infer<typeof resultInputSchema>;

export const qcRoutes = {
  listQcReviews: defineRoute({
    method: "GET",
    path: "/jobs/:id/qc-reviews",
    summary: "List a job's reviews, newest first; `q` searches the notes and the reviewer",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: idParams,
    query: optionalLimitQuery,
    response: createPageSchema(qcReviewSchema),
  }),
  createQcReview: defineRoute({
    method: "POST",
    path: "/jobs/:id/qc-reviews",
    summary: "Approve a job in QC, or reject it with notes of 3 to 1,000 characters",
    access: requireRole("the QC inspector role", canReviewJobs),
    topics: ["jobs"],
    params: idParams,
    body: reviewInputSchema,
    response: qcReviewSchema,
  }),
  createFix: defineRoute({
    method: "POST",
    path: "/jobs/:id/qc-results/:resultId/fix",
    summary: "Mark a punch list item as fixed, with a photo (the team, or jobs.edit)",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: punchItemParams,
    body: z.object({
      note: itemNoteField,
      photoIds: photoIdsField.refine((ids) => ids.length > 0, createIssue("fix_photo_required")),
    }),
    response: qcResultSchema,
  }),
  deleteFix: defineRoute({
    method: "DELETE",
    path: "/jobs/:id/qc-results/:resultId/fix",
    summary: "Reopen a punch list item (the team, or jobs.edit)",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: punchItemParams,
    response: qcResultSchema,
  }),
};
