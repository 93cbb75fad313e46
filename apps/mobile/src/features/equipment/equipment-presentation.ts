import { addDays } from "@ridgeboard/domain/dates/calendar-date";
import { isOverdue } from "@ridgeboard/domain/equipment/equipment-rules";
import type {
  EquipmentCondition,
  EquipmentStatus,
  Usage,
} from "@ridgeboard/domain/equipment/equipment-schemas";
import type { IconName } from "@ridgeboard/ui/components/icon";
import type { Tone } from "@ridgeboard/ui/theme";
import type { TFunction } from "i18next";

import type { Formatters } from "../../i18n/use-format";

export const STATUS_TONES: Readonly<Record<EquipmentStatus, Tone>> = {
  available: "success",
  assigned: "accent",
  under_maintenance: "warning",
};

export const CONDITION_BADGES: Readonly<
  Record<EquipmentCondition, { tone: Tone; icon: IconName }>
> = {
  excellent: { tone: "neutral", icon: "star" },
  good: { tone: "neutral", icon: "thumbs-up" },
  normal: { tone: "neutral", icon: "check" },
  fair: { tone: "neutral", icon: "alert-circle" },
  damaged: { tone: "danger", icon: "alert-triangle" },
};

type UsageDisplayState = Usage["state"] | "withdrawn" | "overdue";

export const USAGE_TONES: Readonly<Record<UsageDisplayState, Tone>> = {
  requested: "warning",
  approved: "accent",
  overdue: "danger",
  returned: "success",
  declined: "neutral",
  withdrawn: "neutral",
};

export function getUsageDisplayState(usage: Usage, today: string): UsageDisplayState {
  if (usage.declineReason === "withdrawn") return "withdrawn";
  if (usage.state === "approved" && isOverdue(usage.expectedReturn, today)) return "overdue";
  return usage.state;
}

export function describeDueDate(t: TFunction, format: Formatters, expectedReturn: string): string {
  const today = format.getToday();
  if (expectedReturn === today) return t("equipment.due.today");
  if (expectedReturn === addDays(today, 1)) return t("equipment.due.tomorrow");
  const date = format.formatCalendarDate(expectedReturn);
  return t(isOverdue(expectedReturn, today) ? "equipment.due.past" : "equipment.due.future", {
    date,
  });
}
