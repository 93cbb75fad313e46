import { useId, type ReactElement } from "react";
import { View } from "react-native";

import { InputBox, type InputProps } from "../internal/fields/input-box";
import { useLabels } from "../internal/labels";
import { Field } from "./field";
import { IconButton } from "./icon-button";

export interface QuantityStepperProps extends Omit<
  InputProps,
  "appearance" | "isLtr" | "isMultiline" | "suffix" | "trailing"
> {
  readonly onIncrease: () => void;
  readonly onDecrease: () => void;
  readonly unit?: string;
}

/** A typed quantity between minus and plus buttons. The caller parses and steps the text. */
export function QuantityStepper({
  onIncrease,
  onDecrease,
  unit,
  isLabelHidden,
  ...props
}: QuantityStepperProps): ReactElement {
  const labels = useLabels();
  const messageId = useId();

  return (
    <Field
      label={props.label}
      isLabelHidden={isLabelHidden}
      hint={props.hint}
      error={props.error}
      messageId={messageId}
    >
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="minus"
          variant="secondary"
          label={labels.decrease}
          isDisabled={props.isDisabled}
          onPress={onDecrease}
        />
        <View className="flex-1">
          <InputBox
            inputMode="decimal"
            autoComplete="off"
            selectTextOnFocus
            {...props}
            appearance="quantity"
            suffix={unit}
            messageId={messageId}
          />
        </View>
        <IconButton
          icon="plus"
          variant="secondary"
          label={labels.increase}
          isDisabled={props.isDisabled}
          onPress={onIncrease}
        />
      </View>
    </Field>
  );
}
