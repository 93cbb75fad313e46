import { sumDecimals } from "@ridgeboard/domain/numbers/decimal";
import { Card } from "@ridgeboard/ui/components/card";
import { DetailRow } from "@ridgeboard/ui/components/detail-row";
import { Divider } from "@ridgeboard/ui/components/divider";
import { Section } from "@ridgeboard/ui/components/section";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormTextField } from "../../../forms/form-fields";
import type { Form } from "../../../forms/use-schema-form";
import { useFormat } from "../../../i18n/use-format";
import { formatQuantityChange, SuggestionChips } from "../../inventory";
import { listCountDifferences, type StockFormValues } from "../stock-form";

interface CountDifferencesProps {
  readonly form: Form<StockFormValues>;
  readonly warehouseId: string;
}

/** What saving the count will change, and the reason for it. */
export function CountDifferences({
  form,
  warehouseId,
}: CountDifferencesProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormat();
  const lines = useWatch({ control: form.control, name: "lines" });
  const differences = listCountDifferences(lines, warehouseId);
  if (differences.length === 0) return null;
  const netValue = sumDecimals(differences.map((difference) => difference.value));

  return (
    <Section title={t("stock.count.differences")}>
      <Card role="group" aria-label={t("stock.count.differences")}>
        {differences.map(({ material, quantity }) => (
          <DetailRow
            key={material.id}
            label={material.name}
            value={formatQuantityChange(t, formatters, quantity, material.unit)}
          />
        ))}
        <Divider />
        <DetailRow label={t("stock.count.netValue")} value={formatters.formatMoney(netValue)} />
      </Card>
      <View className="gap-1 pt-2">
        <FormTextField form={form} name="reason" label={t("stock.count.reason")} />
        <SuggestionChips
          form={form}
          name="reason"
          label={t("stock.count.reasonSuggestions")}
          suggestions={Object.values(t("stock.count.reasons", { returnObjects: true }))}
        />
      </View>
    </Section>
  );
}
