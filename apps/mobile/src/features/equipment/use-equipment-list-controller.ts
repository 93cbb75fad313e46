import { booleanQueryField } from "@ridgeboard/domain/api/request-fields";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import {
  type Equipment,
  EQUIPMENT_STATUSES,
  type EquipmentStatus,
} from "@ridgeboard/domain/equipment/equipment-schemas";
import { hasPermission } from "@ridgeboard/domain/permissions/permissions";
import type { Sort } from "@ridgeboard/ui/components/data-list";

import { type ApiList, useApiList } from "../../api/use-api-list";
import { useUrlFilters } from "../../navigation/use-url-filters";
import { useUrlSort } from "../../navigation/use-url-sort";
import { useCanCall, useViewer } from "../../state/use-session";

const urlFiltersSchema = equipmentRoutes.listEquipment.query.extend({ mine: booleanQueryField });

export type ListFilter = "all" | "mine" | "overdue" | EquipmentStatus;

interface EquipmentListController {
  readonly list: ApiList<Equipment>;
  /** null when a link lists the equipment of another person. */
  readonly filter: ListFilter | null;
  readonly setFilter: (filter: ListFilter | null) => void;
  /** False when an empty list has its own explanation. */
  readonly isFiltered: boolean;
  readonly searchText: string;
  readonly setSearchText: (text: string) => void;
  readonly sort: Sort;
  readonly setSort: (sort: Sort) => void;
  readonly hasOpenRequests: boolean;
  readonly canViewAll: boolean;
  readonly canAdd: boolean;
  readonly canApprove: boolean;
}

export function useEquipmentListController(): EquipmentListController {
  const { userId, role } = useViewer();
  const canViewAll = hasPermission(role, "equipment", "view");
  const canAdd = useCanCall(equipmentRoutes.createEquipment);
  const canApprove = useCanCall(equipmentRoutes.approveRequest);
  const { filters, setFilters, searchText, setSearchText } = useUrlFilters(urlFiltersSchema);
  const { mine, ...listFilters } = filters;
  const query = mine || !canViewAll ? { ...listFilters, holderId: userId } : listFilters;
  const { sort, setSort } = useUrlSort(equipmentRoutes.listEquipment.query);
  const list = useApiList(equipmentRoutes.listEquipment, { query });
  const requests = useApiList(
    equipmentRoutes.listCheckoutRequests,
    { query: {} },
    { enabled: canApprove },
  );

  function getFilter(): ListFilter | null {
    if (query.holderId) return query.holderId === userId ? "mine" : null;
    return filters.overdue ? "overdue" : (filters.status ?? "all");
  }

  function setFilter(nextFilter: ListFilter | null): void {
    setFilters({
      holderId: undefined,
      mine: nextFilter === "mine" ? true : undefined,
      overdue: nextFilter === "overdue" ? true : undefined,
      status: EQUIPMENT_STATUSES.find((status) => status === nextFilter),
    });
  }

  const filter = getFilter();
  return {
    list,
    filter,
    setFilter,
    isFiltered: Boolean(filters.q) || (filter !== "all" && filter !== "mine"),
    searchText,
    setSearchText,
    sort,
    setSort,
    hasOpenRequests: canApprove && Boolean(requests.data?.length),
    canViewAll,
    canAdd,
    canApprove,
  };
}
