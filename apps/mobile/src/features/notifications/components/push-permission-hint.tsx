import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { usePushPermission } from "../use-push-permission";

export function PushPermissionHint(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  const props = {
    icon: "bell-off",
    tone: "neutral",
    title: t("notifications.permission.title"),
  } as const;

  if (permission === "requestable") {
    const action = { label: t("notifications.permission.turnOn"), onPress: requestPermission };
    return (
      <Banner {...props} message={t("notifications.permission.requestable")} action={action} />
    );
  }
  if (permission !== "denied") return null;
  if (Platform.OS === "web") {
    return <Banner {...props} message={t("notifications.permission.deniedInBrowser")} />;
  }
  const action = {
    label: t("common.actions.openSettings"),
    onPress: () => void Linking.openSettings(),
  };
  return <Banner {...props} message={t("notifications.permission.denied")} action={action} />;
}
