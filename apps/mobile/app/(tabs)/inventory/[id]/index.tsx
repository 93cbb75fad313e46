import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MaterialDetailScreen } from "../../../../src/features/inventory/material-detail-screen";

export default function MaterialRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MaterialDetailScreen key={id} materialId={id} />;
}
