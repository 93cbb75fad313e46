import type { Job } from "@ridgeboard/domain/jobs/job-routes";

import type { QueryStatus } from "../../api/use-api-query";
import type { Form } from "../../forms/use-schema-form";
import type { DraftUploads } from "../documents";
import type { JobFormValues, WarehouseChoice } from "./job-form";

/** Also the `step` URL parameter, and the step's key under `jobs.wizard` in the catalogs. */
export type WizardStepKey = "details" | "warehouses" | "team" | "documents" | "review";

export interface WizardStepProps {
  /** The job that is being edited. */
  readonly job: Job | undefined;
  readonly form: Form<JobFormValues>;
  readonly warehouses: QueryStatus<readonly WarehouseChoice[]>;
  readonly attachments: DraftUploads;
  readonly goToStep: (stepKey: WizardStepKey) => void;
  /** Validates the current step first. */
  readonly goToNextStep: () => void;
}
