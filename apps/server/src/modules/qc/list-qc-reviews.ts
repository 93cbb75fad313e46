import type { Page } from "@ridgeboard/domain/api/pagination";
import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { paginateQcReviews } from "@ridgeboard/domain/qc/paginate-qc-reviews";
import type { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import type { QcFix, QcResult, QcReview } from "@ridgeboard/domain/qc/qc-schemas";
import { sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import type { RequestContext } from "../../platform/http/endpoint";
import type { Settings } from "../../platform/settings";
import { readJobDocuments } from "../documents/document-queries";
import { getVisibleJob } from "../jobs/job-access";

interface FixRow extends Omit<QcFix, "photos"> {
  readonly photoIds: string[];
}

interface ResultRow extends Omit<QcResult, "photos" | "fix"> {
  readonly photoIds: string[];
  readonly fix: FixRow | null;
}

interface ReviewRow extends Omit<QcReview, "results"> {
  readonly results: ResultRow[];
}

export async function listQcReviews({
  database,
  services,
  actor,
  params,
  query,
}: RequestContext<typeof qcRoutes.listQcReviews>): Promise<Page<QcReview>> {
  const job = await getVisibleJob(database, actor, params.id);
  return paginateQcReviews(await readQcReviews(database, services.settings, job.id), query);
}

/** Newest first. The caller checks the job's visibility. */
export async function readQcReviews(
  database: Database,
  settings: Settings,
  jobId: string,
): Promise<QcReview[]> {
  const reviews = await readReviewRows(database, jobId);
  const allPhotoIds = reviews
    .flatMap(({ results }) => results)
    .flatMap(({ photoIds, fix }) => [...photoIds, ...(fix?.photoIds ?? [])]);
  const documents = await readJobDocuments(database, settings, jobId, allPhotoIds);

  function getPhotos(photoIds: readonly string[]): JobDocument[] {
    return photoIds.flatMap((id) => documents.get(id) ?? []);
  }

  return reviews.map((review) => ({
    ...review,
    results: review.results.map(({ photoIds, fix, ...result }) => ({
      ...result,
      photos: getPhotos(photoIds),
      fix: fix && { ...fix, photos: getPhotos(fix.photoIds) },
    })),
  }));
}

async function readReviewRows(database: Database, jobId: string): Promise<ReviewRow[]> {
  const fix = sql`
    select json_build_object(
      'note', qc_fixes.note, 'fixedBy', qc_fixes.fixed_by, 'fixerName', fixers.display_name,
      'at', to_char(qc_fixes.at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'photoIds', array(
        select document_id from qc_fix_photos where result_id = qc_results.id order by sort_index
      )
    )
    from qc_fixes join users as fixers on fixers.id = qc_fixes.fixed_by
    where qc_fixes.result_id = qc_results.id
  `;
  const results = sql`
    select coalesce(json_agg(json_build_object(
      'id', qc_results.id, 'itemId', qc_results.item_id, 'title', qc_results.title,
      'outcome', qc_results.outcome, 'note', qc_results.note, 'fix', (${fix}),
      'photoIds', array(
        select document_id from qc_result_photos where result_id = qc_results.id order by sort_index
      )
    ) order by qc_results.sort_index), '[]')
    from qc_results where qc_results.review_id = qc_reviews.id
  `;
  const { rows } = await sql<ReviewRow>`
    select qc_reviews.*, users.display_name as reviewer_name, (${results}) as results
    from qc_reviews join users on users.id = qc_reviews.reviewer_id
    where qc_reviews.job_id = ${jobId}
    order by qc_reviews.at desc
  `.execute(database);
  return rows;
}
