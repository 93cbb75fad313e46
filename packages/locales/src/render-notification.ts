import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import {
  NOTIFICATION_EVENTS,
  type NotificationPayload,
} from "@ridgeboard/domain/notifications/notification-events";
import type { UserNotification } from "@ridgeboard/domain/notifications/notification-routes";

import { getTranslator } from "./create-i18n";
import { formatCalendarDate } from "./format-date";
import { formatQuantity } from "./format-number";
import { inflectUnit } from "./inflect-unit";

type RenderedField = "kind" | "targetType" | "title" | "body";

export interface StoredNotification extends Omit<UserNotification, RenderedField> {
  readonly payload: NotificationPayload;
}

export function renderNotification(
  { payload, ...notification }: StoredNotification,
  locale: Locale,
): UserNotification {
  const t = getTranslator(locale);
  const { targetName, actorName, warehouseName, unit, notes, expectedReturn, quantity } = payload;
  const sentence = t(`notifications.events.${notification.event}`, {
    actorName: actorName ?? "",
    warehouseName: warehouseName ?? "",
    unit: unit && quantity ? inflectUnit(unit, quantity) : "",
    date: expectedReturn ? formatCalendarDate(expectedReturn, locale) : "",
    quantity: quantity ? formatQuantity(quantity, locale) : "",
  });
  return {
    ...notification,
    ...NOTIFICATION_EVENTS[notification.event],
    title: targetName,
    body: notes ? `${sentence}\n${t("notifications.quotedNotes", { notes })}` : sentence,
  };
}
