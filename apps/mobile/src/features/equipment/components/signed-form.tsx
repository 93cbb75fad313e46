import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Stack } from "expo-router";
import type { ReactElement, ReactNode, Ref } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";

import { FormErrorBanner } from "../../../forms/form-error-banner";
import { SubmitButton } from "../../../forms/submit-button";
import { UnsavedChangesGuard } from "../../../forms/unsaved-changes-guard";
import { type FormFieldProps, useFormField } from "../../../forms/use-form-field";
import { EquipmentHeading } from "./equipment-heading";
import { SignaturePad } from "./signature-pad";

interface SignedFormProps<Values extends FieldValues> extends FormFieldProps<Values> {
  readonly equipment: Equipment;
  readonly canvasRef: Ref<View>;
  /** What the signer confirms. */
  readonly statement: string;
  readonly submitLabel: string;
  readonly children: ReactNode;
}

/** A page of fields that ends in a signature, which is stored in the form value `name`. */
export function SignedForm<Values extends FieldValues>({
  form,
  name,
  equipment,
  canvasRef,
  statement,
  submitLabel,
  children,
}: SignedFormProps<Values>): ReactElement {
  const { error, onChange } = useFormField(form, name);
  return (
    <Screen
      width="narrow"
      footer={
        <>
          {form.errorText !== null && (
            <View className="w-full">
              <FormErrorBanner form={form} />
            </View>
          )}
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
    >
      {/* From iOS 26 a swipe anywhere goes back, including a stroke that starts beside the pad. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View className="gap-4">
        <EquipmentHeading equipment={equipment} />
        {children}
        <SignaturePad canvasRef={canvasRef} hint={statement} error={error} onChange={onChange} />
      </View>
      <UnsavedChangesGuard isDirty={form.isDirty} />
    </Screen>
  );
}
