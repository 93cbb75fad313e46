import { type Invitation, invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";

interface RevokeInvitationDialogProps {
  readonly invitation: Invitation;
  readonly onClose: () => void;
}

export function RevokeInvitationDialog({
  invitation,
  onClose,
}: RevokeInvitationDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const mutation = useApiMutation(invitationRoutes.revokeInvitation, {
    errorDisplay: "inline",
    onSuccess: () => {
      toast.show({ tone: "success", message: t("people.invitations.revoked") });
      onClose();
    },
  });

  return (
    <WriteConfirmDialog
      mutation={mutation}
      title={t("people.invitations.revokeTitle")}
      message={t("people.invitations.revokeMessage", { email: invitation.email })}
      confirmLabel={t("people.invitations.revoke")}
      isDestructive
      onConfirm={() => void mutation.send({ params: { id: invitation.id } })}
      onClose={onClose}
    />
  );
}
