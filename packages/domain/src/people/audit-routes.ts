import { z } from "zod";

import { ADMIN_ACCESS } from "../api/access";
import { createPageSchema, pageQuery } from "../api/pagination";
import { idValue, instantValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { createSortFields } from "../api/sorting";
import { auditEventSchema } from "./audit-events";

export const AUDIT_CATEGORIES = ["people", "roles", "prices", "company"] as const;

const auditEntrySchema = z
  .object({ id: idValue, actorId: idValue, actorName: z.string(), at: instantValue })
  .and(auditEventSchema);

export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditRoutes = {
  listAuditEntries: defineRoute({
    method: "GET",
    path: "/audit-entries",
    summary: "List changes to people, roles, prices and company settings",
    access: ADMIN_ACCESS,
    topics: ["people", "inventory"],
    query: pageQuery.extend({
      category: z.enum(AUDIT_CATEGORIES).optional(),
      ...createSortFields(["at"], "at", "desc"),
    }),
    response: createPageSchema(auditEntrySchema),
  }),
};
