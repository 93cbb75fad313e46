import type { ReactElement } from "react";

import { MaterialListScreen } from "../../../src/features/inventory/material-list-screen";

export default function InventoryRoute(): ReactElement {
  return <MaterialListScreen />;
}
