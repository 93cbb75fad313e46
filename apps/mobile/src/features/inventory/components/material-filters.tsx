import { MAX_SEARCH_LENGTH } from "@ridgeboard/domain/api/pagination";
import { Checkbox } from "@ridgeboard/ui/components/checkbox";
import { SearchField } from "@ridgeboard/ui/components/search-field";
import { SelectField } from "@ridgeboard/ui/components/select-field";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useWarehouseOptions } from "../../../api/use-warehouse-options";
import type { MaterialListFilters } from "../use-material-list-controller";

export function MaterialFilters({
  filters,
}: {
  readonly filters: MaterialListFilters;
}): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { options } = useWarehouseOptions();
  return (
    <View className={isWide ? "flex-row items-center gap-2" : "gap-2"}>
      <View className={isWide ? "flex-1" : undefined}>
        <SearchField
          label={t("inventory.search")}
          maxLength={MAX_SEARCH_LENGTH}
          value={filters.searchText}
          onChangeText={filters.setSearchText}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className={isWide ? "w-56" : "max-w-full grow basis-36"}>
          <SelectField
            label={t("common.fields.warehouse")}
            isLabelHidden
            options={[{ value: "", label: t("inventory.allWarehouses") }, ...options]}
            value={filters.warehouseId ?? ""}
            onChange={(warehouseId) => filters.setWarehouseId(warehouseId || undefined)}
          />
        </View>
        <Checkbox
          label={t("inventory.lowStock")}
          isChecked={filters.isLowStockOnly}
          onChange={filters.setIsLowStockOnly}
        />
      </View>
    </View>
  );
}
