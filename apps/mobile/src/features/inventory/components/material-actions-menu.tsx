import { type Material, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { getStockQuantity } from "@ridgeboard/domain/inventory/stock-rules";
import { isZero } from "@ridgeboard/domain/numbers/decimal";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { useWriteGuard } from "../../../api/use-write-guard";
import { ActionsMenu, type MenuAction } from "../../../components/actions-menu";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";
import { useCanCall } from "../../../state/use-session";

export function MaterialActionsMenu({ material }: { readonly material: Material }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { getWriteProps } = useWriteGuard();
  const canDelete = useCanCall(materialRoutes.deleteMaterial);
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useApiMutation(materialRoutes.deleteMaterial, {
    errorDisplay: "inline",
    onSuccess: () => {
      toast.show({ tone: "success", message: t("inventory.deletion.done") });
      setIsConfirming(false);
      router.dismissTo("/inventory");
    },
  });

  function requestDeletion(): void {
    mutation.clearError();
    if (isZero(getStockQuantity(material))) setIsConfirming(true);
    else toast.show({ tone: "warning", message: t("errors.material_has_stock") });
  }

  const deleteAction: MenuAction = {
    icon: "trash-2",
    label: t("inventory.deletion.action"),
    isVisible: canDelete,
    isDestructive: true,
    ...getWriteProps(requestDeletion),
  };

  return (
    <>
      <ActionsMenu actions={[deleteAction]} />
      <WriteConfirmDialog
        isOpen={isConfirming}
        mutation={mutation}
        title={t("common.forms.deleteTitle", { name: material.name })}
        message={t("inventory.deletion.message")}
        confirmLabel={t("common.actions.delete")}
        isDestructive
        onConfirm={() => void mutation.send({ params: { id: material.id } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
