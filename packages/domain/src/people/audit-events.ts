import { z } from "zod";

import { idValue, moneyValue } from "../api/response-fields";
import { PERMISSION_ACTIONS, PERMISSION_MODULES, roleKindSchema } from "../permissions/permissions";

/** Payloads copy names, so an entry stays readable after a rename or a deletion. */
const roleSnapshot = z.object({ name: z.string(), kind: roleKindSchema });
const permissionList = z.array(
  z.object({ module: z.enum(PERMISSION_MODULES), action: z.enum(PERMISSION_ACTIONS) }),
);

export const auditEventSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.enum(["invitation_sent", "invitation_revoked"]),
    payload: z.object({ email: z.string(), role: roleSnapshot }),
  }),
  z.object({
    kind: z.enum(["member_joined", "role_deleted"]),
    payload: z.object({ role: roleSnapshot }),
  }),
  z.object({ kind: z.literal("member_left"), payload: z.object({}) }),
  z.object({
    kind: z.enum(["member_deactivated", "member_reactivated"]),
    payload: z.object({ memberName: z.string() }),
  }),
  z.object({
    kind: z.literal("member_role_changed"),
    payload: z.object({ memberName: z.string(), previousRole: roleSnapshot, role: roleSnapshot }),
  }),
  z.object({
    kind: z.enum(["role_created", "role_permissions_changed"]),
    payload: z.object({ role: roleSnapshot, granted: permissionList, revoked: permissionList }),
  }),
  z.object({
    kind: z.enum([
      "role_renamed",
      "company_renamed",
      "company_currency_changed",
      "company_time_zone_changed",
    ]),
    payload: z.object({ previousValue: z.string(), value: z.string() }),
  }),
  z.object({
    kind: z.literal("material_price_changed"),
    payload: z.object({
      materialId: idValue,
      materialName: z.string(),
      previousPrice: moneyValue,
      price: moneyValue,
    }),
  }),
]);

export type AuditEvent = z.infer<typeof auditEventSchema>;
