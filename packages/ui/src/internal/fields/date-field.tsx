import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";

import { Button } from "../../components/button";
import { Sheet } from "../../components/sheet";
import { useThemeColors } from "../../theme/colors";
import { useIsRtl } from "../../theme/layout";
import { useLabels } from "../labels";
import { clampCalendarDate, toCalendarDate, toLocalDate } from "../local-date";
import type { DateFieldProps } from "./date-field-props";
import { PickerTrigger } from "./picker-trigger";

/** Opens the system's date dialog on Android, and the system's calendar in a Sheet on iOS. */
export function DateField({
  value,
  onChange,
  formatValue,
  minimum,
  maximum,
  isClearable = false,
  ...props
}: DateFieldProps): ReactElement {
  const labels = useLabels();
  const colors = useThemeColors();
  const pickerLocale = useIsRtl() ? "ar" : "en";
  const [draftDate, setDraftDate] = useState<string | null>(null);
  const limits = {
    minimumDate: minimum ? toLocalDate(minimum) : undefined,
    maximumDate: maximum ? toLocalDate(maximum) : undefined,
  };

  function commitDate(calendarDate: string): void {
    setDraftDate(null);
    onChange(calendarDate);
  }

  function openPicker(): void {
    const initialDate = clampCalendarDate(value || toCalendarDate(new Date()), minimum, maximum);
    if (Platform.OS !== "android") {
      setDraftDate(initialDate);
      return;
    }
    DateTimePickerAndroid.open({
      ...limits,
      mode: "date",
      value: toLocalDate(initialDate),
      positiveButton: { label: labels.done },
      negativeButton: { label: labels.cancel },
      neutralButton: isClearable ? { label: labels.clear } : undefined,
      onValueChange: (_event, date) => commitDate(toCalendarDate(date)),
      onNeutralButtonPress: () => commitDate(""),
    });
  }

  return (
    <>
      <PickerTrigger
        {...props}
        icon="calendar"
        valueText={value ? formatValue(value) : undefined}
        onPress={openPicker}
      />
      {draftDate !== null && (
        <Sheet
          title={props.label}
          onClose={() => setDraftDate(null)}
          footer={
            <>
              {isClearable && (
                <Button variant="secondary" label={labels.clear} onPress={() => commitDate("")} />
              )}
              <Button label={labels.done} onPress={() => commitDate(draftDate)} />
            </>
          }
        >
          <View className="items-center">
            <DateTimePicker
              {...limits}
              mode="date"
              display="inline"
              locale={pickerLocale}
              accentColor={colors.accentText}
              value={toLocalDate(draftDate)}
              onValueChange={(_event, date) => setDraftDate(toCalendarDate(date))}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
