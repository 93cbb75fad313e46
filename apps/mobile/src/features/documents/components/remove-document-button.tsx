import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { useToast } from "@ridgeboard/ui/components/toast";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteIconButton } from "../../../components/write-button";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";

interface RemoveDocumentButtonProps {
  readonly document: JobDocument;
  readonly onRemoved?: () => void;
}

export function RemoveDocumentButton({
  document: { id, jobId, name },
  onRemoved,
}: RemoveDocumentButtonProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useApiMutation(documentRoutes.deleteDocument, {
    errorDisplay: "inline",
    onSuccess: () => {
      toast.show({ tone: "success", message: t("documents.removal.done") });
      setIsConfirming(false);
      onRemoved?.();
    },
  });

  function closeDialog(): void {
    mutation.clearError();
    setIsConfirming(false);
  }

  return (
    <>
      <WriteIconButton
        icon="trash-2"
        tone="muted"
        label={t("common.forms.removeNamed", { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <WriteConfirmDialog
          mutation={mutation}
          title={t("documents.removal.title", { name })}
          message={t("documents.removal.message")}
          confirmLabel={t("common.actions.remove")}
          isDestructive
          onConfirm={() => void mutation.send({ params: { id: jobId, documentId: id } })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
