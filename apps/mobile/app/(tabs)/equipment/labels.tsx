import type { ReactElement } from "react";

import { LabelsScreen } from "../../../src/features/labels/labels-screen";

export default function EquipmentLabelsRoute(): ReactElement {
  return <LabelsScreen type="equipment" />;
}
