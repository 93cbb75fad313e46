import { useToast } from "@ridgeboard/ui/components/toast";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import type { UploadTarget } from "./pending-upload";
import type { AttachmentSource } from "./pick-attachments";
import { useUploadQueue } from "./upload-queue-provider";

/** Returns the press handler that opens a picker and queues its files. It never rejects. */
export function useAddAttachments(
  target: UploadTarget,
): (source: AttachmentSource) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const queue = useUploadQueue();

  async function addAttachments(source: AttachmentSource): Promise<void> {
    const isAllowed = source !== "camera" || (await requestCameraPermissionsAsync()).granted;
    if (isAllowed) return queue.pickFiles(source, target);
    toast.show({
      tone: "warning",
      icon: "camera-off",
      message: t("documents.picker.cameraDenied"),
      action: {
        label: t("common.actions.openSettings"),
        onPress: () => void Linking.openSettings(),
      },
    });
  }

  return (source) =>
    addAttachments(source).catch(() => {
      const messageKey = source === "camera" ? "cameraFailed" : "failed";
      toast.show({ tone: "danger", message: t(`documents.picker.${messageKey}`) });
    });
}
