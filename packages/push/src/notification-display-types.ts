import type {
  NotificationLink,
  PushPermission,
  UserNotification,
} from "@ridgeboard/domain/notifications/notification-routes";

/** The operating system's notifications. */
export interface NotificationDisplay {
  /** Android lists `channelName` in the app's notification settings. */
  readonly configureChannel: (channelName: string) => Promise<void>;
  readonly getPermission: () => Promise<PushPermission>;
  readonly requestPermission: () => Promise<PushPermission>;
  /** A second call with the same notification replaces the first. */
  readonly showNotification: (notification: UserNotification) => Promise<void>;
  readonly dismissAllNotifications: () => Promise<void>;
  readonly subscribeToTaps: (handler: (link: NotificationLink) => void) => () => void;
}
