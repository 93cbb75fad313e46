import { CODE_LIFETIME_SECONDS } from "@ridgeboard/domain/accounts/code-rules";
import { TextField } from "@ridgeboard/ui/components/text-field";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type FormFieldProps, useFormField } from "../../../forms/use-form-field";
import { extractCodeDigits } from "../code-form";

interface CodeFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  readonly length: number;
  readonly onComplete: () => void;
}

/** It has no `maxLength`, which would truncate a pasted code that contains spaces. */
export function CodeField<Values extends FieldValues>({
  form,
  name,
  length,
  onComplete,
}: CodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error, registerInput } = useFormField(form, name);

  function changeCode(text: string): void {
    const code = extractCodeDigits(text, value, length);
    onChange(code);
    if (code.length === length && code !== value) onComplete();
  }

  return (
    <TextField
      ref={registerInput}
      label={t("accounts.code.label", { length })}
      hint={t("accounts.code.hint", { minutes: CODE_LIFETIME_SECONDS / 60 })}
      appearance="code"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      value={value}
      error={error}
      onChangeText={changeCode}
      onSubmitEditing={onComplete}
    />
  );
}
