import { collectFieldErrors, type FieldErrors } from "@ridgeboard/domain/errors/field-errors";
import {
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  set,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { buildFieldMessages, UNMATCHED_ERROR_KEY } from "./field-messages";

type FormMethod =
  | "control"
  | "getValues"
  | "setValue"
  | "setError"
  | "setFocus"
  | "reset"
  | "trigger"
  | "subscribe";

export interface FormStatus {
  readonly submit: () => void;
  readonly isDirty: boolean;
  readonly isSubmitting: boolean;
  /** A failure that belongs to no field. FormErrorBanner shows it. */
  readonly errorText: string | null;
  readonly canRetry: boolean;
}

/**
 * `watch` and `formState` are left out because they go stale under the React Compiler. Read a
 * value with `useWatch({ control: form.control, name })`.
 */
export interface Form<Values extends FieldValues>
  extends FormStatus, Pick<UseFormReturn<Values>, FormMethod> {
  /** Shows a server's field errors beside the fields with the same paths. */
  readonly showFieldErrors: (fieldErrors: FieldErrors) => void;
}

interface SchemaFormOptions<Values> {
  /** Name each value as the schema does, and give every field one: "" for an empty field. */
  readonly defaultValues: Values;
  /** Builds what the schema validates. Defaults to the values themselves. */
  readonly toSchemaInput?: (values: Values) => unknown;
  readonly onSubmit: (values: Values) => unknown;
}

/** A validated form that sends nothing, such as a wizard step. See useApiForm for the others. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType,
  { defaultValues, toSchemaInput, onSubmit }: SchemaFormOptions<Values>,
): Form<Values> {
  // useForm returns one mutable object, which memoization would treat as unchanged.
  "use no memo";
  const { t } = useTranslation();
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values) => {
      const result = schema.safeParse(toSchemaInput ? toSchemaInput(values) : values);
      if (result.success) return { values, errors: {} };
      const errors = {};
      const fieldErrors = collectFieldErrors(result.error.issues);
      for (const { name, message } of buildFieldMessages(t, fieldErrors, values)) {
        set(errors, name, { type: "validate", message });
      }
      return { values: {}, errors };
    },
  });
  const { control, getValues, setValue, setError, setFocus, reset, trigger, subscribe } = form;
  const { errors, isDirty, isSubmitting } = form.formState;

  function showFieldErrors(fieldErrors: FieldErrors): void {
    buildFieldMessages(t, fieldErrors, getValues()).forEach(({ name, message }, index) =>
      setError(
        name as FieldPath<Values>,
        { type: "server", message },
        { shouldFocus: index === 0 },
      ),
    );
  }

  return {
    control,
    getValues,
    setValue,
    setError,
    setFocus,
    reset,
    trigger,
    subscribe,
    submit: () => void form.handleSubmit((values) => onSubmit(values))(),
    showFieldErrors,
    isDirty,
    isSubmitting,
    errorText: (errors[UNMATCHED_ERROR_KEY] as FieldError | undefined)?.message ?? null,
    canRetry: false,
  };
}
