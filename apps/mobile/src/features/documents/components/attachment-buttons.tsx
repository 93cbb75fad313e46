import { Button } from "@ridgeboard/ui/components/button";
import type { IconName } from "@ridgeboard/ui/components/icon";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WriteButton } from "../../../components/write-button";
import type { UploadTarget } from "../uploads/pending-upload";
import type { AttachmentSource } from "../uploads/pick-attachments";
import { useAddAttachments } from "../uploads/use-add-attachments";

const ALL_SOURCES = ["camera", "library", "files"] as const;
const SOURCE_ICONS: Readonly<Record<AttachmentSource, IconName>> = {
  camera: "camera",
  library: "image",
  files: "paperclip",
};

interface AttachmentButtonsProps {
  readonly target: UploadTarget;
  readonly sources?: readonly AttachmentSource[];
}

export function AttachmentButtons({
  target,
  sources = ALL_SOURCES,
}: AttachmentButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const addAttachments = useAddAttachments(target);
  // A draft's files stay on the device, so adding them works offline.
  const SourceButton = target.jobId === null ? Button : WriteButton;

  function getWidthClass(source: AttachmentSource): string | undefined {
    if (isWide) return undefined;
    return source === "camera" && sources.length === ALL_SOURCES.length ? "w-full" : "grow";
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {sources.map((source) => (
        <SourceButton
          key={source}
          variant="secondary"
          size="compact"
          icon={SOURCE_ICONS[source]}
          label={t(`documents.sources.${source}`)}
          className={getWidthClass(source)}
          onPress={() => void addAttachments(source)}
        />
      ))}
    </View>
  );
}
