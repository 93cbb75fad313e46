import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import type { WarehouseOption } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWarehouseOptions } from "../../api/use-warehouse-options";
import { PermissionGate } from "../../components/permission-gate";
import { QueryPlaceholder } from "../../components/query-state";
import { ScreenHeader } from "../../navigation/screen-header";
import { MaterialFormPage } from "./components/material-form-page";
import { useAddMaterialController } from "./use-material-form-controller";

export function AddMaterialScreen(): ReactElement {
  const { t } = useTranslation();
  const warehouses = useWarehouseOptions();
  return (
    <>
      <ScreenHeader title={t("inventory.add")} />
      <PermissionGate route={materialRoutes.createMaterial}>
        {warehouses.data ? (
          <AddMaterialForm warehouses={warehouses.data} />
        ) : (
          <Screen>
            <QueryPlaceholder query={warehouses} />
          </Screen>
        )}
      </PermissionGate>
    </>
  );
}

function AddMaterialForm({
  warehouses,
}: {
  readonly warehouses: readonly WarehouseOption[];
}): ReactElement {
  const form = useAddMaterialController(warehouses);
  return <MaterialFormPage form={form} warehouses={warehouses} />;
}
