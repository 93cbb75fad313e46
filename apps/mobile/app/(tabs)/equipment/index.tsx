import type { ReactElement } from "react";

import { EquipmentListScreen } from "../../../src/features/equipment/equipment-list-screen";

export default function EquipmentListRoute(): ReactElement {
  return <EquipmentListScreen />;
}
