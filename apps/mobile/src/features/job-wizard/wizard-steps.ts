import type { EditableJobField } from "@ridgeboard/domain/jobs/job-activity";
import type { ComponentType } from "react";

import { DetailsStep } from "./components/details-step";
import { DocumentsStep } from "./components/documents-step";
import { ReviewStep } from "./components/review-step";
import { TeamStep } from "./components/team-step";
import { WarehousesStep } from "./components/warehouses-step";
import type { WizardStepKey, WizardStepProps } from "./wizard-step-props";

export interface WizardStep {
  readonly key: WizardStepKey;
  /** The fields that must be valid before the next step opens. */
  readonly fields: readonly EditableJobField[];
  readonly Content: ComponentType<WizardStepProps>;
}

export const WIZARD_STEPS: readonly [WizardStep, ...WizardStep[]] = [
  {
    key: "details",
    fields: ["title", "address", "customerName", "customerPhone", "plannedStart"],
    Content: DetailsStep,
  },
  { key: "warehouses", fields: ["warehouseIds"], Content: WarehousesStep },
  { key: "team", fields: ["memberIds"], Content: TeamStep },
  { key: "documents", fields: [], Content: DocumentsStep },
  { key: "review", fields: [], Content: ReviewStep },
];

/** Falls back to the first step for an unknown key. */
export function findStep(stepKey: string | undefined): WizardStep {
  return WIZARD_STEPS.find(({ key }) => key === stepKey) ?? WIZARD_STEPS[0];
}

/** The first step that has a field among the keys of `errors`. */
export function findInvalidStep(errors: object): WizardStep | undefined {
  return WIZARD_STEPS.find(({ fields }) => fields.some((field) => field in errors));
}
