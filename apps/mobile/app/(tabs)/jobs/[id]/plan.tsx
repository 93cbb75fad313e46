import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PlanScreen } from "../../../../src/features/job-materials/plan-screen";

export default function JobPlanRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanScreen key={id} jobId={id} />;
}
