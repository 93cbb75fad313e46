import { type MaterialDetail, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import type { WarehouseOption } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "../../api/use-api-query";
import { useWarehouseOptions } from "../../api/use-warehouse-options";
import { PermissionGate } from "../../components/permission-gate";
import { QueryPlaceholder } from "../../components/query-state";
import { ScreenHeader } from "../../navigation/screen-header";
import { MaterialFormPage } from "./components/material-form-page";
import { useEditMaterialController } from "./use-material-form-controller";

export function EditMaterialScreen({ materialId }: { readonly materialId: string }): ReactElement {
  const { t } = useTranslation();
  const warehouses = useWarehouseOptions();
  const material = useApiQuery(materialRoutes.getMaterial, { params: { id: materialId } });
  return (
    <>
      <ScreenHeader title={t("inventory.edit")} />
      <PermissionGate route={materialRoutes.updateMaterial}>
        {warehouses.data && material.data ? (
          <EditMaterialForm warehouses={warehouses.data} material={material.data} />
        ) : (
          <Screen>
            <QueryPlaceholder query={material.data ? warehouses : material} />
          </Screen>
        )}
      </PermissionGate>
    </>
  );
}

interface EditMaterialFormProps {
  readonly warehouses: readonly WarehouseOption[];
  readonly material: MaterialDetail;
}

function EditMaterialForm({ warehouses, material }: EditMaterialFormProps): ReactElement {
  const form = useEditMaterialController(warehouses, material);
  return <MaterialFormPage form={form} warehouses={warehouses} material={material} />;
}
