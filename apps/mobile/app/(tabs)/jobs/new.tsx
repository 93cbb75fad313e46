import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import type { ReactElement } from "react";

import { PermissionGate } from "../../../src/components/permission-gate";
import { JobWizardScreen } from "../../../src/features/job-wizard/job-wizard-screen";

export default function NewJobRoute(): ReactElement {
  return (
    <PermissionGate route={jobRoutes.createJob}>
      <JobWizardScreen />
    </PermissionGate>
  );
}
