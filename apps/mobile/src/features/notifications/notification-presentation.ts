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

interface Appearance {
  readonly icon: IconName;
  readonly tone: Tone;
}

const TARGETS: Readonly<Record<NotificationTargetType, { path: string; icon: IconName }>> = {
  job: { path: "/jobs", icon: "clipboard" },
  equipment: { path: "/equipment", icon: "tool" },
  material: { path: "/inventory", icon: "package" },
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

export function getTargetPath({ targetType, targetId }: NotificationLink): string {
  return `${TARGETS[targetType].path}/${targetId}`;
}

export function getAppearance({ event, targetType, read }: UserNotification): Appearance {
  const appearance = APPEARANCE_BY_EVENT[event] ?? {
    icon: TARGETS[targetType].icon,
    tone: "accent",
  };
  return read ? { ...appearance, tone: "neutral" } : appearance;
}
