import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { ProgressBar } from "@ridgeboard/ui/components/progress-bar";
import { Text } from "@ridgeboard/ui/components/text";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NetworkError } from "../../../api/network-error";
import { WriteButton } from "../../../components/write-button";
import { getErrorText } from "../../../i18n/error-text";
import { useFormat } from "../../../i18n/use-format";
import type { PendingUpload } from "../uploads/pending-upload";

interface UploadProps {
  readonly upload: PendingUpload;
}

interface UploadRowProps extends UploadProps {
  readonly onRetry: () => void;
  readonly onDiscard: () => void;
}

export function UploadRow({ upload, onRetry, onDiscard }: UploadRowProps): ReactElement {
  const { t } = useTranslation();
  const { name } = upload;

  return (
    <ListRow
      title={name}
      leading={<UploadPreview upload={upload} />}
      actions={
        <>
          {upload.status === "failed" && (
            <WriteButton
              variant="secondary"
              size="compact"
              label={t("common.actions.retry")}
              aria-label={t("documents.uploads.retry", { name })}
              onPress={onRetry}
            />
          )}
          <IconButton
            icon="x"
            tone="muted"
            label={t("common.forms.removeNamed", { name })}
            onPress={onDiscard}
          />
        </>
      }
    >
      <UploadState upload={upload} />
    </ListRow>
  );
}

function UploadPreview({ upload: { status, mimeType, uri } }: UploadProps): ReactElement {
  if (status === "refused") return <IconTile icon="alert-circle" tone="danger" />;
  if (!mimeType.startsWith("image/")) return <IconTile icon="file-text" />;
  if (status === "preparing") return <IconTile icon="image" />;
  return (
    <View className="size-10 overflow-hidden rounded-lg bg-surface">
      <Image
        source={{ uri }}
        cachePolicy="none"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function UploadState({
  upload: { status, name, progress = 0, error },
}: UploadProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();

  if (status === "draft") return null;
  if (status === "failed" || status === "refused") {
    const hasReason = error !== undefined && !(error instanceof NetworkError);
    return (
      <Text role="alert" variant="caption" tone="danger">
        {hasReason ? getErrorText(t, error) : t("documents.uploads.failed")}
      </Text>
    );
  }
  return (
    <View className="gap-1">
      <Text variant="caption" tone="muted" isTabular>
        {t(`documents.uploads.${status}`, { percent: formatPercent(progress) })}
      </Text>
      <ProgressBar
        label={t("documents.uploads.progress", { name })}
        ratio={status === "uploading" ? progress : 0}
      />
    </View>
  );
}
