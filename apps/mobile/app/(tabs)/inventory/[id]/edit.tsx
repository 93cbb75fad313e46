import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditMaterialScreen } from "../../../../src/features/inventory/edit-material-screen";

export default function EditMaterialRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMaterialScreen key={id} materialId={id} />;
}
