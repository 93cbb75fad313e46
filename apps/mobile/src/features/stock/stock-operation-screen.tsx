import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { Screen } from "@ridgeboard/ui/components/screen";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "../../api/use-api-query";
import { useWarehouseOptions } from "../../api/use-warehouse-options";
import { PermissionGate } from "../../components/permission-gate";
import { QueryPlaceholder } from "../../components/query-state";
import { ScreenHeader } from "../../navigation/screen-header";
import { listStockOperations, type StockOperationName } from "../inventory";
import { MissingWarehouseState } from "../warehouses";
import { CountForm } from "./components/count-form";
import { ReceiveForm } from "./components/receive-form";
import { TransferForm } from "./components/transfer-form";

const OPERATIONS = {
  receive: { route: stockRoutes.receiveStock, Form: ReceiveForm },
  transfer: { route: stockRoutes.transferStock, Form: TransferForm },
  count: { route: stockRoutes.countStock, Form: CountForm },
};

export type StockOperationParams = {
  readonly warehouseId?: string;
  readonly materialId?: string;
};

interface StockOperationScreenProps extends StockOperationParams {
  readonly operation: StockOperationName;
}

export function StockOperationScreen({
  operation,
  warehouseId,
  materialId = "",
}: StockOperationScreenProps): ReactElement {
  const { t } = useTranslation();
  const { route, Form } = OPERATIONS[operation];
  const [formKey, setFormKey] = useState(0);
  const warehouses = useWarehouseOptions();
  const material = useApiQuery(
    materialRoutes.getMaterial,
    { params: { id: materialId } },
    { enabled: materialId !== "" },
  );

  function renderPlaceholder(): ReactElement | null {
    if (!warehouses.data) return <QueryPlaceholder query={warehouses} />;
    if (materialId !== "" && !material.data) return <QueryPlaceholder query={material} />;
    const warehouseCount = warehouses.data.length;
    if (listStockOperations(warehouseCount).some(({ name }) => name === operation)) return null;
    return warehouseCount === 0 ? (
      <MissingWarehouseState
        title={t("warehouses.emptyTitle")}
        message={t("inventory.form.noWarehouses")}
      />
    ) : (
      <MissingWarehouseState
        title={t("stock.transfer.oneWarehouseTitle")}
        message={t("stock.transfer.needsTwoWarehouses")}
      />
    );
  }

  const placeholder = renderPlaceholder();
  return (
    <>
      <ScreenHeader title={t(`stock.${operation}.title`)} />
      <PermissionGate route={route}>
        {placeholder ? (
          <Screen>{placeholder}</Screen>
        ) : (
          <Form
            key={formKey}
            warehouses={warehouses.options}
            initialWarehouseId={warehouseId}
            initialMaterial={material.data}
            remountForm={() => setFormKey(formKey + 1)}
          />
        )}
      </PermissionGate>
    </>
  );
}
