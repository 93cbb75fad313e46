import type { MaterialDetail } from "@ridgeboard/domain/inventory/material-routes";
import type { WarehouseOption } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { Screen } from "@ridgeboard/ui/components/screen";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormNumberField, FormTextField } from "../../../forms/form-fields";
import { FormFooter } from "../../../forms/form-footer";
import { UnsavedChangesGuard } from "../../../forms/unsaved-changes-guard";
import type { Form } from "../../../forms/use-schema-form";
import { useCompany } from "../../../state/use-session";
import type { MaterialFormValues } from "../material-form";
import { StockLevelFields } from "./stock-level-fields";
import { SuggestionChips } from "./suggestion-chips";

interface MaterialFormPageProps {
  readonly form: Form<MaterialFormValues>;
  readonly warehouses: readonly WarehouseOption[];
  /** The material being edited. */
  readonly material?: MaterialDetail;
}

export function MaterialFormPage({
  form,
  warehouses,
  material,
}: MaterialFormPageProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useCompany();
  // State, so that a first movement meanwhile does not lock the field on an edited value.
  const [isUnitFixed] = useState(material?.isUnitFixed ?? false);

  return (
    <Screen footer={<FormFooter form={form} submitLabel={t("common.actions.save")} />}>
      <View className="gap-4">
        <FormTextField
          form={form}
          name="name"
          nextField="sku"
          label={t("common.fields.name")}
          autoFocus={!material}
        />
        <FormTextField
          form={form}
          name="sku"
          label={t("inventory.sku")}
          hint={t("inventory.form.skuHint")}
          autoCapitalize="characters"
          autoCorrect={false}
          isLtr
          nextField={isUnitFixed ? "unitPrice" : "unit"}
        />
        <View className="gap-1">
          <FormTextField
            form={form}
            name="unit"
            label={t("inventory.unit")}
            hint={isUnitFixed ? t("errors.unit_fixed") : undefined}
            autoCapitalize="none"
            nextField="unitPrice"
            isDisabled={isUnitFixed}
          />
          {!isUnitFixed && (
            <SuggestionChips
              form={form}
              name="unit"
              label={t("inventory.form.unitSuggestions")}
              suggestions={Object.values(t("inventory.form.units", { returnObjects: true }))}
            />
          )}
        </View>
        <FormNumberField
          form={form}
          name="unitPrice"
          label={t("inventory.unitPrice")}
          hint={material && t("inventory.form.priceHint")}
          unit={currency}
        />
      </View>
      <StockLevelFields
        form={form}
        warehouses={warehouses}
        showsCurrentStock={material !== undefined}
      />
      <UnsavedChangesGuard isDirty={form.isDirty} />
    </Screen>
  );
}
