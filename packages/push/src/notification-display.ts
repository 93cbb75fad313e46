import {
  notificationLinkSchema,
  type PushPermission,
} from "@ridgeboard/domain/notifications/notification-routes";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationDisplay } from "./notification-display-types";

const CHANNEL_ID = "updates";

export const notificationDisplay: NotificationDisplay = {
  async configureChannel(name) {
    // Without a handler, nothing is displayed while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== "android") return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
  },

  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPushPermission(await Notifications.requestPermissionsAsync()),

  async showNotification(notification) {
    const { id, title, body } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: notificationLinkSchema.parse(notification) },
      trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
    });
  },

  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToTaps(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // The stored response would otherwise be replayed to the next subscriber.
      Notifications.clearLastNotificationResponse();
      const link = notificationLinkSchema.safeParse(notification.request.content.data);
      if (link.success) handler(link.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};

/** Android 13 reports the status "denied" before its first prompt too, so `canAskAgain` decides. */
function toPushPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === "granted") return "granted";
  return canAskAgain ? "requestable" : "denied";
}
