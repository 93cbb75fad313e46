import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { assertJobVersion } from "@ridgeboard/domain/jobs/job-transitions";
import { checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import { paginateQcReviews } from "@ridgeboard/domain/qc/paginate-qc-reviews";
import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import {
  assertCanChangeFixes,
  assertJobPhotos,
  getPunchItem,
  STATUS_AFTER_REVIEW,
} from "@ridgeboard/domain/qc/qc-rules";

import { defineHandler } from "../define-handler";
import { findVisibleJob, recordJobActivity, saveJobChange } from "../fake-jobs";

/** Checklist items can only be added and read. */
export const qcHandlers = [
  defineHandler(checklistRoutes.getChecklist, ({ database, actor }) => ({
    items: database.select("checklistItems", { companyId: actor.companyId }),
  })),

  defineHandler(checklistRoutes.createChecklistItem, ({ database, actor, body }) =>
    database.insert("checklistItems", { companyId: actor.companyId, title: body.title }),
  ),

  defineHandler(qcRoutes.listQcReviews, ({ database, actor, params, query }) =>
    paginateQcReviews(selectReviews(database, findVisibleJob(database, actor, params.id)), query),
  ),

  defineHandler(qcRoutes.createQcReview, (context) => {
    const { database, actor, params, body } = context;
    const { decision, notes, version } = body;
    const job = findVisibleJob(database, actor, params.id);
    assertJobVersion(job, version);
    if (job.status !== "qc") throw new ApiError("invalid_state");
    const results = body.results.map((result, index) => buildResult(context, result, index));
    saveJobChange(database, actor, job, {
      columns: { status: STATUS_AFTER_REVIEW[decision] },
      event: { kind: `qc_${decision}`, payload: { notes } },
    });
    return database.insert("qcReviews", {
      jobId: job.id,
      reviewerId: actor.userId,
      reviewerName: actor.displayName,
      decision,
      notes,
      at: job.updatedAt,
      results: results.map((result) => database.insert("qcResults", result)),
    });
  }),

  defineHandler(qcRoutes.createFix, (context) => {
    const { database, actor, params, body } = context;
    const punchItem = findChangeablePunchItem(context);
    if (punchItem.fix) throw new ApiError("already_fixed");
    punchItem.fix = {
      note: body.note,
      photos: findPhotos(context, body.photoIds, "photoIds"),
      fixedBy: actor.userId,
      fixerName: actor.displayName,
      at: new Date().toISOString(),
    };
    recordJobActivity(database, actor, params.id, {
      kind: "punch_item_fixed",
      payload: { title: punchItem.title, note: body.note },
    });
    return punchItem;
  }),

  defineHandler(qcRoutes.deleteFix, (context) => {
    const { database, actor, params } = context;
    const punchItem = findChangeablePunchItem(context);
    if (!punchItem.fix) throw new ApiError("invalid_state");
    punchItem.fix = null;
    recordJobActivity(database, actor, params.id, {
      kind: "punch_item_reopened",
      payload: { title: punchItem.title },
    });
    return punchItem;
  }),
];

function selectReviews(database, job) {
  return database.select("qcReviews", { jobId: job.id }).reverse();
}

function buildResult(context, { photoIds, ...result }, index) {
  const { database, actor } = context;
  const item = database.findOrThrow("checklistItems", {
    id: result.itemId,
    companyId: actor.companyId,
  });
  return {
    ...result,
    title: result.title ?? item.title,
    photos: findPhotos(context, photoIds, `results.${index}.photoIds`),
    fix: null,
  };
}

function findPhotos({ database, params }, photoIds, fieldPath) {
  const rows = database.select("documents", { jobId: params.id });
  const documents = new Map(rows.map((row) => [row.id, row]));
  assertJobPhotos(documents, photoIds, fieldPath);
  return photoIds.map((id) => documents.get(id));
}

function findChangeablePunchItem({ database, actor, params }) {
  const job = findVisibleJob(database, actor, params.id);
  assertCanChangeFixes(actor, job);
  return getPunchItem(selectReviews(database, job), params.resultId);
}
