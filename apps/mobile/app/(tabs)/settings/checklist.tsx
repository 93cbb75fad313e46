import type { ReactElement } from "react";

import { ChecklistScreen } from "../../../src/features/qc/checklist-screen";

export default function ChecklistRoute(): ReactElement {
  return <ChecklistScreen />;
}
