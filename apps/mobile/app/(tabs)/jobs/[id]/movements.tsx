import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MovementLogScreen } from "../../../../src/features/job-materials/movement-log-screen";

export default function JobMovementsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MovementLogScreen key={id} jobId={id} />;
}
