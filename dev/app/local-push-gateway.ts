import {
  notificationRoutes,
  type UserNotification,
} from "@ridgeboard/domain/notifications/notification-routes";
import type { PushGateway } from "@ridgeboard/mobile/src/device/push-gateway";
import type { Services } from "@ridgeboard/mobile/src/state/services";
import { notificationDisplay } from "@ridgeboard/push";
import { Platform } from "react-native";

const POLL_INTERVAL_MS = 5_000;

/** Polls the notification list. It needs no background task, which Expo Go lacks. */
export function createLocalPushGateway(services: Services): PushGateway {
  // The browser preview stands in for an Android phone.
  const platform = Platform.OS === "ios" ? "ios" : "android";
  const token = `local-${Math.random().toString(36).slice(2)}`;

  return {
    async register({ mayPrompt = false } = {}) {
      services.api
        .send(notificationRoutes.registerDevice, { body: { token, platform } })
        .catch((error) => console.warn("PUT /devices failed", error));
      await notificationDisplay.configureChannel(services.i18n.t("notifications.title"));
      return mayPrompt
        ? notificationDisplay.requestPermission()
        : notificationDisplay.getPermission();
    },
    onMessage: (handler) => pollNotifications(services, handler),
    onOpen: notificationDisplay.subscribeToTaps,
  };
}

function pollNotifications(
  { api }: Services,
  handler: (notification: UserNotification) => void,
): () => void {
  let knownIds: Set<string> | undefined;

  async function deliverNewNotifications(): Promise<void> {
    const { items } = await api.send(notificationRoutes.listUnreadNotifications, { query: {} });
    knownIds ??= new Set(items.map(({ id }) => id));
    const canDisplay = (await notificationDisplay.getPermission()) === "granted";
    for (const notification of items) {
      if (knownIds.has(notification.id)) continue;
      knownIds.add(notification.id);
      handler(notification);
      if (canDisplay) await notificationDisplay.showNotification(notification);
    }
  }

  const runPoll = (): void => void deliverNewNotifications().catch(() => undefined);
  runPoll();
  const timer = setInterval(runPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
