import { useEffect } from "react";
import type { FieldValues } from "react-hook-form";

import type { Form } from "../../forms/use-schema-form";

/**
 * Resets an unedited form to `currentValues` when the data behind it has changed. Returns true for
 * an edited form, whose user has to decide what happens to the input.
 */
export function useFormSync<Values extends FieldValues>(
  { reset, isDirty, isSubmitting, canRetry }: Form<Values>,
  currentValues: Values,
  hasDataChanged: boolean,
): boolean {
  // A write without a reply may itself be the change, and its Retry must send the same body.
  const isOutdated = hasDataChanged && !isSubmitting && !canRetry;
  const shouldReset = isOutdated && !isDirty;

  useEffect(() => {
    if (shouldReset) reset(currentValues);
  }, [shouldReset, reset, currentValues]);

  return isOutdated && isDirty;
}
