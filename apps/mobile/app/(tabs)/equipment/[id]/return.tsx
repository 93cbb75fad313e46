import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReturnScreen } from "../../../../src/features/equipment/return-screen";

export default function ReturnRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReturnScreen key={id} equipmentId={id} />;
}
