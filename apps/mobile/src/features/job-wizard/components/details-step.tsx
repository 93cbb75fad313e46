import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormDateField, FormTextField } from "../../../forms/form-fields";
import type { WizardStepProps } from "../wizard-step-props";

export function DetailsStep({ form, goToNextStep }: WizardStepProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const cellClasses = isWide ? "flex-1" : undefined;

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
      <View className={isWide ? "flex-row gap-4" : "gap-4"}>
        <View className={cellClasses}>
          <FormTextField
            form={form}
            autoComplete="off"
            name="customerName"
            label={t("jobs.fields.customerName")}
            autoCapitalize="words"
            nextField="customerPhone"
          />
        </View>
        <View className={cellClasses}>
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
        </View>
      </View>
      <View className={isWide ? "w-1/2 pe-2" : undefined}>
        <FormDateField form={form} name="plannedStart" label={t("jobs.fields.plannedStart")} />
      </View>
    </>
  );
}
