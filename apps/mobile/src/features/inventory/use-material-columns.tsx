import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { getStockQuantity, getStockValue } from "@ridgeboard/domain/inventory/stock-rules";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/use-format";
import { getStockAlert } from "./stock-presentation";

/** The figures are for `warehouseId`, or for all warehouses without it. */
export function useMaterialColumns(warehouseId: string | undefined): Column<Material>[] {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  return [
    {
      key: "name",
      title: t("common.fields.name"),
      flex: 2.6,
      isSortable: true,
      render: ({ name }) => name,
    },
    {
      key: "sku",
      title: t("inventory.sku"),
      flex: 1,
      isSortable: true,
      render: ({ sku }) => sku,
    },
    {
      key: "status",
      flex: 1.3,
      title: t("common.fields.status"),
      render: (material) => {
        const alert = getStockAlert(t, material, warehouseId);
        return alert && <Badge {...alert} />;
      },
    },
    {
      key: "quantity",
      title: t("inventory.inStock"),
      align: "end",
      isSortable: true,
      render: (material) => formatQuantity(getStockQuantity(material, warehouseId), material.unit),
    },
    {
      key: "unitPrice",
      title: t("inventory.unitPrice"),
      width: 124,
      align: "end",
      isSortable: true,
      render: ({ unitPrice }) => formatMoney(unitPrice),
    },
    {
      key: "value",
      title: t("inventory.stockValue"),
      width: 148,
      align: "end",
      render: (material) => formatMoney(getStockValue(material, warehouseId)),
    },
  ];
}
