import {
  notificationRoutes,
  type UserNotification,
} from "@ridgeboard/domain/notifications/notification-routes";

import { type ApiList, useApiList } from "../../api/use-api-list";
import { useApiMutation } from "../../api/use-api-mutation";
import { useServices } from "../../state/services-context";
import { usePreferences } from "../../state/use-preferences";
import { openNotification } from "./open-notification";

interface NotificationListController {
  readonly list: ApiList<UserNotification>;
  readonly hasUnread: boolean;
  readonly isMarkingAllRead: boolean;
  readonly markAllRead: () => void;
  readonly openItem: (notification: UserNotification) => void;
}

export function useNotificationListController(): NotificationListController {
  const services = useServices();
  const { locale } = usePreferences();
  const list = useApiList(notificationRoutes.listNotifications, { query: { locale } });
  const markAllMutation = useApiMutation(notificationRoutes.markAllNotificationsRead);

  return {
    list,
    hasUnread: (list.firstPage?.unread ?? 0) > 0,
    isMarkingAllRead: markAllMutation.isPending,
    markAllRead: () => void markAllMutation.send({}),
    openItem: (notification) => void openNotification(services, notification),
  };
}
