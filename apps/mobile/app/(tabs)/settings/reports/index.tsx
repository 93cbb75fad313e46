import type { ReactElement } from "react";

import { OverviewScreen } from "../../../../src/features/reports/overview-screen";

export default function OverviewRoute(): ReactElement {
  return <OverviewScreen />;
}
