import { Banner } from "@ridgeboard/ui/components/banner";
import { Button } from "@ridgeboard/ui/components/button";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Section } from "@ridgeboard/ui/components/section";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DiscardDialog } from "../../../forms/discard-dialog";
import { FormFooter } from "../../../forms/form-footer";
import { MaterialPickerWithScanner } from "../../scanning";
import type { StockFormController } from "../use-stock-form-controller";
import { StockLine, type StockLineProps } from "./stock-line";

interface StockFormPageProps {
  readonly controller: StockFormController;
  /** The fields above the lines. */
  readonly fields: ReactNode;
  readonly getLineProps: StockLineProps["getLineProps"];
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
  const [overlay, setOverlay] = useState<"picker" | "discard" | null>(null);
  const { operation, form, warehouseId, materialIds, addMaterials } = controller;
  const hasLines = materialIds.length > 0;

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
            message={t("common.forms.draftRestored")}
            action={{ label: t("common.actions.startOver"), onPress: () => setOverlay("discard") }}
          />
        )}
        <View className="gap-4">{fields}</View>
        <Section
          title={t("stock.items")}
          description={hasLines ? undefined : t(`stock.${operation}.emptyLines`)}
        >
          {materialIds.map((materialId, index) => (
            <StockLine
              key={materialId}
              controller={controller}
              index={index}
              getLineProps={getLineProps}
            />
          ))}
        </Section>
        {hasLines && summary}
      </Screen>
      {overlay === "picker" && (
        <MaterialPickerWithScanner
          title={t("stock.addItems")}
          subtitle={controller.warehouseName}
          warehouseId={warehouseId || undefined}
          listsAllMaterials={operation === "receive"}
          searchesAllMaterials={operation === "count"}
          requiresStock={operation === "transfer"}
          addedIds={materialIds}
          onSelect={(material) => addMaterials([material])}
          onSelectAll={operation === "count" ? addMaterials : undefined}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === "discard" && (
        <DiscardDialog onDiscard={controller.startOver} onKeepEditing={() => setOverlay(null)} />
      )}
    </>
  );
}
