import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { WarehouseListScreen } from "../../../src/features/warehouses/warehouse-list-screen";

export default function WarehousesRoute(): ReactElement {
  const { create } = useLocalSearchParams<{ create?: string }>();
  return <WarehouseListScreen isAddRequested={create === "1"} />;
}
