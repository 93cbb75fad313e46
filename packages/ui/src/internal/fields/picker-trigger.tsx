import { useId, type ReactElement } from "react";

import { Field, type FieldTextProps } from "../../components/field";
import { Icon, type IconName } from "../../components/icon";
import { Pressable } from "../../components/pressable";
import { Text } from "../../components/text";
import { getFieldBoxClasses } from "./field-box";

interface PickerTriggerProps extends FieldTextProps {
  readonly valueText: string | undefined;
  readonly placeholder?: string;
  readonly icon: IconName;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

/** A field that shows the chosen value and opens a picker when pressed. */
export function PickerTrigger({
  valueText,
  placeholder,
  icon,
  isDisabled,
  onPress,
  ...fieldProps
}: PickerTriggerProps): ReactElement {
  const valueId = useId();
  const messageId = useId();
  const message = fieldProps.error || fieldProps.hint;

  return (
    <Field {...fieldProps} messageId={messageId}>
      <Pressable
        aria-label={fieldProps.label}
        aria-haspopup="dialog"
        aria-describedby={message ? `${valueId} ${messageId}` : valueId}
        accessibilityValue={{ text: valueText }}
        accessibilityHint={message}
        isDisabled={isDisabled}
        onPress={onPress}
        className={getFieldBoxClasses({
          isInvalid: Boolean(fieldProps.error),
          className: "gap-2 px-3 py-2",
        })}
      >
        <Text id={valueId} tone={valueText ? "neutral" : "muted"} className="flex-1">
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} tone="muted" />
      </Pressable>
    </Field>
  );
}
