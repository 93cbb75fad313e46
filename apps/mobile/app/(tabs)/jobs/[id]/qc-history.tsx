import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QcHistoryScreen } from "../../../../src/features/qc/qc-history-screen";

export default function QcHistoryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QcHistoryScreen jobId={id} />;
}
