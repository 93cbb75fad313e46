import type { ReactElement } from "react";

import { ImportScreen } from "../../../src/features/imports/import-screen";

export default function ImportEquipmentRoute(): ReactElement {
  return <ImportScreen kind="equipment" />;
}
