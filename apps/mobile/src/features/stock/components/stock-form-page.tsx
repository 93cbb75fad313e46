import { Banner } from "@ridgeboard/ui/components/banner";
import { Button } from "@ridgeboard/ui/components/button";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Section } from "@ridgeboard/ui/components/section";
import { type ComponentProps, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DiscardDialog } from "../../../forms/discard-dialog";
import { FormFooter } from "../../../forms/form-footer";
import { useFormat } from "../../../i18n/use-format";
import { MaterialLine, MaterialPicker } from "../../inventory";
import { getKnownStock, type StockLineValues } from "../stock-form";
import type { StockFormController } from "../use-stock-form-controller";

type LineProps = Pick<
  ComponentProps<typeof MaterialLine>,
  "label" | "stepperMaximum" | "badge" | "children"
>;

interface StockFormPageProps {
  readonly controller: StockFormController;
  /** The fields above the lines. */
  readonly fields: ReactNode;
  readonly getLineProps: (line: StockLineValues, index: number) => LineProps;
  /** Shown under the lines once there are any. */
  readonly summary?: ReactNode;
}

export function StockFormPage({
  controller,
  fields,
  getLineProps,
  summary,
}: StockFormPageProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const [overlay, setOverlay] = useState<"picker" | "discard" | null>(null);
  const { operation, form, warehouseId } = controller;
  const { lines } = controller.values;
  const hasLines = lines.length > 0;

  function describeStock(line: StockLineValues): string | undefined {
    if (warehouseId === "") return undefined;
    const quantity = formatQuantity(getKnownStock(line, warehouseId), line.material.unit);
    return t("stock.lineDescription", { sku: line.material.sku, quantity });
  }

  const addButton = (
    <Button
      variant={hasLines ? "secondary" : "primary"}
      icon="plus"
      label={t("stock.addItems")}
      isDisabled={form.isSubmitting}
      onPress={() => setOverlay("picker")}
    />
  );

  return (
    <>
      <Screen
        footer={
          hasLines ? (
            <FormFooter form={form} submitLabel={t(`stock.${operation}.submit`)}>
              {addButton}
            </FormFooter>
          ) : (
            addButton
          )
        }
      >
        {controller.offersStartOver && (
          <Banner
            tone="accent"
            message={t("stock.draftRestored")}
            action={{ label: t("stock.startOver"), onPress: () => setOverlay("discard") }}
          />
        )}
        <View className="gap-4">{fields}</View>
        <Section
          title={t("stock.items")}
          description={hasLines ? undefined : t(`stock.${operation}.emptyLines`)}
        >
          {lines.map((line, index) => (
            <MaterialLine
              key={line.material.id}
              form={form}
              name={`lines.${index}.quantity`}
              material={line.material}
              description={describeStock(line) ?? line.material.sku}
              onRemove={() => controller.removeLine(index)}
              {...getLineProps(line, index)}
            />
          ))}
        </Section>
        {hasLines && summary}
      </Screen>
      {overlay === "picker" && (
        <MaterialPicker
          title={t("stock.addItems")}
          subtitle={controller.warehouseName}
          warehouseId={warehouseId || undefined}
          listsAllMaterials={operation !== "transfer"}
          requiresStock={operation === "transfer"}
          addedIds={lines.map((line) => line.material.id)}
          onSelect={controller.addMaterial}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === "discard" && (
        <DiscardDialog onDiscard={controller.startOver} onKeepEditing={() => setOverlay(null)} />
      )}
    </>
  );
}
