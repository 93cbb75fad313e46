import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";

import type { QueryStatus } from "../../../api/use-api-query";
import { JobUnavailable } from "../../../components/job-unavailable";
import { QueryPlaceholder } from "../../../components/query-state";
import { ScreenHeader } from "../../../navigation/screen-header";

interface JobPlaceholderProps {
  readonly title: string;
  readonly jobId: string;
  readonly query: QueryStatus;
}

/** The whole screen for a job that is loading, not cached, not available or failed to load. */
export function JobPlaceholder({ title, jobId, query }: JobPlaceholderProps): ReactElement {
  return (
    <>
      <ScreenHeader title={title} />
      <Screen width="full">
        <QueryPlaceholder query={query} unavailable={<JobUnavailable jobId={jobId} />} />
      </Screen>
    </>
  );
}
