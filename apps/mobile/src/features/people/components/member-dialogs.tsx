import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { type Member, memberRoutes } from "@ridgeboard/domain/people/member-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import { useToast } from "@ridgeboard/ui/components/toast";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";
import { FormDialog } from "../../../forms/form-dialog";
import { useApiForm } from "../../../forms/use-api-form";
import { getRoleName } from "../../../i18n/role-name";
import { useFormat } from "../../../i18n/use-format";
import { useProfile } from "../../../state/use-session";
import { RoleField } from "./role-field";

interface MemberDialogProps {
  readonly member: Member;
  readonly onClose: () => void;
}

export function ChangeRoleDialog({ member, onClose }: MemberDialogProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const toast = useToast();
  const form = useApiForm(memberRoutes.updateMember, {
    defaultValues: { roleId: member.roleId },
    toInput: (body) => ({ params: { id: member.id }, body }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("people.members.roleChanged") });
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t("people.members.changeRole")}
      subtitle={member.displayName}
      onClose={onClose}
    >
      <RoleField form={form} name="roleId" />
      {member.id === user.id && form.isDirty && form.errorText === null && (
        <Banner tone="warning" message={t("people.members.ownRoleWarning")} />
      )}
    </FormDialog>
  );
}

interface MemberStatusDialogProps extends MemberDialogProps {
  readonly action: "deactivate" | "reactivate";
  readonly heldEquipment: readonly Equipment[];
}

export function MemberStatusDialog({
  member,
  action,
  heldEquipment,
  onClose,
}: MemberStatusDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormat();
  const toast = useToast();
  const values = { name: member.displayName, roleName: getRoleName(t, member.role) };
  const isDeactivating = action === "deactivate";
  const mutation = useApiMutation(memberRoutes.updateMember, {
    errorDisplay: "inline",
    onSuccess: () => {
      toast.show({ tone: "success", message: t(`people.members.${action}.done`, values) });
      onClose();
    },
  });

  return (
    <WriteConfirmDialog
      mutation={mutation}
      title={t(`people.members.${action}.title`, values)}
      message={t(`people.members.${action}.message`, values)}
      confirmLabel={t(`people.members.${action}.label`)}
      isDestructive={isDeactivating}
      onConfirm={() =>
        void mutation.send({ params: { id: member.id }, body: { active: !isDeactivating } })
      }
      onClose={onClose}
    >
      {isDeactivating && heldEquipment.length > 0 && (
        <Banner
          tone="warning"
          icon="tool"
          title={t("people.members.heldEquipmentTitle")}
          message={heldEquipment.map(({ name }) => isolateText(name)).join("\n")}
        />
      )}
    </WriteConfirmDialog>
  );
}
