import {
  NOTIFICATION_EVENTS,
  type NotificationEvent,
  type NotificationPayload,
  type NotificationTargetType,
} from "@ridgeboard/domain/notifications/notification-events";
import type { PermissionModule, RoleKind } from "@ridgeboard/domain/permissions/permissions";
import { sql } from "kysely";

import type { TransactionContext } from "../../platform/database/run-transaction";

const MODULE_BY_TARGET_TYPE: Readonly<Record<NotificationTargetType, PermissionModule>> = {
  job: "jobs",
  equipment: "equipment",
  material: "inventory",
};

/** A background task has a company but no user. */
interface NotificationContext extends TransactionContext {
  readonly actor: {
    readonly companyId: string;
    readonly userId?: string;
    readonly displayName?: string;
  };
}

interface NewNotification {
  readonly event: NotificationEvent;
  readonly targetId: string;
  readonly payload: Omit<NotificationPayload, "actorName">;
  /** The union of these groups. `editors` hold the edit permission of the target's module. */
  readonly recipients: {
    readonly userIds?: readonly string[];
    readonly roleKind?: RoleKind;
    readonly editors?: boolean;
    /** The holder of the target equipment, who needs no view permission. */
    readonly holderId?: string;
  };
}

/** Skips the actor, deactivated members, and members who may not view the target's module. */
export async function createNotifications(
  { transaction, actor, publishChange }: NotificationContext,
  { event, targetId, payload, recipients }: NewNotification,
): Promise<void> {
  const module = MODULE_BY_TARGET_TYPE[NOTIFICATION_EVENTS[event].targetType];
  const storedPayload: NotificationPayload = { ...payload, actorName: actor.displayName };
  const { rows } = await sql<{ userId: string }>`
    insert into notifications (company_id, user_id, event, target_id, payload)
    select membership.company_id, membership.user_id, ${event}, ${targetId}, ${storedPayload}
    from memberships membership
    join roles role on role.id = membership.role_id
    where membership.company_id = ${actor.companyId}
      and membership.active
      and membership.user_id is distinct from ${actor.userId ?? null}
      and (
        (role.permissions -> ${module}::text -> 'view')::boolean
        or membership.user_id = ${recipients.holderId ?? null}
      )
      and (
        membership.user_id = any(${recipients.userIds ?? []})
        or membership.user_id = ${recipients.holderId ?? null}
        or role.kind = ${recipients.roleKind ?? null}
        or (${recipients.editors ?? false} and (role.permissions -> ${module}::text -> 'edit')::boolean)
      )
    returning user_id
  `.execute(transaction);
  for (const { userId } of rows) {
    publishChange({ topics: ["notifications"], companyId: actor.companyId, userId });
  }
}
