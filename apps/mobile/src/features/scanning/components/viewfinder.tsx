import { Banner } from "@ridgeboard/ui/components/banner";
import { useCameraPermissions } from "expo-camera";
import { openSettings } from "expo-linking";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { CameraPreview, type CameraPreviewProps } from "./camera-preview";

/** Requests the camera permission when it mounts. */
export function Viewfinder({ onScan }: CameraPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (permission === null) return null;
  if (permission.granted) return <CameraPreview onScan={onScan} />;
  return (
    <Banner
      tone="warning"
      icon="camera-off"
      title={t("scanning.camera.deniedTitle")}
      message={t("scanning.camera.deniedMessage")}
      action={
        permission.canAskAgain
          ? { label: t("scanning.camera.allow"), onPress: () => void requestPermission() }
          : { label: t("common.actions.openSettings"), onPress: () => void openSettings() }
      }
    />
  );
}
