import { randomUUID } from "node:crypto";
import { ReadableStream } from "node:stream/web";

import { DEFAULT_PAGE_SIZE } from "@ridgeboard/domain/api/pagination";
import { eventRoutes } from "@ridgeboard/domain/notifications/event-routes";
import { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";
import { renderNotification } from "@ridgeboard/locales/render-notification";

import { defineHandler } from "../define-handler";
import { paginateRows } from "../paginate-rows";

export const notificationHandlers = [
  defineHandler(notificationRoutes.listNotifications, (context) => {
    const notifications = listNotifications(context, getOwnerFilter(context.actor));
    const unread = notifications.filter(({ read }) => !read).length;
    return { ...paginateRows(notifications, context.query), unread };
  }),

  defineHandler(notificationRoutes.listUnreadNotifications, (context) => {
    const filter = { userId: context.actor.userId, read: false };
    return { items: listNotifications(context, filter).slice(0, DEFAULT_PAGE_SIZE) };
  }),

  defineHandler(notificationRoutes.markNotificationRead, (context) => {
    const filter = { id: context.params.id, ...getOwnerFilter(context.actor) };
    context.database.findOrThrow("notifications", filter).read = true;
    return listNotifications(context, filter)[0];
  }),

  defineHandler(notificationRoutes.registerDevice, ({ database, actor, body }) => {
    const updatedAt = new Date().toISOString();
    database.remove("deviceTokens", { token: body.token });
    return database.insert("deviceTokens", { ...body, userId: actor.userId, updatedAt });
  }),

  defineHandler(eventRoutes.streamEvents, ({ database, actor }) => {
    const key = { id: randomUUID(), userId: actor.userId };
    const stream = new ReadableStream({
      start: (controller) => database.insert("eventStreams", { ...key, controller }),
      cancel: () => database.remove("eventStreams", key),
    });
    const headers = { "Content-Type": eventRoutes.streamEvents.responseContentType };
    return new Response(stream, { headers });
  }),
];

function getOwnerFilter({ userId, companyId }) {
  return { userId, companyId };
}

function listNotifications({ database, actor, query }, filter) {
  const locale = query?.locale ?? database.find("users", { id: actor.userId }).locale;
  return database
    .select("notifications", filter)
    .reverse()
    .map((row) => renderNotification(row, locale));
}
