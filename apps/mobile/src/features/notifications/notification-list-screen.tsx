import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "../../components/paged-list";
import { WriteButton } from "../../components/write-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { NotificationRow } from "./components/notification-row";
import { useNotificationListController } from "./use-notification-list-controller";

export function NotificationListScreen(): ReactElement {
  const { t } = useTranslation();
  const { list, hasUnread, isMarkingAllRead, markAllRead, openItem } =
    useNotificationListController();

  return (
    <>
      <ScreenHeader title={t("notifications.title")} />
      <PagedList
        list={list}
        renderCard={(notification) => (
          <NotificationRow notification={notification} onPress={() => openItem(notification)} />
        )}
        empty={
          <EmptyState
            icon="bell"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
          />
        }
        footer={
          hasUnread && (
            <WriteButton
              variant="secondary"
              icon="check"
              label={t("notifications.markAllRead")}
              isBusy={isMarkingAllRead}
              onPress={markAllRead}
            />
          )
        }
      />
    </>
  );
}
