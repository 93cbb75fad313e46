import { jobReportRoutes } from "@ridgeboard/domain/job-report/job-report-routes";
import { readPdfPages, readPdfText } from "@ridgeboard/test/support/read-pdf";

export function fetchReport(member, job, query = {}) {
  return member.fetch(jobReportRoutes.getJobReport, { params: { id: job.id }, query });
}

export async function readReportText(member, job, query) {
  const response = await fetchReport(member, job, query);
  return readPdfText(await response.arrayBuffer());
}

export async function readReportPages(member, job, query) {
  const response = await fetchReport(member, job, query);
  return readPdfPages(await response.arrayBuffer());
}
