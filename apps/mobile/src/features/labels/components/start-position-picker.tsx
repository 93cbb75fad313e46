import { LABEL_SHEETS } from "@ridgeboard/domain/labels/label-sheets";
import type { PaperSize } from "@ridgeboard/domain/printing/paper-size";
import { Field } from "@ridgeboard/ui/components/field";
import { Pressable } from "@ridgeboard/ui/components/pressable";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsRtl } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";

interface StartPositionPickerProps {
  readonly paperSize: PaperSize;
  readonly value: number;
  readonly onChange: (position: number) => void;
}

/** A picture of the physical sheet, so it runs left to right in both languages. */
export function StartPositionPicker({
  paperSize,
  value,
  onChange,
}: StartPositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  const isRtl = useIsRtl();
  const { rowCount, columnCount } = LABEL_SHEETS[paperSize];
  const rows = Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_column, columnIndex) => rowIndex * columnCount + columnIndex + 1,
    ),
  );

  return (
    <Field label={t("labels.startPosition")}>
      <View
        role="radiogroup"
        aria-label={t("labels.startPosition")}
        className="gap-1 rounded-xl bg-surface p-2"
      >
        {rows.map((positions, rowIndex) => (
          <View key={rowIndex} className={isRtl ? "flex-row-reverse gap-1" : "flex-row gap-1"}>
            {positions.map((position) => (
              <Pressable
                key={position}
                role="radio"
                aria-label={t("labels.position", { position })}
                aria-checked={position === value}
                className={`min-h-12 flex-1 items-center justify-center rounded-lg ${getCellClasses(position, value)}`}
                onPress={() => onChange(position)}
              >
                <Text variant="label" tone={position === value ? "accent" : "muted"}>
                  {formatInteger(position)}
                </Text>
              </Pressable>
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}

function getCellClasses(position: number, startPosition: number): string {
  if (position < startPosition) return "border border-dashed border-control";
  if (position === startPosition) return "border-2 border-accent-text bg-accent-tint";
  return "border border-border bg-card";
}
