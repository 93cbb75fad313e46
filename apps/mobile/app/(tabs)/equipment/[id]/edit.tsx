import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditEquipmentScreen } from "../../../../src/features/equipment/edit-equipment-screen";

export default function EditEquipmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEquipmentScreen key={id} equipmentId={id} />;
}
