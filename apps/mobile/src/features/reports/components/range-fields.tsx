import { collectFieldErrors } from "@ridgeboard/domain/errors/field-errors";
import { type DateRange, dateRangeQuery } from "@ridgeboard/domain/reports/date-range";
import { DateField } from "@ridgeboard/ui/components/date-field";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getFieldErrorText } from "../../../i18n/error-text";
import { useFormat } from "../../../i18n/use-format";

const BOUNDS = ["from", "to"] as const;

export interface RangeInputProps {
  readonly range: DateRange;
  readonly onChange: (range: DateRange) => void;
}

export function RangeFields({ range, onChange }: RangeInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const errors = collectFieldErrors(dateRangeQuery.safeParse(range).error?.issues ?? []);

  return (
    <View className="flex-row flex-wrap gap-4">
      {BOUNDS.map((bound) => (
        <View key={bound} className="grow basis-36">
          <DateField
            label={t(`reports.range.${bound}`)}
            placeholder={t("reports.range.noLimit")}
            value={range[bound] ?? ""}
            error={errors[bound] && getFieldErrorText(t, errors[bound])}
            formatValue={formatCalendarDate}
            isClearable
            onChange={(date) => onChange({ ...range, [bound]: date || undefined })}
          />
        </View>
      ))}
    </View>
  );
}
