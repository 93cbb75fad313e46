import { z } from "zod";

import { localeSchema } from "../accounts/preferences";
import { ACCOUNT_ACCESS, MEMBER_ACCESS } from "../api/access";
import { createPageSchema, searchPageQuery } from "../api/pagination";
import { createTextField, idParams } from "../api/request-fields";
import { emptyResponse, idValue, instantValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { NOTIFICATION_EVENT_NAMES } from "./notification-events";

const MAX_DEVICE_TOKEN_LENGTH = 512;

/** The fields that are needed to open a notification's target. */
export const notificationLinkSchema = z.object({
  id: idValue,
  companyId: idValue,
  targetType: z.enum(["job", "equipment", "material"]),
  targetId: idValue,
});

const notificationSchema = notificationLinkSchema.extend({
  userId: idValue,
  kind: z.enum(["job_status", "equipment_request", "qc_action", "low_stock"]),
  event: z.enum(NOTIFICATION_EVENT_NAMES),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  at: instantValue,
});

const localeQuery = z.object({
  locale: localeSchema.optional().meta({ description: "Defaults to the account's language" }),
});
const platformField = z.enum(["ios", "android"]);

export type NotificationLink = z.output<typeof notificationLinkSchema>;
export type UserNotification = z.output<typeof notificationSchema>;
export type DevicePlatform = z.output<typeof platformField>;

/** "requestable" means that the system would still show its permission prompt. */
export type PushPermission = "granted" | "requestable" | "denied" | "unsupported";

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: "GET",
    path: "/notifications",
    summary: "List the caller's notifications in the company, newest first",
    access: MEMBER_ACCESS,
    topics: ["notifications", "account"],
    query: searchPageQuery.extend(localeQuery.shape),
    response: createPageSchema(notificationSchema).extend({ unread: z.number() }),
  }),
  listUnreadNotifications: defineRoute({
    method: "GET",
    path: "/me/unread-notifications",
    summary: "List the caller's 20 newest unread notifications across their companies",
    access: ACCOUNT_ACCESS,
    topics: ["notifications", "account"],
    query: localeQuery,
    response: z.object({ items: z.array(notificationSchema) }),
  }),
  markNotificationRead: defineRoute({
    method: "POST",
    path: "/notifications/:id/read",
    summary: "Mark a notification as read",
    access: MEMBER_ACCESS,
    topics: ["notifications"],
    params: idParams,
    response: notificationSchema,
  }),
  markAllNotificationsRead: defineRoute({
    method: "POST",
    path: "/notifications/read-all",
    summary: "Mark all of the caller's notifications in the company as read",
    access: MEMBER_ACCESS,
    topics: ["notifications"],
    response: emptyResponse,
  }),
  registerDevice: defineRoute({
    method: "PUT",
    path: "/devices",
    summary: "Store the device token of this session, until the session ends",
    access: ACCOUNT_ACCESS,
    topics: [],
    body: z.object({ token: createTextField(MAX_DEVICE_TOKEN_LENGTH), platform: platformField }),
    response: z.object({
      userId: idValue,
      token: z.string(),
      platform: platformField,
      updatedAt: instantValue,
    }),
  }),
};
