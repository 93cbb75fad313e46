import { Sheet } from "@ridgeboard/ui/components/sheet";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormErrorBanner } from "../../../forms/form-error-banner";
import { FormNumberField } from "../../../forms/form-fields";
import { SubmitButton } from "../../../forms/submit-button";
import type { DraftLine } from "../draft-lines";
import type { MovementForm } from "../use-movement-form";

interface MovementSheetProps {
  readonly form: MovementForm;
  readonly line: Pick<DraftLine, "materialName" | "unit">;
  readonly subtitle: string;
  readonly submitLabel: string;
  readonly maximumQuantity?: string;
  readonly onClose: () => void;
  /** DetailRows under the quantity. */
  readonly children: ReactNode;
}

/** Asks for the quantity of one pull or one partial return. */
export function MovementSheet({
  form,
  line,
  subtitle,
  submitLabel,
  maximumQuantity,
  onClose,
  children,
}: MovementSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={line.materialName}
      subtitle={subtitle}
      isBusy={form.isSubmitting}
      onClose={onClose}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <FormNumberField
        form={form}
        name="quantity"
        label={t("inventory.quantity")}
        unit={line.unit}
        hasStepper
        stepperMaximum={maximumQuantity}
        autoFocus
      />
      <FormErrorBanner form={form} />
      <View className="gap-2">{children}</View>
    </Sheet>
  );
}
