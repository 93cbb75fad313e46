import { type Warehouse, warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormDialog } from "../../../forms/form-dialog";
import { FormTextField } from "../../../forms/form-fields";
import { useApiForm } from "../../../forms/use-api-form";
import type { Form } from "../../../forms/use-schema-form";

type WarehouseValues = Pick<Warehouse, "name" | "location">;

interface AddWarehouseDialogProps {
  readonly onClose: () => void;
}

export function AddWarehouseDialog({ onClose }: AddWarehouseDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useApiForm(warehouseRoutes.createWarehouse, {
    defaultValues: { name: "", location: "" },
    toInput: (body) => ({ body }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("warehouses.added") });
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t("warehouses.add")} onClose={onClose}>
      <WarehouseFields form={form} />
    </FormDialog>
  );
}

interface EditWarehouseDialogProps {
  readonly warehouse: Warehouse;
  readonly onClose: () => void;
}

export function EditWarehouseDialog({
  warehouse,
  onClose,
}: EditWarehouseDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useApiForm(warehouseRoutes.updateWarehouse, {
    defaultValues: { name: warehouse.name, location: warehouse.location },
    toInput: (body) => ({ params: { id: warehouse.id }, body }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("warehouses.saved") });
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t("warehouses.edit")} onClose={onClose}>
      <WarehouseFields form={form} />
    </FormDialog>
  );
}

function WarehouseFields({ form }: { readonly form: Form<WarehouseValues> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField form={form} name="name" label={t("common.fields.name")} autoFocus />
      <FormTextField
        form={form}
        name="location"
        label={t("warehouses.locationLabel")}
        hint={t("warehouses.locationHint")}
      />
    </>
  );
}
