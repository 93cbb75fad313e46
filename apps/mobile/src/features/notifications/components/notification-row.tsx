import type { UserNotification } from "@ridgeboard/domain/notifications/notification-routes";
import { Badge } from "@ridgeboard/ui/components/badge";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { getAppearance } from "../notification-presentation";

interface NotificationRowProps {
  readonly notification: UserNotification;
  readonly onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { title, body, read, at } = notification;

  return (
    <ListRow
      title={title}
      leading={<IconTile {...getAppearance(notification)} />}
      onPress={onPress}
    >
      <Text variant="caption" tone={read ? "muted" : undefined} numberOfLines={4}>
        {body}
      </Text>
      <View className="mt-1 min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="caption" tone="muted">
          {formatDateTime(at)}
        </Text>
        {!read && <Badge tone="accent" label={t("notifications.unread")} />}
      </View>
    </ListRow>
  );
}
