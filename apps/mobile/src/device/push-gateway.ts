import type {
  NotificationLink,
  PushPermission,
  UserNotification,
} from "@ridgeboard/domain/notifications/notification-routes";
import { createContext, use } from "react";

/** Delivers notifications outside the app's screens. An entry point passes in the implementation. */
export interface PushGateway {
  /** Starts delivery for the signed-in user, until sign-out. It is safe to call repeatedly. */
  readonly register: (options?: { readonly mayPrompt?: boolean }) => Promise<PushPermission>;
  /** `handler` receives each new notification. Returns the function that unsubscribes. */
  readonly onMessage: (handler: (notification: UserNotification) => void) => () => void;
  /** `handler` receives each tapped notification, including one that launched the app. */
  readonly onOpen: (handler: (link: NotificationLink) => void) => () => void;
}

export const PushGatewayContext = createContext<PushGateway | null>(null);

export function usePushGateway(): PushGateway {
  const pushGateway = use(PushGatewayContext);
  if (pushGateway === null)
    throw new Error("usePushGateway requires a PushGatewayContext provider");
  return pushGateway;
}
