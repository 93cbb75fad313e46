import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type {
  notificationRoutes,
  UserNotification,
} from "@ridgeboard/domain/notifications/notification-routes";
import { renderNotification } from "@ridgeboard/locales/render-notification";
import { sql } from "kysely";

import type { CommandContext } from "../../platform/http/command";
import { isNotificationVisibleTo } from "./notification-access";

export async function markNotificationRead({
  transaction,
  actor,
  params,
}: CommandContext<typeof notificationRoutes.markNotificationRead>): Promise<UserNotification> {
  const notification = await transaction
    .updateTable("notifications")
    .set({ read: true })
    .where("id", "=", params.id)
    .where(isNotificationVisibleTo(actor))
    .returningAll()
    .executeTakeFirst();
  if (!notification) throw new ApiError("not_found");
  return renderNotification(notification, actor.locale);
}

export async function markAllNotificationsRead({
  transaction,
  actor,
}: CommandContext<typeof notificationRoutes.markAllNotificationsRead>): Promise<
  Record<string, never>
> {
  await transaction
    .updateTable("notifications")
    .set({ read: true })
    .where("userId", "=", actor.userId)
    .where("companyId", "=", actor.companyId)
    .where("read", "=", sql.lit(false))
    .execute();
  return {};
}
