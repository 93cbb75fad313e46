import { isCalendarDate } from "@ridgeboard/domain/dates/calendar-date";
import { useId, useState, type ReactElement } from "react";
import { View } from "react-native";

import { Field } from "../../components/field";
import { Icon } from "../../components/icon";
import { Text } from "../../components/text";
import type { DateFieldProps } from "./date-field-props";
import { getFieldBoxClasses } from "./field-box";

// Without a maximum, browsers accept six-digit years.
const LATEST_DATE = "9999-12-31";

/**
 * A date input follows the browser's locale and not the app's, so the formatted value covers it
 * until it has focus.
 */
export function DateField({
  value,
  onChange,
  formatValue,
  minimum,
  maximum,
  placeholder,
  isDisabled = false,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(fieldProps.error);
  const valueText = isCalendarDate(value) ? formatValue(value) : value;

  return (
    <Field {...fieldProps} messageId={messageId}>
      <View
        aria-disabled={isDisabled}
        className={getFieldBoxClasses({ isFocused, isInvalid, isDisabled })}
      >
        <input
          type="date"
          aria-label={fieldProps.label}
          aria-invalid={isInvalid}
          aria-describedby={isInvalid || fieldProps.hint ? messageId : undefined}
          value={value}
          min={minimum}
          max={maximum || LATEST_DATE}
          disabled={isDisabled}
          onChange={(event) => onChange(event.target.value)}
          onClick={(event) => event.currentTarget.showPicker()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={`min-h-12 min-w-0 flex-1 cursor-pointer px-3 font-body text-base text-foreground outline-none dark:scheme-dark ${isFocused ? "" : "opacity-0"}`}
        />
        {!isFocused && (
          <View
            aria-hidden
            className="pointer-events-none absolute inset-0 flex-row items-center gap-2 px-3"
          >
            <Text tone={value ? "neutral" : "muted"} numberOfLines={1} className="flex-1">
              {valueText || placeholder}
            </Text>
            <Icon name="calendar" tone="muted" />
          </View>
        )}
      </View>
    </Field>
  );
}
