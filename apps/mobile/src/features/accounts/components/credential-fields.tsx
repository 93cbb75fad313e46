import type { TextFieldProps } from "@ridgeboard/ui/components/text-field";
import type { ReactElement } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../../forms/form-fields";
import type { FormFieldProps } from "../../../forms/use-form-field";

interface CredentialFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values>, Pick<TextFieldProps, "label" | "hint" | "autoFocus"> {
  readonly nextField?: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(
  props: Omit<CredentialFieldProps<Values>, "label">,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t("accounts.email")}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      isLtr
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  return <FormTextField {...props} isPassword autoComplete="current-password" />;
}

export function NewPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      isPassword
      hint={t("accounts.passwordHint")}
      autoComplete="new-password"
    />
  );
}
