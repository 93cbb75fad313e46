import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useWarehouseOptions } from "../../api/use-warehouse-options";
import type { MenuAction } from "../../components/actions-menu";
import { useCanCall } from "../../state/use-session";
import { usePrintLabelsAction } from "../labels";
import { listStockOperations } from "./stock-operations";

/** The entries of the list's menu. `warehouseId` is the list's filter. */
export function useInventoryActions(warehouseId: string | undefined): MenuAction[] {
  const { t } = useTranslation();
  const { options: warehouses } = useWarehouseOptions();
  const canChangeStock = useCanCall(stockRoutes.receiveStock);
  const printLabelsAction = usePrintLabelsAction("material");

  // These forms open offline too: they keep a draft, and only their Save needs the server.
  const stockActions = listStockOperations(warehouses.length).map(({ name, icon, path }) => ({
    icon,
    isVisible: canChangeStock,
    label: t(`stock.${name}.title`),
    description: t(`stock.${name}.description`),
    onPress: () => router.push({ pathname: path, params: { warehouseId } }),
  }));
  return [...stockActions, printLabelsAction];
}
