import type { ReactElement } from "react";

import { AddMaterialScreen } from "../../../src/features/inventory/add-material-screen";

export default function AddMaterialRoute(): ReactElement {
  return <AddMaterialScreen />;
}
