import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EquipmentDetailScreen } from "../../../../src/features/equipment/equipment-detail-screen";

export default function EquipmentDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EquipmentDetailScreen key={id} equipmentId={id} />;
}
