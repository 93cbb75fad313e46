import {
  type ControllerRenderProps,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from "react-hook-form";

import type { Form } from "./use-schema-form";

export interface FormFieldProps<Values extends FieldValues> {
  readonly form: Form<Values>;
  readonly name: FieldPath<Values>;
}

interface FormField<Value> {
  readonly value: Value;
  readonly onChange: ControllerRenderProps["onChange"];
  readonly error: string | undefined;
  /** Lets the form focus the first invalid input. */
  readonly registerInput: RefCallBack;
}

/** Binds any control to one value of a form. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>>(
  form: Form<Values>,
  name: Name,
): FormField<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    registerInput: field.ref,
  };
}
