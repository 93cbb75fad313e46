import { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";
import { useQuery } from "@tanstack/react-query";

import { buildQueryOptions } from "../../api/use-api-query";
import { useServices } from "../../state/services-context";
import { useCanCall } from "../../state/use-session";

/** It does not use useApiQuery, because it also runs outside screens and has no data age to show. */
export function useUnreadCount(): number {
  const { api } = useServices();
  const route = notificationRoutes.listNotifications;
  const enabled = useCanCall(route);
  const { data } = useQuery({ ...buildQueryOptions(api, route, { query: { limit: 1 } }), enabled });
  return data?.unread ?? 0;
}
