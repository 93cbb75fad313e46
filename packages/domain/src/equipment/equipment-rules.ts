import { getToday } from "../dates/calendar-date";
import { createFieldError } from "../errors/api-error";
import { hasPermission, type Viewer } from "../permissions/permissions";
import type { Equipment, EquipmentCondition, EquipmentStatus } from "./equipment-schemas";

export type EquipmentAction =
  | "request"
  | "withdraw"
  | "return"
  | "checkIn"
  | "changeReturnDate"
  | "startMaintenance"
  | "finishMaintenance"
  | "edit"
  | "archive";

export function getAllowedActions(
  { userId, role }: Viewer,
  { status, holderId, ownRequestId }: Pick<Equipment, "status" | "holderId" | "ownRequestId">,
): Readonly<Record<EquipmentAction, boolean>> {
  const canView = hasPermission(role, "equipment", "view");
  const canEdit = hasPermission(role, "equipment", "edit");
  return {
    request: canView && status === "available" && ownRequestId === null,
    withdraw: ownRequestId !== null,
    return: holderId === userId,
    checkIn: canEdit && status === "assigned" && holderId !== userId,
    changeReturnDate: canEdit && status === "assigned",
    startMaintenance: canEdit && status === "available",
    finishMaintenance: canEdit && status === "under_maintenance",
    edit: canEdit,
    archive: hasPermission(role, "equipment", "delete") && status !== "assigned",
  };
}

export function canViewEquipment(viewer: Viewer, holderId: string | null | undefined): boolean {
  return holderId === viewer.userId || hasPermission(viewer.role, "equipment", "view");
}

export function canViewSignature(viewer: Viewer, signerId: string | null): boolean {
  return signerId === viewer.userId || hasPermission(viewer.role, "equipment", "edit");
}

export function getStatusAfterReturn(condition: EquipmentCondition): EquipmentStatus {
  return condition === "damaged" ? "under_maintenance" : "available";
}

/** `today` is the date in the company's time zone. Equipment that is due today is not overdue. */
export function isOverdue(expectedReturn: string | null, today: string): boolean {
  return expectedReturn !== null && expectedReturn < today;
}

export function assertReturnDateNotPast(expectedReturn: string | null, timeZone: string): void {
  if (isOverdue(expectedReturn, getToday(timeZone))) {
    throw createFieldError("expectedReturn", "return_date_past");
  }
}
