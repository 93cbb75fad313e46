import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { FormErrorBanner } from "./form-error-banner";
import { SubmitButton } from "./submit-button";
import type { FormStatus } from "./use-schema-form";

interface FormFooterProps {
  readonly form: FormStatus;
  readonly submitLabel: string;
  /** Secondary buttons. */
  readonly children?: ReactNode;
}

/** The `footer` of a Screen with a form. A failure shows here, however far the page is scrolled. */
export function FormFooter({ form, submitLabel, children }: FormFooterProps): ReactElement {
  return (
    <>
      {form.errorText !== null && (
        <View className="w-full">
          <FormErrorBanner form={form} />
        </View>
      )}
      {children}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
