import { IconButton } from "@ridgeboard/ui/components/icon-button";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { openScreen } from "../../../navigation/open-screen";
import { useUnreadCount } from "../use-unread-count";

const MAX_BADGE_COUNT = 99;

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  const count = useUnreadCount();
  const badge =
    count > MAX_BADGE_COUNT
      ? t("notifications.badgeOverflow", { limit: MAX_BADGE_COUNT })
      : formatInteger(count);

  return (
    <IconButton
      icon="bell"
      label={count > 0 ? t("notifications.bellLabel", { count }) : t("notifications.title")}
      badge={count > 0 ? badge : undefined}
      onPress={() => openScreen("/dashboard/notifications")}
    />
  );
}
