import { MAX_SEARCH_LENGTH } from "@ridgeboard/domain/api/pagination";
import { type Material, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { getStockQuantity } from "@ridgeboard/domain/inventory/stock-rules";
import { isZero } from "@ridgeboard/domain/numbers/decimal";
import { Button } from "@ridgeboard/ui/components/button";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { SearchField } from "@ridgeboard/ui/components/search-field";
import { Sheet } from "@ridgeboard/ui/components/sheet";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useApiList } from "../../../api/use-api-list";
import { useDebouncedSearch } from "../../../api/use-debounced-search";
import { QueryState } from "../../../components/query-state";
import { ShowMoreButton } from "../../../components/show-more-button";
import { MaterialRow } from "./material-row";

interface MaterialPickerProps {
  readonly title?: string;
  readonly subtitle?: string;
  /** Lists this warehouse's materials with its stock, instead of all with their total. */
  readonly warehouseId?: string;
  /** With `warehouseId`, also lists the materials that the warehouse has never held. */
  readonly listsAllMaterials?: boolean;
  /** With `warehouseId`, lists those other materials only as search results. */
  readonly searchesAllMaterials?: boolean;
  /** Materials without stock are listed but cannot be selected. */
  readonly requiresStock?: boolean;
  /** For adding several in a row: marks these materials as added, and shows a Done button. */
  readonly addedIds?: readonly string[];
  /** Pinned above the search field, such as a choice of warehouse. */
  readonly toolbar?: ReactNode;
  /** An IconButton inside the search field. */
  readonly searchAction?: ReactNode;
  readonly onSelect: (material: Material) => void;
  /** With `addedIds`, offers to add every listed material that is not added yet. */
  readonly onSelectAll?: (materials: readonly Material[]) => void;
  readonly onClose: () => void;
}

/** A sheet that searches the inventory. Mount it only while open; selecting does not close it. */
export function MaterialPicker({
  title,
  subtitle,
  warehouseId,
  listsAllMaterials = false,
  searchesAllMaterials = false,
  requiresStock = false,
  addedIds,
  toolbar,
  searchAction,
  onSelect,
  onSelectAll,
  onClose,
}: MaterialPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedSearch(searchText) || undefined;
  const isUnfiltered = listsAllMaterials || (searchesAllMaterials && q !== undefined);
  const query = { q, warehouseId: isUnfiltered ? undefined : warehouseId };
  const list = useApiList(materialRoutes.listMaterials, { query });
  const remainingMaterials = list.data?.filter(({ id }) => !addedIds?.includes(id)) ?? [];
  const emptyTitle = query.warehouseId
    ? t("inventory.picker.emptyWarehouse")
    : t("inventory.list.emptyTitle");

  function renderRow(material: Material): ReactElement {
    const isAdded = addedIds?.includes(material.id) ?? false;
    const isUnavailable = requiresStock && isZero(getStockQuantity(material, warehouseId));
    return (
      <MaterialRow
        key={material.id}
        material={material}
        warehouseId={warehouseId}
        isAdded={isAdded}
        onPress={isAdded || isUnavailable ? undefined : () => onSelect(material)}
      />
    );
  }

  return (
    <Sheet
      title={title ?? t("inventory.picker.title")}
      subtitle={subtitle}
      onClose={onClose}
      toolbar={
        <>
          {toolbar}
          <SearchField
            label={t("inventory.search")}
            maxLength={MAX_SEARCH_LENGTH}
            value={searchText}
            trailing={searchAction}
            onChangeText={setSearchText}
          />
        </>
      }
      footer={
        addedIds && (
          <>
            {onSelectAll && (
              <Button
                variant="secondary"
                label={t("inventory.picker.addAll")}
                isDisabled={remainingMaterials.length === 0}
                onPress={() => onSelectAll(remainingMaterials)}
              />
            )}
            <Button label={t("common.actions.done")} onPress={onClose} />
          </>
        )
      }
    >
      <QueryState query={list}>
        {(materials) =>
          materials.length === 0 ? (
            <EmptyState
              icon={q ? "search" : "package"}
              tone="neutral"
              title={q ? t("common.actions.noResults") : emptyTitle}
              message={searchesAllMaterials && !q ? t("inventory.picker.searchHint") : undefined}
            />
          ) : (
            <View className="gap-2">
              {materials.map(renderRow)}
              <ShowMoreButton list={list} />
            </View>
          )
        }
      </QueryState>
    </Sheet>
  );
}
