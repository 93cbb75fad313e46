import type { WarehouseOption } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { Card } from "@ridgeboard/ui/components/card";
import { Section } from "@ridgeboard/ui/components/section";
import { Text } from "@ridgeboard/ui/components/text";
import { useHasLargeText } from "@ridgeboard/ui/theme";
import { type ReactElement, useEffect } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormNumberField } from "../../../forms/form-fields";
import type { Form } from "../../../forms/use-schema-form";
import { useFormat } from "../../../i18n/use-format";
import { MissingWarehouseBanner } from "../../warehouses";
import { buildStockLevelValues, type MaterialFormValues } from "../material-form";

interface StockLevelFieldsProps {
  readonly form: Form<MaterialFormValues>;
  readonly warehouses: readonly WarehouseOption[];
  readonly showsCurrentStock: boolean;
}

export function StockLevelFields({
  form,
  warehouses,
  showsCurrentStock,
}: StockLevelFieldsProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatQuantity } = useFormat();
  const { control, getValues } = form;
  const { append } = useFieldArray({ control, name: "stock" });
  const [levels, unit] = useWatch({ control, name: ["stock", "unit"] });

  // A warehouse that is added while the form is open gets its row.
  useEffect(() => {
    const listedIds = getValues("stock").map((level) => level.warehouseId);
    for (const warehouse of warehouses.filter(({ id }) => !listedIds.includes(id))) {
      append(buildStockLevelValues(warehouse), { shouldFocus: false });
    }
  }, [warehouses, getValues, append]);

  if (levels.length === 0)
    return <MissingWarehouseBanner message={t("inventory.form.noWarehouses")} />;
  return (
    <Section title={t("inventory.stockByWarehouse")} description={t("inventory.form.stockHint")}>
      {levels.map(({ warehouseId, warehouseName, expectedQuantity }, index) => (
        <Card key={warehouseId} role="group" aria-label={warehouseName}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="rowTitle">{warehouseName}</Text>
            {showsCurrentStock && (
              <Text variant="caption" tone="muted" isTabular>
                {t("inventory.form.currentStock", {
                  quantity: formatQuantity(expectedQuantity, unit),
                })}
              </Text>
            )}
          </View>
          <View className="flex-row flex-wrap gap-3">
            <View className={`max-w-full grow ${hasLargeText ? "basis-full" : "basis-36"}`}>
              <FormNumberField
                form={form}
                name={`stock.${index}.quantity`}
                label={t("inventory.quantity")}
                unit={unit}
              />
            </View>
            <View className="max-w-full grow basis-24">
              <FormNumberField
                form={form}
                name={`stock.${index}.minimumQuantity`}
                label={t("inventory.form.minimum")}
              />
            </View>
          </View>
        </Card>
      ))}
    </Section>
  );
}
