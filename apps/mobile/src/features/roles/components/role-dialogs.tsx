import type { Role } from "@ridgeboard/domain/accounts/profile-routes";
import { roleRoutes } from "@ridgeboard/domain/people/role-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";
import { FormDialog } from "../../../forms/form-dialog";
import { FormSelectField, FormTextField } from "../../../forms/form-fields";
import { useApiForm } from "../../../forms/use-api-form";
import { listRoleOptions } from "../role-presentation";

interface AddRoleDialogProps {
  readonly roles: readonly Role[];
  readonly onAdded: (role: Role) => void;
  readonly onClose: () => void;
}

export function AddRoleDialog({ roles, onAdded, onClose }: AddRoleDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useApiForm(roleRoutes.createRole, {
    defaultValues: { name: "", templateId: roles.find(({ kind }) => kind === "worker")?.id ?? "" },
    toInput: ({ name, templateId }) => ({
      body: { name, permissions: roles.find(({ id }) => id === templateId)?.permissions ?? {} },
    }),
    onSuccess: (role) => {
      toast.show({ tone: "success", message: t("people.roles.added") });
      onClose();
      onAdded(role);
    },
  });

  return (
    <FormDialog
      form={form}
      title={t("people.roles.add")}
      submitLabel={t("common.actions.add")}
      onClose={onClose}
    >
      <FormTextField form={form} name="name" label={t("people.roles.name")} autoFocus />
      <FormSelectField
        form={form}
        name="templateId"
        label={t("people.roles.template")}
        hint={t("people.roles.templateHint")}
        options={listRoleOptions(t, roles)}
      />
    </FormDialog>
  );
}

interface RoleDialogProps {
  readonly role: Role;
  readonly onClose: () => void;
}

export function RenameRoleDialog({ role, onClose }: RoleDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useApiForm(roleRoutes.updateRole, {
    defaultValues: { name: role.name },
    toInput: (body) => ({ params: { id: role.id }, body }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("people.roles.renamed") });
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t("people.roles.rename")} onClose={onClose}>
      <FormTextField form={form} name="name" label={t("people.roles.name")} autoFocus />
    </FormDialog>
  );
}

interface DeleteRoleDialogProps extends RoleDialogProps {
  readonly onDeleted: () => void;
}

export function DeleteRoleDialog({
  role,
  onDeleted,
  onClose,
}: DeleteRoleDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const mutation = useApiMutation(roleRoutes.deleteRole, {
    errorDisplay: "inline",
    onSuccess: () => {
      toast.show({ tone: "success", message: t("people.roles.deleted") });
      onClose();
      onDeleted();
    },
  });

  return (
    <WriteConfirmDialog
      mutation={mutation}
      title={t("common.forms.deleteTitle", { name: role.name })}
      message={t("people.roles.deleteMessage")}
      confirmLabel={t("common.actions.delete")}
      isDestructive
      onConfirm={() => void mutation.send({ params: { id: role.id } })}
      onClose={onClose}
    />
  );
}
