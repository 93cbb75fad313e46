import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { JobDetailScreen } from "../../../../src/features/jobs/job-detail-screen";

export default function JobRoute(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return <JobDetailScreen jobId={id} tabKey={tab} />;
}
