import { useEffect, useEffectEvent, useState } from "react";
import type { FieldErrors } from "react-hook-form";

import type { Form } from "../../forms/use-schema-form";
import { useHardwareBack } from "../../navigation/use-hardware-back";
import type { JobFormValues } from "./job-form";
import type { WizardStepKey, WizardStepProps } from "./wizard-step-props";
import { findInvalidStep, findStep, WIZARD_STEPS, type WizardStep } from "./wizard-steps";

export interface WizardNavigation extends Pick<WizardStepProps, "goToStep" | "goToNextStep"> {
  readonly step: WizardStep;
  readonly previousStep: WizardStep | undefined;
  readonly isLastStep: boolean;
  /** How the current step was reached, or null for the step that the wizard opened on. */
  readonly direction: "forward" | "backward" | null;
}

export function useWizardNavigation(
  form: Form<JobFormValues>,
  initialStepKey: string | undefined,
): WizardNavigation {
  const [step, setStep] = useState(() => findStep(initialStepKey));
  const [direction, setDirection] = useState<WizardNavigation["direction"]>(null);
  const stepIndex = WIZARD_STEPS.indexOf(step);
  const previousStep = WIZARD_STEPS[stepIndex - 1];
  const nextStep = WIZARD_STEPS[stepIndex + 1];

  function goToStep(stepKey: WizardStepKey): void {
    const targetStep = findStep(stepKey);
    if (targetStep === step) return;
    setDirection(WIZARD_STEPS.indexOf(targetStep) > stepIndex ? "forward" : "backward");
    setStep(targetStep);
  }

  async function goToNextStep(): Promise<void> {
    const isValid = await form.trigger(step.fields, { shouldFocus: true });
    if (isValid && nextStep) goToStep(nextStep.key);
  }

  useHardwareBack(previousStep && direction ? () => goToStep(previousStep.key) : undefined);

  // A save can fail on a field of another step, whose error would otherwise stay hidden.
  const showInvalidStep = useEffectEvent((errors: FieldErrors<JobFormValues>) => {
    const invalidStep = findInvalidStep(errors);
    if (invalidStep) goToStep(invalidStep.key);
  });

  const { subscribe, trigger } = form;
  useEffect(() => {
    let handledSubmitCount = 0;
    return subscribe({
      formState: { values: true, errors: true },
      callback: ({ name, type, errors = {}, submitCount = 0 }) => {
        // Before the first submit, react-hook-form does not revalidate a field as it is corrected.
        if (type === "change" && name && name in errors) void trigger(name as keyof JobFormValues);
        if (submitCount > handledSubmitCount) showInvalidStep(errors);
        handledSubmitCount = submitCount;
      },
    });
  }, [subscribe, trigger]);

  return {
    step,
    previousStep,
    isLastStep: nextStep === undefined,
    direction,
    goToStep,
    goToNextStep: () => void goToNextStep(),
  };
}
