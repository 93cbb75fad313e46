import {
  NOTIFICATION_EVENT_NAMES,
  NOTIFICATION_EVENTS,
  type NotificationTargetType,
} from "@ridgeboard/domain/notifications/notification-events";
import { hasPermission } from "@ridgeboard/domain/permissions/permissions";
import { type Expression, sql, type SqlBool } from "kysely";

import { isOneOf } from "../../platform/database/conditions";
import { type CompanyViewer, isJobVisibleTo } from "../jobs/job-access";

/** A condition on the `notifications` table: addressed to `viewer`, who may still see its target. */
export function isNotificationVisibleTo(viewer: CompanyViewer): Expression<SqlBool> {
  const { companyId, userId, role } = viewer;
  return sql`(
    notifications.user_id = ${userId} and notifications.company_id = ${companyId} and case
      when ${hasTargetType("job")} then exists (
        select from jobs where jobs.id = notifications.target_id and ${isJobVisibleTo(viewer)}
      )
      when ${hasTargetType("equipment")} then ${hasPermission(role, "equipment", "view")} or exists (
        select from equipment
        where equipment.company_id = ${companyId}
          and equipment.id = notifications.target_id
          and equipment.holder_id = ${userId}
      )
      when ${hasTargetType("material")} then ${hasPermission(role, "inventory", "view")}
    end
  )`;
}

function hasTargetType(targetType: NotificationTargetType): Expression<SqlBool> {
  const events = NOTIFICATION_EVENT_NAMES.filter(
    (event) => NOTIFICATION_EVENTS[event].targetType === targetType,
  );
  return isOneOf("notifications.event", events);
}
