import {
  EQUIPMENT_CONDITIONS,
  type EquipmentCondition,
} from "@ridgeboard/domain/equipment/equipment-schemas";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormDateField, FormSelectField } from "../../../forms/form-fields";
import type { FormFieldProps } from "../../../forms/use-form-field";
import { useFormat } from "../../../i18n/use-format";

interface ConditionFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  readonly conditions?: readonly EquipmentCondition[];
  readonly hint?: string;
}

export function ConditionField<Values extends FieldValues>({
  conditions = EQUIPMENT_CONDITIONS,
  ...props
}: ConditionFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const options = conditions.map((value) => ({ value, label: t(`equipment.conditions.${value}`) }));
  return <FormSelectField {...props} label={t("equipment.fields.condition")} options={options} />;
}

export function ReturnDateField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FormDateField
      {...props}
      label={t("equipment.fields.expectedReturn")}
      minimum={format.getToday()}
    />
  );
}
