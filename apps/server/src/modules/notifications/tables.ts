import type {
  NotificationEvent,
  NotificationPayload,
} from "@ridgeboard/domain/notifications/notification-events";
import type { DevicePlatform } from "@ridgeboard/domain/notifications/notification-routes";
import type { Generated } from "kysely";

export interface NotificationsTables {
  notifications: {
    id: Generated<string>;
    companyId: string;
    userId: string;
    event: NotificationEvent;
    targetId: string;
    payload: NotificationPayload;
    read: Generated<boolean>;
    at: Generated<string>;
  };
  deviceTokens: {
    token: string;
    userId: string;
    sessionId: string;
    platform: DevicePlatform;
    updatedAt: string;
  };
}
