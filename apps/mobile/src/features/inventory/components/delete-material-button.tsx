import { type Material, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { getStockQuantity } from "@ridgeboard/domain/inventory/stock-rules";
import { isZero } from "@ridgeboard/domain/numbers/decimal";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteIconButton } from "../../../components/write-button";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";

export function DeleteMaterialButton({ material }: { readonly material: Material }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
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

  return (
    <>
      <WriteIconButton
        icon="trash-2"
        tone="muted"
        label={t("inventory.deletion.action")}
        onPress={requestDeletion}
      />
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
