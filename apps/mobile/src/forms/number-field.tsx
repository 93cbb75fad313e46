import {
  addDecimals,
  compareDecimals,
  getSmallerDecimal,
  isDecimal,
  MAX_QUANTITY,
} from "@ridgeboard/domain/numbers/decimal";
import { parseTypedNumber } from "@ridgeboard/domain/numbers/parse-number";
import { formatEditableNumber } from "@ridgeboard/locales/format-number";
import { inflectUnit } from "@ridgeboard/locales/inflect-unit";
import { Button } from "@ridgeboard/ui/components/button";
import { QuantityStepper } from "@ridgeboard/ui/components/quantity-stepper";
import { TextField, type TextFieldProps } from "@ridgeboard/ui/components/text-field";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePreferences } from "../state/use-preferences";

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  "onChange" | "onChangeText" | "suffix" | "isPassword"
> {
  /**
   * A canonical decimal such as "2.5", however it was typed. Text that is empty, ambiguous or no
   * number is passed on unchanged for the schema to reject, so check `isDecimal` before arithmetic.
   */
  readonly value: string;
  readonly onChange: (value: string) => void;
  /** A unit or a currency code. */
  readonly unit?: string;
  readonly hasStepper?: boolean;
  /** Limits the stepper's plus button, not typing. */
  readonly stepperMaximum?: string;
}

export function NumberField({
  value,
  onChange,
  unit,
  hasStepper = false,
  stepperMaximum = MAX_QUANTITY,
  ...props
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const [typedText, setTypedText] = useState("");
  // The text stays as typed ("2," or "2.50") for as long as it still means `value`.
  const text = toFieldValue(typedText) === value ? typedText : formatEditableNumber(value, locale);
  const parsed = parseTypedNumber(text);
  const unitText = unit && isDecimal(value) ? inflectUnit(unit, value) : unit;

  function handleTextChange(nextText: string): void {
    setTypedText(nextText);
    onChange(toFieldValue(nextText));
  }

  function stepValue(step: "1" | "-1"): void {
    const sum = addDecimals(isDecimal(value) ? value : "0", step);
    onChange(compareDecimals(sum, "0") < 0 ? "0" : getSmallerDecimal(sum, stepperMaximum));
  }

  const inputProps = {
    ...props,
    value: text,
    error: parsed.kind === "ambiguous" ? t("common.forms.ambiguousNumber") : props.error,
    onChangeText: handleTextChange,
  };

  return (
    <View className="gap-2">
      {hasStepper ? (
        <QuantityStepper
          {...inputProps}
          unit={unitText}
          onIncrease={() => stepValue("1")}
          onDecrease={() => stepValue("-1")}
        />
      ) : (
        <TextField inputMode="decimal" autoComplete="off" isLtr {...inputProps} suffix={unitText} />
      )}
      {parsed.kind === "ambiguous" && (
        <View className="flex-row flex-wrap gap-2">
          {[parsed.asThousands, parsed.asDecimal].map((reading) => (
            <Button
              key={reading}
              variant="secondary"
              label={formatEditableNumber(reading, locale)}
              onPress={() => onChange(reading)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function toFieldValue(text: string): string {
  const parsed = parseTypedNumber(text);
  return parsed.kind === "number" ? parsed.value : text.trim();
}
