import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { Button } from "@ridgeboard/ui/components/button";
import { Screen } from "@ridgeboard/ui/components/screen";
import { StepTrack } from "@ridgeboard/ui/components/step-track";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormErrorBanner } from "../../forms/form-error-banner";
import { SubmitButton } from "../../forms/submit-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { ConflictBanner } from "./components/conflict-banner";
import { DraftBanner } from "./components/draft-banner";
import { StepFrame } from "./components/step-frame";
import { useJobWizardController } from "./use-job-wizard-controller";
import { WIZARD_STEPS } from "./wizard-steps";

interface JobWizardScreenProps {
  /** The job to edit. Without it the wizard creates one. */
  readonly job?: Job;
  readonly stepKey?: string;
}

export function JobWizardScreen({ job, stepKey }: JobWizardScreenProps): ReactElement {
  const { t } = useTranslation();
  const controller = useJobWizardController(job, stepKey);
  const { form, step, previousStep, isLastStep, conflict, goToStep, goToNextStep } = controller;

  const isBlocked = step.key === "warehouses" && !controller.warehouses.data?.length;

  const footer = (
    <>
      {conflict === "none" ? (
        <FormErrorBanner form={form} />
      ) : (
        <ConflictBanner state={conflict} onReload={() => void controller.reloadJob()} />
      )}
      {previousStep && (
        <Button
          variant="secondary"
          label={t("jobs.wizard.previous")}
          isDisabled={form.isSubmitting}
          onPress={() => goToStep(previousStep.key)}
        />
      )}
      {isLastStep ? (
        <SubmitButton
          form={form}
          label={t(job ? "jobs.wizard.saveChanges" : "jobs.actions.create")}
        />
      ) : (
        <Button label={t("common.actions.next")} isDisabled={isBlocked} onPress={goToNextStep} />
      )}
    </>
  );

  return (
    <>
      <ScreenHeader
        title={t(job ? "jobs.actions.edit" : "jobs.wizard.createTitle")}
        actions={
          job &&
          !isLastStep && (
            <SubmitButton form={form} variant="ghost" label={t("common.actions.save")} />
          )
        }
      />
      {/* The key opens each step scrolled to its top. */}
      <Screen key={step.key} footer={footer}>
        <StepTrack
          label={t("jobs.wizard.progress")}
          steps={WIZARD_STEPS.map(({ key }) => t(`jobs.wizard.${key}.name`))}
          currentIndex={WIZARD_STEPS.indexOf(step)}
        />
        {controller.isDraftRestored && controller.direction === null && (
          <DraftBanner onDiscard={controller.discardChanges} />
        )}
        <StepFrame stepKey={step.key} direction={controller.direction}>
          <step.Content
            form={form}
            job={job}
            warehouses={controller.warehouses}
            attachments={controller.attachments}
            goToStep={goToStep}
            goToNextStep={goToNextStep}
          />
        </StepFrame>
      </Screen>
    </>
  );
}
