import { addDays } from "@ridgeboard/domain/dates/calendar-date";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { isOverdue } from "@ridgeboard/domain/equipment/equipment-rules";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Banner } from "@ridgeboard/ui/components/banner";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";
import { FormDialog } from "../../../forms/form-dialog";
import { FormTextField } from "../../../forms/form-fields";
import { useApiForm } from "../../../forms/use-api-form";
import { useFormat } from "../../../i18n/use-format";
import { useCloseWithToast } from "../use-close-with-toast";
import { ConditionField, ReturnDateField } from "./equipment-fields";

interface EquipmentDialogProps {
  readonly equipment: Equipment;
  readonly onClose: () => void;
}

export function StartMaintenanceDialog({ equipment, onClose }: EquipmentDialogProps): ReactElement {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast(t("equipment.maintenance.kinds.started"), onClose);
  const form = useApiForm(equipmentRoutes.startMaintenance, {
    defaultValues: { notes: "" },
    toInput: (body) => ({ params: { id: equipment.id }, body }),
    onSuccess: closeWithToast,
  });
  return (
    <FormDialog
      form={form}
      title={t("equipment.maintenance.start")}
      subtitle={equipment.name}
      onClose={onClose}
    >
      {equipment.openRequestCount > 0 && (
        <Banner tone="warning" message={t("equipment.maintenance.declinesRequests")} />
      )}
      <FormTextField
        form={form}
        name="notes"
        label={t("equipment.maintenance.startNotes")}
        isMultiline
        autoFocus
      />
    </FormDialog>
  );
}

export function FinishMaintenanceDialog({
  equipment,
  onClose,
}: EquipmentDialogProps): ReactElement {
  const { t } = useTranslation();
  const route = equipmentRoutes.finishMaintenance;
  const closeWithToast = useCloseWithToast(t("equipment.maintenance.finished"), onClose);
  const form = useApiForm(route, {
    defaultValues: {
      condition: equipment.condition === "damaged" ? "good" : equipment.condition,
      notes: "",
    },
    toInput: (body) => ({ params: { id: equipment.id }, body }),
    onSuccess: closeWithToast,
  });
  return (
    <FormDialog
      form={form}
      title={t("equipment.maintenance.finish")}
      subtitle={equipment.name}
      onClose={onClose}
    >
      <ConditionField
        form={form}
        name="condition"
        conditions={route.body.shape.condition.options}
      />
      <FormTextField
        form={form}
        name="notes"
        label={t("equipment.maintenance.finishNotes")}
        isMultiline
      />
    </FormDialog>
  );
}

export function ExtendDialog({
  equipment,
  usageId,
  onClose,
}: EquipmentDialogProps & { readonly usageId: string }): ReactElement {
  const { t } = useTranslation();
  const today = useFormat().getToday();
  const currentDate = equipment.expectedReturn ?? today;
  const closeWithToast = useCloseWithToast(t("equipment.extend.done"), onClose);
  const form = useApiForm(equipmentRoutes.changeReturnDate, {
    defaultValues: {
      expectedReturn: addDays(isOverdue(currentDate, today) ? today : currentDate, 1),
    },
    toInput: (body) => ({ params: { id: usageId }, body }),
    onSuccess: closeWithToast,
  });
  return (
    <FormDialog
      form={form}
      title={t("equipment.extend.action")}
      subtitle={equipment.name}
      onClose={onClose}
    >
      <ReturnDateField form={form} name="expectedReturn" />
    </FormDialog>
  );
}

export function WithdrawDialog({
  equipment,
  usageId,
  onClose,
}: EquipmentDialogProps & { readonly usageId: string }): ReactElement {
  const { t } = useTranslation();
  const onSuccess = useCloseWithToast(t("equipment.withdraw.done"), onClose);
  const mutation = useApiMutation(equipmentRoutes.withdrawRequest, {
    errorDisplay: "inline",
    onSuccess,
  });
  return (
    <WriteConfirmDialog
      mutation={mutation}
      title={t("equipment.withdraw.title")}
      message={t("equipment.withdraw.message", { name: equipment.name })}
      confirmLabel={t("equipment.withdraw.confirm")}
      isDestructive
      onConfirm={() => void mutation.send({ params: { id: usageId } })}
      onClose={onClose}
    />
  );
}

export function ArchiveDialog({ equipment, onClose }: EquipmentDialogProps): ReactElement {
  const { t } = useTranslation();
  const onSuccess = useCloseWithToast(t("equipment.archive.done"), () => {
    onClose();
    router.dismissTo("/equipment");
  });
  const mutation = useApiMutation(equipmentRoutes.archiveEquipment, {
    errorDisplay: "inline",
    onSuccess,
  });
  return (
    <WriteConfirmDialog
      mutation={mutation}
      title={t("common.forms.archiveTitle", { name: equipment.name })}
      message={t("equipment.archive.message")}
      confirmLabel={t("common.actions.archive")}
      isDestructive
      onConfirm={() => void mutation.send({ params: { id: equipment.id } })}
      onClose={onClose}
    />
  );
}
