import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useWarehouseOptions, type WarehouseOptions } from "../../api/use-warehouse-options";
import { PermissionGate } from "../../components/permission-gate";
import { pickChangedValues } from "../../forms/pick-changed-values";
import { useApiForm } from "../../forms/use-api-form";
import { EquipmentForm, type EquipmentValues } from "./components/equipment-form";
import { EquipmentLoader } from "./components/equipment-loader";
import { useCloseWithToast } from "./use-close-with-toast";

interface EditFormProps {
  readonly equipment: Equipment;
  readonly warehouses: WarehouseOptions;
}

export function EditEquipmentScreen({
  equipmentId,
}: {
  readonly equipmentId: string;
}): ReactElement {
  const { t } = useTranslation();
  const warehouses = useWarehouseOptions();
  return (
    <EquipmentLoader equipmentId={equipmentId} title={t("equipment.form.edit")}>
      {(equipment) => (
        <PermissionGate route={equipmentRoutes.updateEquipment}>
          <EditForm equipment={equipment} warehouses={warehouses} />
        </PermissionGate>
      )}
    </EquipmentLoader>
  );
}

function EditForm({ equipment, warehouses }: EditFormProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, serial, warehouseId, condition } = equipment;
  const [defaultValues] = useState<EquipmentValues>({ name, serial, warehouseId, condition });
  const closeWithToast = useCloseWithToast(t("common.forms.changesSaved"), () =>
    router.dismissTo(`/equipment/${id}`),
  );
  const form = useApiForm(equipmentRoutes.updateEquipment, {
    defaultValues,
    toInput: (values) => ({ params: { id }, body: pickChangedValues(defaultValues, values) }),
    onSuccess: closeWithToast,
  });
  return <EquipmentForm form={form} warehouses={warehouses} />;
}
