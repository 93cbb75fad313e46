import type { ReactElement } from "react";

import { ScanScreen } from "../src/features/scanning/scan-screen";

export default function ScanRoute(): ReactElement {
  return <ScanScreen />;
}
