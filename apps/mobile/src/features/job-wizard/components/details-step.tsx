import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormDateField, FormTextField } from "../../../forms/form-fields";
import type { WizardStepProps } from "../wizard-step-props";

export function DetailsStep({ form, goToNextStep }: WizardStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        form={form}
        autoComplete="off"
        name="title"
        label={t("jobs.fields.title")}
        nextField="address"
      />
      <FormTextField
        form={form}
        autoComplete="off"
        name="address"
        label={t("jobs.fields.address")}
        autoCapitalize="words"
        nextField="customerName"
      />
      <FormTextField
        form={form}
        autoComplete="off"
        name="customerName"
        label={t("jobs.fields.customerName")}
        autoCapitalize="words"
        nextField="customerPhone"
      />
      <FormTextField
        form={form}
        autoComplete="off"
        name="customerPhone"
        label={t("jobs.fields.customerPhone")}
        hint={t("jobs.wizard.details.phoneHint")}
        inputMode="tel"
        isLtr
        onSubmitEditing={goToNextStep}
      />
      <FormDateField form={form} name="plannedStart" label={t("jobs.fields.plannedStart")} />
    </>
  );
}
