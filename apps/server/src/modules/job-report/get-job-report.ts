import type { jobReportRoutes } from "@ridgeboard/domain/job-report/job-report-routes";
import { summarizeJobMaterials } from "@ridgeboard/domain/movements/summarize-job-materials";
import type { FastifyReply } from "fastify";

import type { RequestContext } from "../../platform/http/endpoint";
import { sendPdf } from "../../platform/pdf/send-pdf";
import { getVisibleJob } from "../jobs/job-access";
import { readJobLines } from "../movements/get-job-materials";
import { readQcReviews } from "../qc/list-qc-reviews";
import { mergeUsedLines, redactReview } from "./customer-copy";
import { readReportPhotos } from "./read-report-photos";
import { readReportJob, readReportNotes } from "./report-queries";

export async function getJobReport({
  database,
  services,
  actor,
  params,
  query,
  reply,
}: RequestContext<typeof jobReportRoutes.getJobReport>): Promise<FastifyReply> {
  const { copy, locale = actor.locale } = query;
  const visibleJob = await getVisibleJob(database, actor, params.id);
  services.workerPool.assertCapacity();

  const [job, lines, allReviews, { notes, omittedNoteCount }] = await Promise.all([
    readReportJob(database, visibleJob.id),
    readJobLines(database, visibleJob.id),
    readQcReviews(database, services.settings, visibleJob.id),
    copy === "office"
      ? readReportNotes(database, visibleJob.id)
      : { notes: [], omittedNoteCount: 0 },
  ]);
  const gallery = await readReportPhotos(services, visibleJob.id, allReviews, copy);
  const reviews = copy === "office" ? allReviews : allReviews.map(redactReview);
  const materials =
    copy === "office"
      ? summarizeJobMaterials(actor.role, visibleJob, lines)
      : { items: mergeUsedLines(lines) };

  const content = await services.workerPool.runTask("renderJobReport", {
    copy,
    locale,
    currency: actor.currency,
    timeZone: actor.timeZone,
    generatedAt: new Date().toISOString(),
    job,
    materials,
    reviews: reviews.toReversed(),
    notes,
    omittedNoteCount,
    ...gallery,
  });
  return sendPdf(reply, `job-${job.number}-${copy}.pdf`, content);
}
