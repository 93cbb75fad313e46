import type { JobFields } from "@ridgeboard/domain/jobs/job-fields";
import { buildSearchText } from "@ridgeboard/domain/text/search";

/** The title comes first, so the same column also sorts jobs by title. */
export function buildJobSearchText(
  job: Pick<JobFields, "title" | "address" | "customerName">,
): string {
  return buildSearchText(job.title, job.address, job.customerName);
}
