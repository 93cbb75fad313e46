import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "../../components/paged-list";
import { WriteButton } from "../../components/write-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { NotificationRow } from "./components/notification-row";
import { useNotificationColumns } from "./use-notification-columns";
import { useNotificationListController } from "./use-notification-list-controller";

export function NotificationListScreen(): ReactElement {
  const { t } = useTranslation();
  const { list, hasUnread, isMarkingAllRead, markAllRead, openItem } =
    useNotificationListController();
  const isWide = useIsWide();
  const columns = useNotificationColumns();
  const markAllButton = hasUnread && (
    <WriteButton
      variant={isWide ? "ghost" : "secondary"}
      icon="check"
      label={t("notifications.markAllRead")}
      isBusy={isMarkingAllRead}
      onPress={markAllRead}
    />
  );

  return (
    <>
      <ScreenHeader title={t("notifications.title")} actions={isWide && markAllButton} />
      <PagedList
        list={list}
        columns={columns}
        onRowPress={openItem}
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
        footer={!isWide && markAllButton}
      />
    </>
  );
}
