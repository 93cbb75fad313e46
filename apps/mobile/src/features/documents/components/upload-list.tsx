import { ConfirmDialog } from "@ridgeboard/ui/components/confirm-dialog";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WriteButton } from "../../../components/write-button";
import type { PendingUpload } from "../uploads/pending-upload";
import { useUploadQueue } from "../uploads/upload-queue-provider";
import { UploadRow } from "./upload-row";

export function UploadList({
  uploads,
}: {
  readonly uploads: readonly PendingUpload[];
}): ReactElement | null {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const [idToDiscard, setIdToDiscard] = useState<string | null>(null);
  if (uploads.length === 0) return null;

  const failedUploads = uploads.filter(({ status }) => status === "failed");
  const uploadToDiscard = uploads.find(({ id }) => id === idToDiscard);

  function requestDiscard({ id, status, jobId }: PendingUpload): void {
    if (status === "refused" || jobId === null) void queue.discardUpload(id);
    else setIdToDiscard(id);
  }

  return (
    <View className="gap-2">
      {failedUploads.length > 1 && (
        <WriteButton
          icon="refresh-cw"
          label={t("documents.uploads.retryAll")}
          onPress={() => failedUploads.forEach(({ id }) => queue.retryUpload(id))}
        />
      )}
      {uploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={() => queue.retryUpload(upload.id)}
          onDiscard={() => requestDiscard(upload)}
        />
      ))}
      {uploadToDiscard && (
        <ConfirmDialog
          title={t("documents.uploads.discardTitle", { name: uploadToDiscard.name })}
          message={t("documents.uploads.discardMessage")}
          confirmLabel={t("documents.uploads.discard")}
          isDestructive
          onConfirm={() => void queue.discardUpload(uploadToDiscard.id)}
          onClose={() => setIdToDiscard(null)}
        />
      )}
    </View>
  );
}
