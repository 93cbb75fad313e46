import { Card } from "@ridgeboard/ui/components/card";
import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormNumberField } from "../../../forms/form-fields";
import type { FormFieldProps } from "../../../forms/use-form-field";

interface MaterialLineProps<Values extends FieldValues> extends FormFieldProps<Values> {
  readonly material: { readonly name: string; readonly unit: string };
  /** A second line, such as the SKU and the stock. */
  readonly description?: string;
  /** The quantity field's label. Defaults to "Quantity". */
  readonly label?: string;
  readonly hint?: string;
  readonly stepperMaximum?: string;
  readonly badge?: ReactNode;
  readonly onRemove?: () => void;
  /** A second field, beside the quantity where there is room. */
  readonly children?: ReactNode;
}

/** One material of a form with many lines. `name` is the path of the line's quantity. */
export function MaterialLine<Values extends FieldValues>({
  material,
  description,
  label,
  badge,
  onRemove,
  children,
  ...fieldProps
}: MaterialLineProps<Values>): ReactElement {
  const { t } = useTranslation();
  const isSingleRow = useIsWide() && !children;
  const removeButton = onRemove && (
    <View className="-m-2">
      <IconButton
        icon="x"
        tone="muted"
        label={t("common.forms.removeNamed", { name: material.name })}
        isDisabled={fieldProps.form.isSubmitting}
        onPress={onRemove}
      />
    </View>
  );

  return (
    <Card role="group" aria-label={material.name} className="flex-row flex-wrap items-center gap-3">
      <View
        className={`max-w-full grow flex-row items-start gap-2 ${isSingleRow ? "basis-40" : "basis-full"}`}
      >
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">{material.name}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {description ? (
              <Text variant="caption" tone="muted">
                {description}
              </Text>
            ) : null}
            {badge}
          </View>
        </View>
        {!isSingleRow && removeButton}
      </View>
      <View className={isSingleRow ? "w-68" : "max-w-full grow basis-64 self-start"}>
        {/* Enter must not submit the form while other lines are still to be typed. */}
        <FormNumberField
          {...fieldProps}
          label={label ?? t("inventory.quantity")}
          unit={material.unit}
          hasStepper
          onSubmitEditing={undefined}
        />
      </View>
      {children ? <View className="max-w-full grow basis-64 self-stretch">{children}</View> : null}
      {isSingleRow && removeButton}
    </Card>
  );
}
