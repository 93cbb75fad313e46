import { checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import type { ChecklistItem } from "@ridgeboard/domain/qc/qc-schemas";
import { useToast } from "@ridgeboard/ui/components/toast";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";
import { FormDialog } from "../../../forms/form-dialog";
import { FormTextField } from "../../../forms/form-fields";
import { useApiForm } from "../../../forms/use-api-form";

interface ItemDialogProps {
  readonly item: ChecklistItem;
  readonly onClose: () => void;
}

export function AddItemDialog({ onClose }: Pick<ItemDialogProps, "onClose">): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useApiForm(checklistRoutes.createChecklistItem, {
    defaultValues: { title: "" },
    toInput: (body) => ({ body }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("qc.checklist.added") });
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t("qc.checklist.add")} onClose={onClose}>
      <FormTextField
        form={form}
        name="title"
        label={t("qc.checklist.itemTitle")}
        hint={t("qc.checklist.itemTitleHint")}
        autoFocus
      />
    </FormDialog>
  );
}

export function EditItemDialog({ item, onClose }: ItemDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm(checklistRoutes.updateChecklistItem, {
    defaultValues: { title: item.title },
    toInput: (body) => ({ params: { id: item.id }, body }),
    onSuccess: onClose,
  });

  return (
    <FormDialog form={form} title={t("qc.checklist.edit")} onClose={onClose}>
      <FormTextField form={form} name="title" label={t("qc.checklist.itemTitle")} autoFocus />
    </FormDialog>
  );
}

export function RemoveItemDialog({ item, onClose }: ItemDialogProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useApiMutation(checklistRoutes.archiveChecklistItem, {
    errorDisplay: "inline",
    onSuccess: onClose,
  });

  return (
    <WriteConfirmDialog
      mutation={mutation}
      title={t("qc.checklist.removeTitle")}
      message={t("qc.checklist.removeMessage", { title: item.title })}
      confirmLabel={t("common.actions.remove")}
      isDestructive
      onConfirm={() => void mutation.send({ params: { id: item.id } })}
      onClose={onClose}
    />
  );
}
