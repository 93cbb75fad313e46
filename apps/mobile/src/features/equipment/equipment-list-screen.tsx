import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { importRoutes } from "@ridgeboard/domain/imports/import-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../api/use-write-guard";
import { ActionsMenu, type MenuAction } from "../../components/actions-menu";
import { AddButton } from "../../components/add-button";
import { PagedList } from "../../components/paged-list";
import { ScreenHeader } from "../../navigation/screen-header";
import { useCanCall } from "../../state/use-session";
import { usePrintLabelsAction } from "../labels";
import { useExportAction } from "../reports";
import { ScanButton } from "../scanning";
import { EquipmentFilters } from "./components/equipment-filters";
import { EquipmentRow } from "./components/equipment-row";
import { useEquipmentColumns } from "./components/use-equipment-columns";
import { useEquipmentListController } from "./use-equipment-list-controller";

export function EquipmentListScreen(): ReactElement {
  const { t } = useTranslation();
  const { getWriteProps } = useWriteGuard();
  const columns = useEquipmentColumns();
  const controller = useEquipmentListController();
  const { canAdd, canApprove, canViewAll, filter, hasOpenRequests } = controller;
  const canImport = useCanCall(importRoutes.importEquipment);
  const importAction = { label: t("imports.open"), ...getWriteProps(openImport) };
  const { exportAction, exportDialog } = useExportAction({ dataset: "equipment" });
  const printLabelsAction = usePrintLabelsAction("equipment");

  const menuActions: MenuAction[] = [
    {
      label: t("equipment.requests.title"),
      description: t("equipment.requests.description"),
      icon: "inbox",
      isVisible: canApprove,
      onPress: openRequests,
    },
    {
      ...importAction,
      description: t("imports.openDescription"),
      icon: "upload",
      isVisible: canImport,
    },
    printLabelsAction,
    exportAction,
  ];

  const header = (
    <>
      {hasOpenRequests && (
        <Banner
          tone="accent"
          icon="inbox"
          message={t("equipment.requests.waiting")}
          action={{ label: t("equipment.requests.review"), onPress: openRequests }}
        />
      )}
      <EquipmentFilters
        filter={filter}
        searchText={controller.searchText}
        onFilterChange={controller.setFilter}
        onSearchTextChange={controller.setSearchText}
      />
    </>
  );

  const emptyState =
    filter === "mine" ? (
      <EmptyState
        icon="tool"
        title={t("equipment.list.noneHeldTitle")}
        message={t("equipment.list.noneHeldMessage")}
      />
    ) : (
      <EmptyState
        icon="tool"
        title={t("equipment.list.emptyTitle")}
        message={t(canAdd ? "equipment.list.emptyMessage" : "equipment.list.emptyViewerMessage")}
        action={
          canAdd
            ? { label: t("equipment.list.addFirst"), ...getWriteProps(openAddForm) }
            : undefined
        }
        secondaryAction={canImport ? importAction : undefined}
      />
    );

  return (
    <>
      <ScreenHeader
        title={t(canViewAll ? "common.navigation.equipment" : "equipment.list.mine")}
        actions={
          <>
            <ScanButton />
            {canAdd && <AddButton label={t("equipment.form.add")} onPress={openAddForm} />}
            <ActionsMenu actions={menuActions} />
          </>
        }
      />
      <PagedList
        list={controller.list}
        isFiltered={controller.isFiltered}
        header={canViewAll && header}
        columns={columns}
        sort={controller.sort}
        onSortChange={controller.setSort}
        onRowPress={openEquipment}
        renderCard={(equipment) => (
          <EquipmentRow equipment={equipment} onPress={() => openEquipment(equipment)} />
        )}
        empty={emptyState}
      />
      {exportDialog}
    </>
  );
}

function openEquipment({ id }: Equipment): void {
  router.push(`/equipment/${id}`);
}

function openAddForm(): void {
  router.push("/equipment/new");
}

function openRequests(): void {
  router.push("/equipment/requests");
}

function openImport(): void {
  router.push("/equipment/import");
}
