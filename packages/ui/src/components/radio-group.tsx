import type { ReactElement } from "react";
import { View } from "react-native";

import type { Option } from "../internal/fields/option";
import { ChoiceRow } from "./choice-row";
import { Field, type FieldTextProps } from "./field";

export interface RadioOption<Value extends string> extends Option<Value> {
  readonly description?: string;
  readonly isDisabled?: boolean;
}

interface RadioGroupProps<Value extends string> extends FieldTextProps {
  readonly options: readonly RadioOption<Value>[];
  readonly value: NoInfer<Value> | "" | null | undefined;
  readonly onChange: (value: Value) => void;
}

/** A single choice with all of its options on show. */
export function RadioGroup<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: RadioGroupProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="gap-2">
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            kind="radio"
            label={option.label}
            description={option.description}
            isDisabled={option.isDisabled}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
