import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";

import { FormErrorBanner } from "../../../forms/form-error-banner";
import { SubmitButton } from "../../../forms/submit-button";
import type { ApiForm } from "../../../forms/use-api-form";
import { requiresNewCode } from "../code-form";
import { ResendCodeButton } from "./resend-code-button";

interface CodeFormActionsProps<Values extends FieldValues> {
  readonly form: ApiForm<Values>;
  readonly challengeId: string;
  readonly submitLabel: string;
}

export function CodeFormActions<Values extends { code: string }>({
  form,
  challengeId,
  submitLabel,
}: CodeFormActionsProps<Values>): ReactElement {
  const isResendRequired = requiresNewCode(form.error);

  function clearCode(): void {
    form.clearError();
    form.reset({ ...form.getValues(), code: "" });
  }

  return (
    <>
      <FormErrorBanner form={form} />
      <View className="gap-2">
        {!isResendRequired && <SubmitButton form={form} label={submitLabel} />}
        <ResendCodeButton
          challengeId={challengeId}
          isRequired={isResendRequired}
          onResent={clearCode}
        />
      </View>
    </>
  );
}
