import { formatCalendarDate } from "@ridgeboard/locales/format-date";
import { DateField, type DateFieldProps } from "@ridgeboard/ui/components/date-field";
import { SelectField, type SelectFieldProps } from "@ridgeboard/ui/components/select-field";
import { TextField, type TextFieldProps } from "@ridgeboard/ui/components/text-field";
import type { ReactElement } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";

import { usePreferences } from "../state/use-preferences";
import { NumberField, type NumberFieldProps } from "./number-field";
import { type FormFieldProps, useFormField } from "./use-form-field";

type BoundProps<Values extends FieldValues, Props> = FormFieldProps<Values> &
  Omit<Props, "value" | "onChange" | "onChangeText" | "error" | "ref" | "formatValue">;

/** Enter focuses `nextField` or else submits the form, except in a multiline field. */
export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextField,
  ...props
}: BoundProps<Values, TextFieldProps> & { readonly nextField?: FieldPath<Values> }): ReactElement {
  const { value, onChange, error, registerInput } = useFormField(form, name);
  const nextFieldProps: Partial<TextFieldProps> | undefined = nextField && {
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(nextField),
  };
  return (
    <TextField
      onSubmitEditing={props.isMultiline ? undefined : form.submit}
      {...nextFieldProps}
      {...props}
      ref={registerInput}
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}

export function FormNumberField<Values extends FieldValues>({
  form,
  name,
  ...props
}: BoundProps<Values, NumberFieldProps>): ReactElement {
  const { value, onChange, error, registerInput } = useFormField(form, name);
  return (
    <NumberField
      onSubmitEditing={form.submit}
      {...props}
      ref={registerInput}
      value={value}
      error={error}
      onChange={onChange}
    />
  );
}

/** The value is a YYYY-MM-DD date, or "" when none is chosen. */
export function FormDateField<Values extends FieldValues>({
  form,
  name,
  ...props
}: BoundProps<Values, DateFieldProps>): ReactElement {
  const { locale } = usePreferences();
  const { value, onChange, error } = useFormField(form, name);
  return (
    <DateField
      {...props}
      value={value}
      error={error}
      formatValue={(date) => formatCalendarDate(date, locale)}
      onChange={onChange}
    />
  );
}

export function FormSelectField<Values extends FieldValues>({
  form,
  name,
  ...props
}: BoundProps<Values, SelectFieldProps<string>>): ReactElement {
  const { value, onChange, error } = useFormField(form, name);
  return <SelectField {...props} value={value} error={error} onChange={onChange} />;
}
