import type { ReactElement } from "react";

import { ReportJobsScreen } from "../../../../src/features/reports/report-jobs-screen";

export default function ReportJobsRoute(): ReactElement {
  return <ReportJobsScreen />;
}
