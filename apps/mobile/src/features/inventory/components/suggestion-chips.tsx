import { FilterChips } from "@ridgeboard/ui/components/filter-chips";
import type { ReactElement } from "react";
import { type FieldPathValue, type FieldValues, useWatch } from "react-hook-form";

import type { FormFieldProps } from "../../../forms/use-form-field";

interface SuggestionChipsProps<Values extends FieldValues> extends FormFieldProps<Values> {
  readonly label: string;
  readonly suggestions: readonly string[];
}

/** Fills a text field of the form with one tap. */
export function SuggestionChips<Values extends FieldValues>({
  form,
  name,
  label,
  suggestions,
}: SuggestionChipsProps<Values>): ReactElement {
  const value: string = useWatch({ control: form.control, name });

  function applySuggestion(text: string): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue(name, text as FieldPathValue<Values, typeof name>, options);
  }

  return (
    <FilterChips
      label={label}
      options={suggestions.map((text) => ({ value: text, label: text }))}
      value={value}
      onChange={applySuggestion}
    />
  );
}
