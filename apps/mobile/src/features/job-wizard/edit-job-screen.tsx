import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "../../api/use-api-query";
import { PermissionGate } from "../../components/permission-gate";
import { JobPlaceholder } from "../jobs";
import { JobWizardScreen } from "./job-wizard-screen";

interface EditJobScreenProps {
  readonly jobId: string;
  readonly stepKey: string | undefined;
}

export function EditJobScreen({ jobId, stepKey }: EditJobScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(jobRoutes.getJob, { params: { id: jobId } });
  if (!query.data)
    return <JobPlaceholder title={t("jobs.actions.edit")} jobId={jobId} query={query} />;
  return (
    <PermissionGate route={jobRoutes.updateJob}>
      <JobWizardScreen key={jobId} job={query.data} stepKey={stepKey} />
    </PermissionGate>
  );
}
