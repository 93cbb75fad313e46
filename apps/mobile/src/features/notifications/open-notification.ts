import {
  type NotificationLink,
  notificationRoutes,
} from "@ridgeboard/domain/notifications/notification-routes";

import { openScreen } from "../../navigation/open-screen";
import type { Services } from "../../state/services";
import { getTargetPath } from "./notification-presentation";

/** Opens the target in its own company. Rejects when the user no longer belongs to that company. */
export async function openNotification(
  { api, session, connection, invalidateTopics }: Services,
  notification: NotificationLink & { readonly read?: boolean },
): Promise<void> {
  const { id, companyId, read } = notification;
  const path = getTargetPath(notification);
  if (companyId === session.store.getState().company?.id) openScreen(path);
  else await session.selectCompany(companyId, path);

  if (read || !connection.store.getState().isOnline) return;
  // A failure leaves the notification unread, which needs no message over the opened screen.
  await api.send(notificationRoutes.markNotificationRead, { params: { id } }, { companyId }).then(
    () => invalidateTopics(notificationRoutes.markNotificationRead.topics),
    () => undefined,
  );
}
