import { type Warehouse, warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";

interface ArchiveWarehouseDialogProps {
  readonly warehouse: Warehouse;
  readonly onClose: () => void;
}

export function ArchiveWarehouseDialog({
  warehouse,
  onClose,
}: ArchiveWarehouseDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const mutation = useApiMutation(warehouseRoutes.archiveWarehouse, {
    errorDisplay: "inline",
    onSuccess: () => {
      toast.show({ tone: "success", message: t("warehouses.archived") });
      onClose();
    },
  });

  return (
    <WriteConfirmDialog
      mutation={mutation}
      title={t("common.forms.archiveTitle", { name: warehouse.name })}
      message={t("warehouses.archiveMessage")}
      confirmLabel={t("common.actions.archive")}
      isDestructive
      onConfirm={() => void mutation.send({ params: { id: warehouse.id } })}
      onClose={onClose}
    />
  );
}
