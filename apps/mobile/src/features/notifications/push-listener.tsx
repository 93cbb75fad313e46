import type { NotificationLink } from "@ridgeboard/domain/notifications/notification-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import { usePathname } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AppState, Platform } from "react-native";

import { usePushGateway } from "../../device/push-gateway";
import { getErrorText } from "../../i18n/error-text";
import { readJson, writeJson } from "../../state/json-storage";
import { useServices } from "../../state/services-context";
import { useSession } from "../../state/use-session";
import { openNotification } from "./open-notification";
import { usePushPermission } from "./use-push-permission";
import { useUnreadCount } from "./use-unread-count";

const PROMPTED_KEY = "ridgeboard.push-prompted";

/** Connects the push gateway to the app while a user is signed in. */
export function PushListener(): ReactElement | null {
  const { profile, company } = useSession();
  return profile && <ActivePushListener key={`${profile.user.id}:${company?.id}`} />;
}

function ActivePushListener(): null {
  const { t } = useTranslation();
  const toast = useToast();
  const services = useServices();
  const pushGateway = usePushGateway();
  // The redirect from "/" at a cold start would replace a screen that was opened before it.
  const canNavigate = usePathname() !== "/";
  useFirstPermissionPrompt();

  const handleOpen = useEffectEvent((link: NotificationLink) => {
    openNotification(services, link).catch((error) =>
      toast.show({ tone: "danger", message: getErrorText(t, error) }),
    );
  });
  useEffect(
    () => (canNavigate ? pushGateway.onOpen((link) => handleOpen(link)) : undefined),
    [canNavigate, pushGateway],
  );

  useEffect(
    () => pushGateway.onMessage(() => void services.invalidateTopics(["notifications"])),
    [pushGateway, services],
  );

  return null;
}

/** Asks once per installation, when a notification is waiting. A browser asks only after a click. */
function useFirstPermissionPrompt(): void {
  const { permission, requestPermission } = usePushPermission();
  const hasUnread = useUnreadCount() > 0;
  const shouldPrompt = Platform.OS !== "web" && hasUnread && permission === "requestable";

  const promptOnce = useEffectEvent(async () => {
    if (AppState.currentState === "background" || (await readJson(PROMPTED_KEY))) return;
    await writeJson(PROMPTED_KEY, true);
    requestPermission();
  });
  useEffect(() => {
    if (shouldPrompt) void promptOnce();
  }, [shouldPrompt]);
}
