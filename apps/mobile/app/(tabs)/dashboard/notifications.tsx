import type { ReactElement } from "react";

import { NotificationListScreen } from "../../../src/features/notifications/notification-list-screen";

export default function NotificationsRoute(): ReactElement {
  return <NotificationListScreen />;
}
