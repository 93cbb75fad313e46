import { sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";

interface RevokeSessionDialogProps {
  readonly sessionId: string;
  readonly name: string;
  readonly onClose: () => void;
}

export function RevokeSessionDialog({
  sessionId,
  name,
  onClose,
}: RevokeSessionDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const mutation = useApiMutation(sessionRoutes.revokeSession, {
    errorDisplay: "inline",
    onSuccess: () => {
      toast.show({ tone: "success", message: t("accounts.devices.signedOut") });
      onClose();
    },
  });

  return (
    <WriteConfirmDialog
      mutation={mutation}
      title={t("accounts.devices.signOutTitle", { name })}
      message={t("accounts.devices.signOutMessage")}
      confirmLabel={t("settings.signOut")}
      isDestructive
      onConfirm={() => void mutation.send({ params: { id: sessionId } })}
      onClose={onClose}
    />
  );
}
