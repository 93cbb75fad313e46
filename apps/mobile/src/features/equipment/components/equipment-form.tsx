import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { WarehouseOptions } from "../../../api/use-warehouse-options";
import { StaleDataBanner } from "../../../components/query-state";
import { FormErrorBanner } from "../../../forms/form-error-banner";
import { FormSelectField, FormTextField } from "../../../forms/form-fields";
import { SubmitButton } from "../../../forms/submit-button";
import { UnsavedChangesGuard } from "../../../forms/unsaved-changes-guard";
import type { Form } from "../../../forms/use-schema-form";
import { ConditionField } from "./equipment-fields";

export type EquipmentValues = Pick<Equipment, "name" | "serial" | "warehouseId" | "condition">;

interface EquipmentFormProps {
  readonly form: Form<EquipmentValues>;
  readonly warehouses: WarehouseOptions;
  readonly autoFocus?: boolean;
}

export function EquipmentForm({ form, warehouses, autoFocus }: EquipmentFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<SubmitButton form={form} label={t("common.actions.save")} />}>
      <View className="gap-4">
        <FormErrorBanner form={form} />
        <StaleDataBanner query={warehouses} />
        <FormTextField
          form={form}
          name="name"
          nextField="serial"
          label={t("common.fields.name")}
          autoFocus={autoFocus}
        />
        <FormTextField
          form={form}
          name="serial"
          label={t("equipment.fields.serial")}
          hint={t("equipment.form.serialHint")}
          autoCapitalize="characters"
          autoCorrect={false}
          isLtr
        />
        <FormSelectField
          form={form}
          name="warehouseId"
          label={t("common.fields.warehouse")}
          placeholder={t("stock.chooseWarehouse")}
          options={warehouses.options}
        />
        <ConditionField form={form} name="condition" />
      </View>
      <UnsavedChangesGuard isDirty={form.isDirty} />
    </Screen>
  );
}
