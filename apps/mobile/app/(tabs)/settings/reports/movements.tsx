import type { ReactElement } from "react";

import { ReportMovementsScreen } from "../../../../src/features/reports/report-movements-screen";

export default function ReportMovementsRoute(): ReactElement {
  return <ReportMovementsScreen />;
}
