import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ImportScreen } from "../../../src/features/imports/import-screen";

export default function ImportMaterialsRoute(): ReactElement {
  const { warehouseId } = useLocalSearchParams<{ warehouseId?: string }>();
  return <ImportScreen kind="materials" warehouseId={warehouseId} />;
}
