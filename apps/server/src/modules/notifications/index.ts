import { eventRoutes } from "@ridgeboard/domain/notifications/event-routes";
import { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import { markAllNotificationsRead, markNotificationRead } from "./mark-notifications-read";
import { listNotifications, listUnreadNotifications } from "./notification-queries";
import { registerDevice } from "./register-device";
import { streamEvents } from "./stream-events";

export const notificationsModule: ServerModule = {
  endpoints: [
    implementRoute(notificationRoutes.listNotifications, listNotifications),
    implementRoute(notificationRoutes.listUnreadNotifications, listUnreadNotifications),
    implementCommand(notificationRoutes.markNotificationRead, markNotificationRead),
    implementCommand(notificationRoutes.markAllNotificationsRead, markAllNotificationsRead),
    implementCommand(notificationRoutes.registerDevice, registerDevice),
    implementRoute(eventRoutes.streamEvents, streamEvents),
  ],
};
