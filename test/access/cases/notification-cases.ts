import { randomBytes } from "node:crypto";

import { eventRoutes } from "@ridgeboard/domain/notifications/event-routes";
import { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";

import { listNotifications } from "../../support/notification-fixtures";
import { ALL_CALLERS } from "../support/route-company";
import { buildInput, defineCase } from "./define-case";

export const notificationCases = [
  defineCase(eventRoutes.streamEvents, ALL_CALLERS),
  defineCase(notificationRoutes.listNotifications, ALL_CALLERS),
  defineCase(notificationRoutes.listUnreadNotifications, ALL_CALLERS),
  defineCase(notificationRoutes.markAllNotificationsRead, ALL_CALLERS),
  defineCase(notificationRoutes.markNotificationRead, ["worker"], async ({ worker, addJob }) => {
    await addJob();
    return buildInput((await listNotifications(worker)).items[0]);
  }),
  defineCase(notificationRoutes.registerDevice, ALL_CALLERS, () => ({
    body: { token: randomBytes(16).toString("hex"), platform: "android" },
  })),
];
