import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PunchListScreen } from "../../../../src/features/qc/punch-list-screen";

export default function PunchListRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PunchListScreen jobId={id} />;
}
