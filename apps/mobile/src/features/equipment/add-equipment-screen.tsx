import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { Screen } from "@ridgeboard/ui/components/screen";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWarehouseOptions, type WarehouseOptions } from "../../api/use-warehouse-options";
import { PermissionGate } from "../../components/permission-gate";
import { QueryState } from "../../components/query-state";
import { useApiForm } from "../../forms/use-api-form";
import { ScreenHeader } from "../../navigation/screen-header";
import { MissingWarehouseState } from "../warehouses";
import { EquipmentForm, type EquipmentValues } from "./components/equipment-form";

export function AddEquipmentScreen(): ReactElement {
  const { t } = useTranslation();
  const warehouses = useWarehouseOptions();
  return (
    <>
      <ScreenHeader title={t("equipment.form.add")} />
      <PermissionGate route={equipmentRoutes.createEquipment}>
        {warehouses.options.length > 0 ? (
          <AddForm warehouses={warehouses} />
        ) : (
          <Screen>
            <QueryState query={warehouses}>
              {() => (
                <MissingWarehouseState
                  title={t("warehouses.emptyTitle")}
                  message={t("equipment.form.noWarehouseMessage")}
                />
              )}
            </QueryState>
          </Screen>
        )}
      </PermissionGate>
    </>
  );
}

function AddForm({ warehouses }: { readonly warehouses: WarehouseOptions }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const onlyWarehouse = warehouses.options.length === 1 ? warehouses.options[0] : undefined;
  const defaultValues: EquipmentValues = {
    name: "",
    serial: "",
    warehouseId: onlyWarehouse?.value ?? "",
    condition: "good",
  };
  const form = useApiForm(equipmentRoutes.createEquipment, {
    defaultValues,
    toInput: (body) => ({ body }),
    onSuccess: ({ id }) => {
      toast.show({ tone: "success", message: t("equipment.form.added") });
      router.replace(`/equipment/${id}`);
    },
  });
  return <EquipmentForm form={form} warehouses={warehouses} autoFocus />;
}
