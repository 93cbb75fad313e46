import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import {
  getAllowedActions,
  getStatusAfterReturn,
} from "@ridgeboard/domain/equipment/equipment-rules";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { hasPermission } from "@ridgeboard/domain/permissions/permissions";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Screen } from "@ridgeboard/ui/components/screen";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { playSuccessHaptic } from "../../device/haptics";
import { FormTextField } from "../../forms/form-fields";
import { useApiForm } from "../../forms/use-api-form";
import { useViewer } from "../../state/use-session";
import { ConditionField } from "./components/equipment-fields";
import { EquipmentLoader } from "./components/equipment-loader";
import { SignedForm } from "./components/signed-form";
import { useCloseWithToast } from "./use-close-with-toast";
import { useSignatureExport } from "./use-signature-export";

interface ReturnFormProps {
  readonly equipment: Equipment;
  readonly usageId: string;
  /** A check-in is a manager's return on behalf of the holder. */
  readonly mode: "return" | "checkIn";
}

export function ReturnScreen({ equipmentId }: { readonly equipmentId: string }): ReactElement {
  const { t } = useTranslation();
  const viewer = useViewer();

  function renderPage(equipment: Equipment): ReactElement {
    const { usageId } = equipment;
    const allowed = getAllowedActions(viewer, equipment);
    if (usageId !== null && (allowed.return || allowed.checkIn)) {
      return (
        <ReturnForm
          key={usageId}
          equipment={equipment}
          usageId={usageId}
          mode={allowed.return ? "return" : "checkIn"}
        />
      );
    }
    return (
      <Screen>
        <EmptyState
          icon="tool"
          tone="neutral"
          title={t("equipment.return.nothingTitle")}
          message={t("equipment.return.nothingMessage")}
        />
      </Screen>
    );
  }

  return (
    <EquipmentLoader equipmentId={equipmentId} title={t("equipment.return.title")}>
      {renderPage}
    </EquipmentLoader>
  );
}

function ReturnForm({ equipment, usageId, mode }: ReturnFormProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useViewer();
  const { canvasRef, exportSignature } = useSignatureExport();
  const closeWithToast = useCloseWithToast(t("equipment.return.done"), () => {
    playSuccessHaptic();
    const canStillView = hasPermission(role, "equipment", "view");
    router.dismissTo(canStillView ? `/equipment/${equipment.id}` : "/equipment");
  });
  const route =
    mode === "return" ? equipmentRoutes.returnEquipment : equipmentRoutes.checkInEquipment;
  const form = useApiForm(route, {
    defaultValues: { condition: equipment.condition, notes: "", signature: "" },
    toInput: (body) => ({ params: { id: usageId }, body }),
    prepareInput: exportSignature,
    onSuccess: closeWithToast,
  });
  const condition = useWatch({ control: form.control, name: "condition" });

  return (
    <SignedForm
      form={form}
      name="signature"
      equipment={equipment}
      canvasRef={canvasRef}
      statement={t(`equipment.${mode}.statement`, { name: equipment.holderName ?? "" })}
      submitLabel={t(`equipment.${mode}.submit`)}
    >
      <ConditionField
        form={form}
        name="condition"
        hint={
          getStatusAfterReturn(condition) === "available"
            ? undefined
            : t("equipment.return.damagedHint")
        }
      />
      <FormTextField
        form={form}
        name="notes"
        label={t(`equipment.${mode}.notes`)}
        onSubmitEditing={undefined}
      />
    </SignedForm>
  );
}
