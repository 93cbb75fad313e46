import {
  type NotificationLink,
  notificationRoutes,
  type PushPermission,
  type UserNotification,
} from "@ridgeboard/domain/notifications/notification-routes";

import { defineBackgroundSchedule } from "./background-schedule";
import { clearDeliveryLog, takeUndelivered } from "./delivery-log";
import { notificationDisplay } from "./notification-display";
import type { PushHost } from "./push-host";
import { registerDevice } from "./register-device";

type MessageHandler = (notification: UserNotification) => void;

/**
 * Push without a vendor. It asks the server for unread notifications when the event stream reports
 * a change, and on a background schedule otherwise. Create it at the top level of the entry point.
 */
export class ServerPushGateway {
  private readonly host: PushHost;
  private readonly messageHandlers = new Set<MessageHandler>();
  private readonly backgroundSchedule = defineBackgroundSchedule(() => this.runCheck());
  private taskQueue = Promise.resolve(true);
  private queuedCheck: Promise<boolean> | undefined;
  private isDeviceRegistered = false;

  constructor(host: PushHost) {
    this.host = host;
    host.liveUpdates.subscribe((topics) => {
      if (topics.includes("notifications")) void this.runCheck();
    });
    host.session.store.subscribe(({ profile }, { profile: previousProfile }) => {
      const hasUserLeft = previousProfile !== null && previousProfile.user.id !== profile?.user.id;
      if (hasUserLeft) void this.enqueueTask(() => this.stopDelivery());
    });
  }

  async register({ mayPrompt = false } = {}): Promise<PushPermission> {
    // Android shows its permission prompt only once a channel exists.
    await notificationDisplay.configureChannel(this.host.i18n.t("notifications.title"));
    const permission = mayPrompt
      ? await notificationDisplay.requestPermission()
      : await notificationDisplay.getPermission();
    if (permission === "granted") {
      void this.enqueueTask(() => this.startDelivery());
      void this.runCheck();
    }
    return permission;
  }

  onMessage(handler: MessageHandler): () => void {
    this.messageHandlers.add(handler);
    return () => void this.messageHandlers.delete(handler);
  }

  onOpen(handler: (link: NotificationLink) => void): () => void {
    return notificationDisplay.subscribeToTaps(handler);
  }

  /** Callers share a check that has not started yet. */
  private runCheck(): Promise<boolean> {
    this.queuedCheck ??= this.enqueueTask(() => {
      this.queuedCheck = undefined;
      return this.deliverNewNotifications();
    });
    return this.queuedCheck;
  }

  /** Tasks share the delivery log, so they run one at a time. Resolves to false when `task` fails. */
  private enqueueTask(task: () => Promise<void>): Promise<boolean> {
    // A failure is routine on a weak signal. The next event, check or `register` repeats the work.
    this.taskQueue = this.taskQueue.then(task).then(
      () => true,
      () => false,
    );
    return this.taskQueue;
  }

  private async startDelivery(): Promise<void> {
    if (this.isDeviceRegistered || this.host.session.store.getState().profile === null) return;
    await this.backgroundSchedule.startChecks();
    await registerDevice(this.host.api);
    this.isDeviceRegistered = true;
  }

  /** Crews share phones, so nothing of the previous user stays in the notification tray. */
  private async stopDelivery(): Promise<void> {
    this.isDeviceRegistered = false;
    await Promise.all([
      notificationDisplay.dismissAllNotifications(),
      clearDeliveryLog(),
      this.backgroundSchedule.stopChecks(),
    ]);
  }

  private async deliverNewNotifications(): Promise<void> {
    const { restore, api, session, preferences } = this.host;
    await restore();
    const { profile } = session.store.getState();
    if (profile === null || (await notificationDisplay.getPermission()) !== "granted") return;

    const query = { locale: preferences.store.getState().locale };
    const { items } = await api.send(notificationRoutes.listUnreadNotifications, { query });
    const undelivered = await takeUndelivered(profile.user.id, items);
    // Oldest first, which leaves the newest at the top of the tray.
    for (const notification of undelivered.reverse()) {
      await notificationDisplay.showNotification(notification);
      for (const handler of this.messageHandlers) handler(notification);
    }
  }
}
