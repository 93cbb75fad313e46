import { importRoutes } from "@ridgeboard/domain/imports/import-routes";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../api/use-write-guard";
import { ActionsMenu } from "../../components/actions-menu";
import { AddButton } from "../../components/add-button";
import { PagedList } from "../../components/paged-list";
import { ScreenHeader } from "../../navigation/screen-header";
import { useCanCall } from "../../state/use-session";
import { useExportAction } from "../reports";
import { ScanButton } from "../scanning";
import { MaterialFilters } from "./components/material-filters";
import { MaterialRow } from "./components/material-row";
import { useInventoryActions } from "./use-inventory-actions";
import { useMaterialColumns } from "./use-material-columns";
import { useMaterialListController } from "./use-material-list-controller";

export function MaterialListScreen(): ReactElement {
  const { t } = useTranslation();
  const { getWriteProps } = useWriteGuard();
  const controller = useMaterialListController();
  const { filters, canAdd, openAddForm, openMaterial } = controller;
  const { exportAction, exportDialog } = useExportAction({
    dataset: "materials",
    warehouseId: filters.warehouseId,
  });
  const actions = [...useInventoryActions(filters.warehouseId), exportAction];
  const columns = useMaterialColumns(filters.warehouseId);
  const canImport = useCanCall(importRoutes.importMaterials);
  const importAction = {
    label: t("imports.open"),
    ...getWriteProps(() => router.push("/inventory/import")),
  };
  const addAction = { label: t("inventory.list.addFirst"), ...getWriteProps(openAddForm) };

  return (
    <>
      <ScreenHeader
        title={t("common.navigation.inventory")}
        actions={
          <>
            <ScanButton />
            {canAdd && <AddButton label={t("inventory.add")} onPress={openAddForm} />}
            <ActionsMenu actions={actions} />
          </>
        }
      />
      <PagedList
        list={controller.list}
        isFiltered={controller.isFiltered}
        header={<MaterialFilters filters={filters} />}
        columns={columns}
        sort={controller.sort}
        onSortChange={controller.setSort}
        onRowPress={openMaterial}
        renderCard={(material) => (
          <MaterialRow
            material={material}
            warehouseId={filters.warehouseId}
            onPress={() => openMaterial(material)}
          />
        )}
        empty={
          filters.isLowStockOnly ? (
            <EmptyState
              icon="check-circle"
              tone="success"
              title={t("inventory.list.noLowStockTitle")}
              message={t("inventory.list.noLowStockMessage")}
            />
          ) : (
            <EmptyState
              icon="package"
              title={t("inventory.list.emptyTitle")}
              message={t("inventory.list.emptyMessage")}
              action={canAdd ? addAction : undefined}
              secondaryAction={canImport ? importAction : undefined}
            />
          )
        }
      />
      {exportDialog}
    </>
  );
}
