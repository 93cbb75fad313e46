import { useEffectEvent, useLayoutEffect } from "react";
import type { FieldValues } from "react-hook-form";

import type { Form } from "../../forms/use-schema-form";

/** Calls `onChange` after a field changes, but not after a reset. */
export function useFormChanges<Values extends FieldValues>(
  { subscribe }: Form<Values>,
  onChange: (values: Values) => void,
): void {
  const handleChange = useEffectEvent(onChange);
  // A layout effect subscribes before the fields' own effects can change a value.
  useLayoutEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name !== undefined) handleChange(values);
        },
      }),
    [subscribe],
  );
}
