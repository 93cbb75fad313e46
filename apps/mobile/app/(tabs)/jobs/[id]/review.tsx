import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QcReviewScreen } from "../../../../src/features/qc/qc-review-screen";

export default function QcReviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QcReviewScreen jobId={id} />;
}
