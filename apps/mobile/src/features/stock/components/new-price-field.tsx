import { Button } from "@ridgeboard/ui/components/button";
import { Text } from "@ridgeboard/ui/components/text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormNumberField } from "../../../forms/form-fields";
import type { Form } from "../../../forms/use-schema-form";
import { useFormat } from "../../../i18n/use-format";
import { useCompany } from "../../../state/use-session";
import type { StockFormValues, StockLineValues } from "../stock-form";

interface NewPriceFieldProps {
  readonly form: Form<StockFormValues>;
  readonly line: StockLineValues;
  readonly index: number;
}

/** Shows the current price, and a field only on request: most deliveries change no price. */
export function NewPriceField({ form, line, index }: NewPriceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { currency } = useCompany();
  const [isOpen, setIsOpen] = useState(line.unitPrice !== "");
  const { unit, unitPrice } = line.material;
  const price = t("stock.receive.pricePerUnit", { price: formatMoney(unitPrice), unit });

  if (isOpen) {
    return (
      <FormNumberField
        form={form}
        name={`lines.${index}.unitPrice`}
        label={t("stock.receive.newPrice")}
        hint={t("stock.receive.newPriceHint", { price })}
        unit={currency}
        autoFocus={line.unitPrice === ""}
        onSubmitEditing={undefined}
      />
    );
  }
  return (
    <View className="mt-auto flex-row flex-wrap items-center justify-between">
      <Text tone="muted" isTabular>
        {price}
      </Text>
      <Button
        variant="ghost"
        size="compact"
        label={t("stock.receive.changePrice")}
        onPress={() => setIsOpen(true)}
      />
    </View>
  );
}
