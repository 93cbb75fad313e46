import { ConfirmDialog } from "@ridgeboard/ui/components/confirm-dialog";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface DiscardDialogProps {
  readonly onDiscard: () => void;
  readonly onKeepEditing: () => void;
}

export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t("common.forms.discardTitle")}
      message={t("common.forms.discardMessage")}
      confirmLabel={t("common.forms.discard")}
      cancelLabel={t("common.forms.keepEditing")}
      isDestructive
      onConfirm={onDiscard}
      onClose={onKeepEditing}
    />
  );
}
