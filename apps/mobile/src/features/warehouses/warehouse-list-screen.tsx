import { MAX_SEARCH_LENGTH } from "@ridgeboard/domain/api/pagination";
import type { Warehouse } from "@ridgeboard/domain/warehouses/warehouse-routes";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { SearchField } from "@ridgeboard/ui/components/search-field";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../api/use-write-guard";
import { AddButton } from "../../components/add-button";
import { PagedList } from "../../components/paged-list";
import { ScreenHeader } from "../../navigation/screen-header";
import { ArchiveWarehouseDialog } from "./components/archive-warehouse-dialog";
import { WarehouseActions } from "./components/warehouse-actions";
import { AddWarehouseDialog, EditWarehouseDialog } from "./components/warehouse-form-dialogs";
import { useWarehouseListController } from "./use-warehouse-list-controller";

interface WarehouseListScreenProps {
  readonly isAddRequested: boolean;
}

export function WarehouseListScreen({ isAddRequested }: WarehouseListScreenProps): ReactElement {
  const { t } = useTranslation();
  const { getWriteProps } = useWriteGuard();
  const controller = useWarehouseListController(isAddRequested);
  const { canAdd, canEdit, canArchive, dialog, openDialog, closeDialog } = controller;
  const openAddDialog = (): void => openDialog({ kind: "add" });

  function renderActions(warehouse: Warehouse): ReactElement {
    return (
      <WarehouseActions
        name={warehouse.name}
        onEdit={canEdit ? () => openDialog({ kind: "edit", warehouse }) : undefined}
        onArchive={canArchive ? () => openDialog({ kind: "archive", warehouse }) : undefined}
      />
    );
  }

  const columns: Column<Warehouse>[] = [
    { key: "name", title: t("common.fields.name"), isSortable: true, render: ({ name }) => name },
    {
      key: "location",
      title: t("warehouses.location"),
      isSortable: true,
      render: ({ location }) => location,
    },
    {
      key: "actions",
      title: t("common.fields.actions"),
      width: 128,
      align: "end",
      render: renderActions,
    },
  ];

  return (
    <>
      <ScreenHeader
        title={t("common.navigation.warehouses")}
        actions={canAdd && <AddButton label={t("warehouses.add")} onPress={openAddDialog} />}
      />
      <PagedList
        list={controller.list}
        isFiltered={controller.isFiltered}
        header={
          <SearchField
            label={t("warehouses.search")}
            maxLength={MAX_SEARCH_LENGTH}
            value={controller.searchText}
            onChangeText={controller.setSearchText}
          />
        }
        columns={columns}
        sort={controller.sort}
        onSortChange={controller.setSort}
        renderCard={(warehouse) => (
          <ListRow
            title={warehouse.name}
            subtitle={warehouse.location}
            actions={renderActions(warehouse)}
          />
        )}
        empty={
          <EmptyState
            icon="map-pin"
            title={t("warehouses.emptyTitle")}
            message={t("warehouses.emptyMessage")}
            action={
              canAdd
                ? { label: t("warehouses.addFirst"), ...getWriteProps(openAddDialog) }
                : undefined
            }
          />
        }
      />
      {dialog?.kind === "add" && <AddWarehouseDialog onClose={closeDialog} />}
      {dialog?.kind === "edit" && (
        <EditWarehouseDialog warehouse={dialog.warehouse} onClose={closeDialog} />
      )}
      {dialog?.kind === "archive" && (
        <ArchiveWarehouseDialog warehouse={dialog.warehouse} onClose={closeDialog} />
      )}
    </>
  );
}
