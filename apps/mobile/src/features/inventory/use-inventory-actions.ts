import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import type { IconName } from "@ridgeboard/ui/components/icon";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useWarehouseOptions } from "../../api/use-warehouse-options";
import { useCanCall } from "../../state/use-session";
import { listStockOperations } from "./stock-operations";

export interface InventoryAction {
  readonly icon: IconName;
  readonly title: string;
  readonly description?: string;
  readonly isUnavailable?: boolean;
  readonly onPress: () => void;
}

/** The entries of the list's menu that the user may use. `warehouseId` is the list's filter. */
export function useInventoryActions(warehouseId: string | undefined): InventoryAction[] {
  const { t } = useTranslation();
  const { options: warehouses } = useWarehouseOptions();
  const canChangeStock = useCanCall(stockRoutes.receiveStock);

  // These forms open offline too: they keep a draft, and only their Save needs the server.
  const stockActions = listStockOperations(warehouses.length).map(({ name, icon, path }) => ({
    icon,
    title: t(`stock.${name}.title`),
    description: t(`stock.${name}.description`),
    onPress: () => router.push({ pathname: path, params: { warehouseId } }),
  }));
  return canChangeStock ? stockActions : [];
}
