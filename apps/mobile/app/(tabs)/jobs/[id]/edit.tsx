import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditJobScreen } from "../../../../src/features/job-wizard/edit-job-screen";

export default function EditJobRoute(): ReactElement {
  const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
  return <EditJobScreen jobId={id} stepKey={step} />;
}
