import { type Material, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import type { Sort } from "@ridgeboard/ui/components/data-list";
import { router } from "expo-router";

import { type ApiList, useApiList } from "../../api/use-api-list";
import { useUrlFilters } from "../../navigation/use-url-filters";
import { useUrlSort } from "../../navigation/use-url-sort";
import { useCanCall } from "../../state/use-session";

export interface MaterialListFilters {
  readonly searchText: string;
  readonly setSearchText: (text: string) => void;
  readonly warehouseId: string | undefined;
  readonly setWarehouseId: (warehouseId: string | undefined) => void;
  readonly isLowStockOnly: boolean;
  readonly setIsLowStockOnly: (isLowStockOnly: boolean) => void;
}

interface MaterialListController {
  readonly list: ApiList<Material>;
  readonly filters: MaterialListFilters;
  /** False for the low-stock filter without a search, whose empty list means that no stock is low. */
  readonly isFiltered: boolean;
  readonly sort: Sort;
  readonly setSort: (sort: Sort) => void;
  readonly canAdd: boolean;
  readonly openAddForm: () => void;
  readonly openMaterial: (material: Material) => void;
}

export function useMaterialListController(): MaterialListController {
  const { filters, setFilters, searchText, setSearchText } = useUrlFilters(
    materialRoutes.listMaterials.query,
  );
  const { sort, setSort } = useUrlSort(materialRoutes.listMaterials.query);
  const list = useApiList(materialRoutes.listMaterials, { query: filters });
  const canAdd = useCanCall(materialRoutes.createMaterial);
  const { q, warehouseId, lowStock = false } = filters;

  return {
    list,
    filters: {
      searchText,
      setSearchText,
      warehouseId,
      setWarehouseId: (id) => setFilters({ warehouseId: id }),
      isLowStockOnly: lowStock,
      setIsLowStockOnly: (isOn) => setFilters({ lowStock: isOn || undefined }),
    },
    isFiltered: Boolean(q) || (warehouseId !== undefined && !lowStock),
    sort,
    setSort,
    canAdd,
    openAddForm: () => router.push("/inventory/new"),
    openMaterial: ({ id }) => router.push({ pathname: "/inventory/[id]", params: { id } }),
  };
}
