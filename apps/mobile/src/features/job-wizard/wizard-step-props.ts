import type { QueryStatus } from "../../api/use-api-query";
import type { Form } from "../../forms/use-schema-form";
import type { JobFormValues, WarehouseChoice } from "./job-form";

/** Also the `step` URL parameter, and the step's key under `jobs.wizard` in the catalogs. */
export type WizardStepKey = "details" | "warehouses" | "team" | "review";

export interface WizardStepProps {
  readonly form: Form<JobFormValues>;
  readonly warehouses: QueryStatus<readonly WarehouseChoice[]>;
  readonly goToStep: (stepKey: WizardStepKey) => void;
  /** Validates the current step first. */
  readonly goToNextStep: () => void;
}
