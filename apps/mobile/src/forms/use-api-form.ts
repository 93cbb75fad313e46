import type { RouteInput, RouteOutput } from "@ridgeboard/domain/api/route";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { FieldErrors } from "@ridgeboard/domain/errors/field-errors";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { isRetryableError } from "../api/network-error";
import { useApiMutation, type WriteRoute } from "../api/use-api-mutation";
import { getErrorText } from "../i18n/error-text";
import { type Form, useSchemaForm } from "./use-schema-form";

type FormRoute = WriteRoute & { readonly body: z.ZodType };

interface ApiFormOptions<Route extends FormRoute, Values> {
  /** Name each value as the route's body does, so that its errors appear beside its field. */
  readonly defaultValues: Values;
  /** Runs before validation, so a number may still be text that is no decimal. */
  readonly toInput: (values: Values) => RouteInput<Route>;
  /** An asynchronous step after validation. It fails by rejecting with a field error. */
  readonly prepareInput?: (input: RouteInput<Route>) => Promise<RouteInput<Route>>;
  /** The form stays busy until a returned promise settles, and shows its rejection. */
  readonly onSuccess: (data: RouteOutput<Route>, values: Values) => unknown;
  readonly onError?: (error: Error) => void;
  /** Validates the body in place of the route's schema, where the app asks more than the API. */
  readonly schema?: z.ZodType;
  /** See useApiMutation. */
  readonly idempotencyKey?: string;
}

export interface ApiForm<Values extends FieldValues> extends Form<Values> {
  /** The last failure, for a screen that treats an error code specially. */
  readonly error: Error | null;
  readonly clearError: () => void;
}

/** A form that is validated by the route's own body schema and submitted to that route. */
export function useApiForm<Route extends FormRoute, Values extends FieldValues>(
  route: Route,
  {
    defaultValues,
    toInput,
    prepareInput,
    onSuccess,
    onError,
    schema = route.body,
    idempotencyKey,
  }: ApiFormOptions<Route, Values>,
): ApiForm<Values> {
  // The form and the mutation refer to each other, which the React Compiler cannot order.
  "use no memo";
  const { t } = useTranslation();
  const form: Form<Values> = useSchemaForm(schema, {
    defaultValues,
    toSchemaInput: (values) => (toInput(values) as { readonly body?: unknown }).body,
    onSubmit: (values) => {
      if (!prepareInput) return mutation.send(toInput(values));
      return prepareInput(toInput(values)).then(mutation.send, (error: Error) =>
        form.showFieldErrors(getFieldErrors(error)),
      );
    },
  });
  const mutation = useApiMutation(route, {
    errorDisplay: "inline",
    idempotencyKey,
    onSuccess: (data) => {
      const values = form.getValues();
      // Marks the values as saved, so that leaving the screen asks no question.
      form.reset(values, { keepValues: true });
      return onSuccess(data, values);
    },
    onError: (error) => {
      form.showFieldErrors(getFieldErrors(error));
      onError?.(error);
    },
  });

  const { error } = mutation;
  const isFormLevelError = error !== null && Object.keys(getFieldErrors(error)).length === 0;
  return {
    ...form,
    error,
    clearError: mutation.clearError,
    isSubmitting: form.isSubmitting || mutation.isPending,
    errorText: form.errorText ?? (isFormLevelError ? getErrorText(t, error) : null),
    canRetry: isRetryableError(error),
  };
}

function getFieldErrors(error: Error): FieldErrors {
  return (error instanceof ApiError && error.fields) || {};
}
