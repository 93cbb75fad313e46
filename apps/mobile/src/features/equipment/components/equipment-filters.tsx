import { MAX_SEARCH_LENGTH } from "@ridgeboard/domain/api/pagination";
import { EQUIPMENT_STATUSES } from "@ridgeboard/domain/equipment/equipment-schemas";
import { FilterChips } from "@ridgeboard/ui/components/filter-chips";
import { SearchField } from "@ridgeboard/ui/components/search-field";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListFilter } from "../use-equipment-list-controller";

interface EquipmentFiltersProps {
  readonly filter: ListFilter | null;
  readonly searchText: string;
  readonly onFilterChange: (filter: ListFilter | null) => void;
  readonly onSearchTextChange: (text: string) => void;
}

export function EquipmentFilters({
  filter,
  searchText,
  onFilterChange,
  onSearchTextChange,
}: EquipmentFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={t("equipment.list.search")}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={onSearchTextChange}
      />
      <FilterChips<ListFilter | null>
        label={t("equipment.list.filter")}
        value={filter}
        onChange={onFilterChange}
        options={[
          { value: "all", label: t("equipment.list.all") },
          { value: "mine", label: t("equipment.list.mine") },
          ...EQUIPMENT_STATUSES.map((value) => ({
            value,
            label: t(`equipment.statuses.${value}`),
          })),
          { value: "overdue", label: t("equipment.usageStates.overdue") },
        ]}
      />
    </>
  );
}
