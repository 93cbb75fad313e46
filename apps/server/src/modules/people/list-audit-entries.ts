import type { Page } from "@ridgeboard/domain/api/pagination";
import type { AuditEntry, auditRoutes } from "@ridgeboard/domain/people/audit-routes";

import { fetchPage } from "../../platform/database/fetch-page";
import type { RequestContext } from "../../platform/http/endpoint";

export function listAuditEntries({
  database,
  actor,
  query,
}: RequestContext<typeof auditRoutes.listAuditEntries>): Promise<Page<AuditEntry>> {
  let entries = database
    .selectFrom("auditEntries")
    .innerJoin("users", "users.id", "auditEntries.actorId")
    .select([
      "auditEntries.id",
      "actorId",
      "users.displayName as actorName",
      "kind",
      "payload",
      "at",
    ])
    .where("companyId", "=", actor.companyId)
    .orderBy("auditEntries.id", query.order);
  if (query.category) entries = entries.where("category", "=", query.category);
  return fetchPage(entries.$castTo<AuditEntry>(), query);
}
