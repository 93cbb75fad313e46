import { Columns } from "@ridgeboard/ui/components/columns";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { FilterChips } from "@ridgeboard/ui/components/filter-chips";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Section } from "@ridgeboard/ui/components/section";
import { useIsWide } from "@ridgeboard/ui/theme";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryPlaceholder } from "../../components/query-state";
import { RecordPage } from "../../components/record-page";
import { WriteIconButton } from "../../components/write-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { PrintLabelButton } from "../labels";
import { BarcodesSection } from "../scanning";
import { HistoryEntryRow } from "./components/history-entry-row";
import { MaterialActionsMenu } from "./components/material-actions-menu";
import { MaterialJobsSection } from "./components/material-jobs-section";
import { MaterialSummary } from "./components/material-summary";
import { StockLevelsSection } from "./components/stock-levels-section";
import { StockOperationButtons } from "./components/stock-operation-buttons";
import { useHistoryColumns } from "./use-history-columns";
import { useMaterialDetailController } from "./use-material-detail-controller";

export function MaterialDetailScreen({
  materialId,
}: {
  readonly materialId: string;
}): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const controller = useMaterialDetailController(materialId);
  const { materialQuery, canEdit } = controller;
  const material = materialQuery.data;
  const historyColumns = useHistoryColumns(material?.unit ?? "");

  if (material === undefined) {
    return (
      <>
        <ScreenHeader title={t("inventory.detail.title")} />
        <Screen>
          <QueryPlaceholder query={materialQuery} />
        </Screen>
      </>
    );
  }

  const warehouseFilters = [
    { value: undefined, label: t("inventory.allWarehouses") },
    ...material.stock.map((level) => ({ value: level.warehouseId, label: level.warehouseName })),
  ];
  const barcodesSection = controller.barcodes && (
    <BarcodesSection material={material} barcodes={controller.barcodes} />
  );

  return (
    <>
      <ScreenHeader
        title={t("inventory.detail.title")}
        actions={
          <>
            <PrintLabelButton type="material" id={materialId} />
            {canEdit && (
              <WriteIconButton
                icon="edit-2"
                tone="accent"
                label={t("inventory.edit")}
                onPress={() =>
                  router.push({ pathname: "/inventory/[id]/edit", params: { id: materialId } })
                }
              />
            )}
            <MaterialActionsMenu material={material} />
          </>
        }
      />
      <RecordPage
        header={
          <View className="gap-6">
            <Columns
              start={
                <>
                  <View className="gap-2">
                    <MaterialSummary material={material} />
                    {canEdit && (
                      <StockOperationButtons
                        material={material}
                        warehouseCount={controller.warehouseCount}
                      />
                    )}
                  </View>
                  {isWide && barcodesSection}
                </>
              }
              end={
                <>
                  <StockLevelsSection material={material} />
                  <MaterialJobsSection jobs={controller.jobs} unit={material.unit} />
                  {!isWide && barcodesSection}
                </>
              }
            />
            <Section title={t("inventory.history.title")}>
              {material.stock.length > 1 && (
                <FilterChips
                  label={t("common.fields.warehouse")}
                  options={warehouseFilters}
                  value={controller.historyWarehouseId}
                  onChange={controller.setHistoryWarehouseId}
                />
              )}
            </Section>
          </View>
        }
        history={controller.history}
        columns={historyColumns}
        renderCard={(entry) => <HistoryEntryRow entry={entry} unit={material.unit} />}
        empty={<EmptyState title={t("inventory.history.empty")} />}
      />
    </>
  );
}
