import type { Page } from "@ridgeboard/domain/api/pagination";
import type { JobActivity } from "@ridgeboard/domain/jobs/job-activity";
import type { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";

import { fetchMatchingPage } from "../../platform/database/fetch-page";
import type { RequestContext } from "../../platform/http/endpoint";
import { readJobDocuments } from "../documents/document-queries";
import { getVisibleJob } from "./job-access";

export async function listJobActivity({
  database,
  services,
  actor,
  params,
  query,
}: RequestContext<typeof jobRoutes.listJobActivity>): Promise<Page<JobActivity>> {
  const job = await getVisibleJob(database, actor, params.id);
  const entries = database
    .selectFrom("jobActivity")
    .innerJoin("users", "users.id", "jobActivity.actorId")
    .selectAll("jobActivity")
    .select("users.displayName as actorName")
    .where("jobActivity.jobId", "=", job.id)
    .orderBy("jobActivity.id", "desc")
    .$castTo<JobActivity>();
  const page = await fetchMatchingPage(entries, query, getSearchValues);

  const uploads = page.items.filter((entry) => entry.kind === "document_added");
  const documentIds = uploads.map(({ payload }) => payload.documentId);
  const documents = await readJobDocuments(database, services.settings, job.id, documentIds);
  for (const upload of uploads) upload.document = documents.get(upload.payload.documentId);
  return page;
}

function getSearchValues({ actorName, payload }: JobActivity): unknown[] {
  return "documentId" in payload
    ? [actorName, payload.name]
    : [actorName, ...Object.values(payload)];
}
