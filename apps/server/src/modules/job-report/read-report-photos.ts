import { buffer } from "node:stream/consumers";

import { PHOTO_TAGS } from "@ridgeboard/domain/documents/document-schemas";
import type { ReportCopy } from "@ridgeboard/domain/job-report/job-report-routes";
import type { QcReview } from "@ridgeboard/domain/qc/qc-schemas";
import pLimit from "p-limit";

import type { Services } from "../../platform/services";
import { buildFileKey } from "../documents/document-files";
import type { JobReport, ReportPhoto } from "./job-report";

/** A limit per group keeps a long series of one stage from displacing the others. */
export const MAX_PHOTOS_PER_GROUP = 60;
const MAX_CONCURRENT_READS = 8;

const GROUPS_BY_COPY: Readonly<Record<ReportCopy, readonly ReportPhoto["group"][]>> = {
  customer: [...PHOTO_TAGS, "none"],
  office: [...PHOTO_TAGS, "none", "qc"],
};

/** Reads each group's newest photos as thumbnails, which are upright JPEGs. */
export async function readReportPhotos(
  { database, fileStore }: Services,
  jobId: string,
  reviews: readonly QcReview[],
  copy: ReportCopy,
): Promise<Pick<JobReport, "photos" | "omittedPhotoCount">> {
  const documents = await database
    .selectFrom("documents")
    .select(["id", "companyId", "tag", "caption", "createdAt"])
    .where("jobId", "=", jobId)
    .where("mime", "<>", "application/pdf")
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
  const qcPhotoIds = collectPhotoIds(reviews);
  const groups = GROUPS_BY_COPY[copy].map((group) =>
    documents
      .filter(({ id, tag }) => group === (qcPhotoIds.has(id) ? "qc" : (tag ?? "none")))
      .map((document) => ({ ...document, group })),
  );

  const results = await pLimit(MAX_CONCURRENT_READS).map(
    groups.flatMap((group) => group.slice(-MAX_PHOTOS_PER_GROUP)),
    async (document) => {
      const stream = await fileStore.openFile(buildFileKey(document, "thumbnail"));
      return stream && { ...document, jpeg: await buffer(stream) };
    },
  );
  const photos = results.filter((photo) => photo !== null);
  return { photos, omittedPhotoCount: groups.flat().length - photos.length };
}

function collectPhotoIds(reviews: readonly QcReview[]): Set<string> {
  const photos = reviews
    .flatMap((review) => review.results)
    .flatMap((result) => [...result.photos, ...(result.fix?.photos ?? [])]);
  return new Set(photos.map((photo) => photo.id));
}
