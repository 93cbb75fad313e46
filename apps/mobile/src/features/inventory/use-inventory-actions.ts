import { importRoutes } from "@ridgeboard/domain/imports/import-routes";
import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useWarehouseOptions } from "../../api/use-warehouse-options";
import { useWriteGuard } from "../../api/use-write-guard";
import type { MenuAction } from "../../components/actions-menu";
import { useCanCall } from "../../state/use-session";
import { usePrintLabelsAction } from "../labels";
import { listStockOperations } from "./stock-operations";

/** The entries of the list's menu. `warehouseId` is the list's filter. */
export function useInventoryActions(warehouseId: string | undefined): MenuAction[] {
  const { t } = useTranslation();
  const { options: warehouses } = useWarehouseOptions();
  const canChangeStock = useCanCall(stockRoutes.receiveStock);
  const canImport = useCanCall(importRoutes.importMaterials);
  const { getWriteProps } = useWriteGuard();
  const printLabelsAction = usePrintLabelsAction("material");

  // These forms open offline too: they keep a draft, and only their Save needs the server.
  const stockActions = listStockOperations(warehouses.length).map(({ name, icon, path }) => ({
    icon,
    isVisible: canChangeStock,
    label: t(`stock.${name}.title`),
    description: t(`stock.${name}.description`),
    onPress: () => router.push({ pathname: path, params: { warehouseId } }),
  }));
  const importAction: MenuAction = {
    icon: "upload",
    isVisible: canImport,
    label: t("imports.open"),
    description: t("imports.openDescription"),
    ...getWriteProps(() => router.push({ pathname: "/inventory/import", params: { warehouseId } })),
  };
  return [...stockActions, importAction, printLabelsAction];
}
