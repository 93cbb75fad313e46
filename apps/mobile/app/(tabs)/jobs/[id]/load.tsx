import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LoadScreen } from "../../../../src/features/job-materials/load-screen";

export default function JobLoadRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LoadScreen key={id} jobId={id} />;
}
