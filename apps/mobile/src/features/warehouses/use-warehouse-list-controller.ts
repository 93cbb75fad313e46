import { type Warehouse, warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import type { Sort } from "@ridgeboard/ui/components/data-list";
import { router } from "expo-router";
import { useState } from "react";

import { type ApiList, useApiList } from "../../api/use-api-list";
import { useUrlFilters } from "../../navigation/use-url-filters";
import { useUrlSort } from "../../navigation/use-url-sort";
import { useCanCall } from "../../state/use-session";

type WarehouseDialog =
  { readonly kind: "add" } | { readonly kind: "edit" | "archive"; readonly warehouse: Warehouse };

interface WarehouseListController {
  readonly list: ApiList<Warehouse>;
  readonly isFiltered: boolean;
  readonly searchText: string;
  readonly setSearchText: (text: string) => void;
  readonly sort: Sort;
  readonly setSort: (sort: Sort) => void;
  readonly canAdd: boolean;
  readonly canEdit: boolean;
  readonly canArchive: boolean;
  readonly dialog: WarehouseDialog | null;
  readonly openDialog: (dialog: WarehouseDialog) => void;
  readonly closeDialog: () => void;
}

export function useWarehouseListController(isAddRequested: boolean): WarehouseListController {
  const { filters, searchText, setSearchText } = useUrlFilters(
    warehouseRoutes.listWarehouses.query,
  );
  const { sort, setSort } = useUrlSort(warehouseRoutes.listWarehouses.query);
  const list = useApiList(warehouseRoutes.listWarehouses, { query: filters });
  const canAdd = useCanCall(warehouseRoutes.createWarehouse);
  const canEdit = useCanCall(warehouseRoutes.updateWarehouse);
  const canArchive = useCanCall(warehouseRoutes.archiveWarehouse);
  const [dialog, setDialog] = useState<WarehouseDialog | null>(null);

  function closeDialog(): void {
    setDialog(null);
    if (isAddRequested) router.setParams({ create: undefined });
  }

  return {
    list,
    isFiltered: Boolean(filters.q),
    searchText,
    setSearchText,
    sort,
    setSort,
    canAdd,
    canEdit,
    canArchive,
    dialog: isAddRequested && canAdd ? { kind: "add" } : dialog,
    openDialog: setDialog,
    closeDialog,
  };
}
