import type { ReactElement } from "react";

import { AddEquipmentScreen } from "../../../src/features/equipment/add-equipment-screen";

export default function AddEquipmentRoute(): ReactElement {
  return <AddEquipmentScreen />;
}
