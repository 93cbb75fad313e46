import type {
  NotificationEvent,
  NotificationTargetType,
} from "@ridgeboard/domain/notifications/notification-events";
import type {
  NotificationLink,
  UserNotification,
} from "@ridgeboard/domain/notifications/notification-routes";
import type { IconName } from "@ridgeboard/ui/components/icon";
import type { Tone } from "@ridgeboard/ui/theme";
import type { Href } from "expo-router";

interface Appearance {
  readonly icon: IconName;
  readonly tone: Tone;
}

const TARGET_PATHS = { job: "/jobs", equipment: "/equipment", material: "/inventory" } as const;

const TARGET_ICONS: Readonly<Record<NotificationTargetType, IconName>> = {
  job: "clipboard",
  equipment: "tool",
  material: "package",
};

const APPEARANCE_BY_EVENT: Readonly<Partial<Record<NotificationEvent, Appearance>>> = {
  job_assigned: { icon: "user-plus", tone: "accent" },
  job_started: { icon: "play", tone: "accent" },
  job_sent_to_qc: { icon: "check-square", tone: "warning" },
  qc_approved: { icon: "check-circle", tone: "success" },
  qc_rejected: { icon: "x-circle", tone: "danger" },
  equipment_approved: { icon: "tool", tone: "success" },
  equipment_declined: { icon: "tool", tone: "danger" },
  equipment_due_tomorrow: { icon: "clock", tone: "warning" },
  equipment_overdue: { icon: "clock", tone: "danger" },
  stock_low: { icon: "package", tone: "warning" },
};

export function getTargetPath({ targetType, targetId }: NotificationLink): Href & string {
  return `${TARGET_PATHS[targetType]}/${targetId}`;
}

export function getAppearance({ event, targetType, read }: UserNotification): Appearance {
  const appearance = APPEARANCE_BY_EVENT[event] ?? {
    icon: TARGET_ICONS[targetType],
    tone: "accent",
  };
  return read ? { ...appearance, tone: "neutral" } : appearance;
}
