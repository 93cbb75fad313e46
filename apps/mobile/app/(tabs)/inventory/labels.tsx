import type { ReactElement } from "react";

import { LabelsScreen } from "../../../src/features/labels/labels-screen";

export default function MaterialLabelsRoute(): ReactElement {
  return <LabelsScreen type="material" />;
}
