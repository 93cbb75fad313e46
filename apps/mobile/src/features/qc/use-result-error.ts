import { useFormState } from "react-hook-form";

import type { Form } from "../../forms/use-schema-form";
import type { ResultValues, ReviewValues } from "./review-form";

export interface ResultError {
  readonly itemId: string;
  readonly title: string;
  readonly field: "note" | "photoIds";
  readonly message: string;
}

const EDITABLE_FIELDS = ["note", "photoIds"] as const;

/** The first error among the notes and photos of `results`. */
export function useResultError(
  { control }: Form<ReviewValues>,
  results: readonly ResultValues[],
): ResultError | undefined {
  // setError mutates `errors`, which memoization would treat as unchanged.
  "use no memo";
  const { errors } = useFormState({ control });
  for (const [index, { itemId, title }] of results.entries()) {
    for (const field of EDITABLE_FIELDS) {
      const message = errors.results?.[index]?.[field]?.message;
      if (message) return { itemId, title, field, message };
    }
  }
  return undefined;
}
