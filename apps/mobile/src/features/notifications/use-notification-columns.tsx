import type { UserNotification } from "@ridgeboard/domain/notifications/notification-routes";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { Text } from "@ridgeboard/ui/components/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../i18n/use-format";
import { getAppearance } from "./notification-presentation";

export function useNotificationColumns(): Column<UserNotification>[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return [
    {
      key: "subject",
      title: t("notifications.columns.subject"),
      flex: 2,
      render: (notification) => (
        <View className="flex-row items-center gap-3">
          <IconTile size="small" {...getAppearance(notification)} />
          <Text variant={notification.read ? "body" : "strong"} numberOfLines={2}>
            {notification.title}
          </Text>
        </View>
      ),
    },
    {
      key: "message",
      title: t("notifications.columns.message"),
      flex: 4,
      render: ({ body, read }) => (
        <View className="flex-row items-center justify-between gap-3">
          <Text tone={read ? "muted" : undefined} numberOfLines={3}>
            {body}
          </Text>
          {!read && (
            <View>
              <Badge tone="accent" label={t("notifications.unread")} />
            </View>
          )}
        </View>
      ),
    },
    {
      key: "at",
      title: t("notifications.columns.at"),
      width: 184,
      align: "end",
      render: ({ at }) => (
        <Text variant="caption" tone="muted" align="end">
          {formatDateTime(at)}
        </Text>
      ),
    },
  ];
}
