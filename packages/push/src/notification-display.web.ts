import type {
  NotificationLink,
  PushPermission,
} from "@ridgeboard/domain/notifications/notification-routes";

import type { NotificationDisplay } from "./notification-display-types";

const openNotifications = new Set<Notification>();
const tapHandlers = new Set<(link: NotificationLink) => void>();

export const notificationDisplay: NotificationDisplay = {
  // Browsers have no channels.
  configureChannel: async () => undefined,
  getPermission: async () => readPermission(),

  async requestPermission() {
    if (readPermission() === "requestable") await Notification.requestPermission();
    return readPermission();
  },

  async showNotification(notification) {
    const { id, title, body } = notification;
    const browserNotification = new Notification(title, { body, tag: id });
    openNotifications.add(browserNotification);
    browserNotification.addEventListener("close", () => {
      openNotifications.delete(browserNotification);
    });
    browserNotification.addEventListener("click", () => {
      window.focus();
      browserNotification.close();
      for (const handler of tapHandlers) handler(notification);
    });
  },

  async dismissAllNotifications() {
    for (const browserNotification of openNotifications) browserNotification.close();
  },

  subscribeToTaps(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};

function readPermission(): PushPermission {
  // Browsers on Android define Notification, but its constructor throws.
  const isSupported =
    window.isSecureContext && "Notification" in window && !navigator.userAgent.includes("Android");
  if (!isSupported) return "unsupported";
  return Notification.permission === "default" ? "requestable" : Notification.permission;
}
