import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import type { QcReview } from "@ridgeboard/domain/qc/qc-schemas";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement, ReactNode } from "react";

import { QueryState } from "../../../components/query-state";
import { ScreenHeader } from "../../../navigation/screen-header";
import { useServices } from "../../../state/services-context";
import { JobHeading, JobPlaceholder, useJobQuery } from "../../jobs";
import { useQcReviews } from "../use-qc-reviews";

interface JobReviewsPageProps {
  readonly jobId: string;
  readonly title: string;
  readonly children: (reviews: readonly QcReview[], job: Job) => ReactNode;
}

/** A whole screen that loads a job and its reviews. */
export function JobReviewsPage({ jobId, title, children }: JobReviewsPageProps): ReactElement {
  const { invalidateTopics } = useServices();
  const jobQuery = useJobQuery(jobId);
  const reviews = useQcReviews(jobId);
  const job = jobQuery.data;
  if (!job) return <JobPlaceholder title={title} jobId={jobId} query={jobQuery} />;

  return (
    <>
      <ScreenHeader title={title} />
      <Screen onRefresh={() => invalidateTopics(["jobs"])}>
        <JobHeading job={job} />
        <QueryState query={reviews}>{({ items }) => children(items, job)}</QueryState>
      </Screen>
    </>
  );
}
