import { type AuditEvent, auditEventSchema } from "@ridgeboard/domain/people/audit-events";
import { sql } from "kysely";

import type { DatabaseTransaction } from "../../platform/database/create-database";

export interface AuditContext {
  readonly transaction: DatabaseTransaction;
  readonly actor: { readonly companyId: string; readonly userId: string };
}

/** Appends `events` to the company's audit log, in order and in one statement. */
export async function recordAuditEntries(
  { transaction, actor }: AuditContext,
  events: readonly AuditEvent[],
): Promise<void> {
  if (events.length === 0) return;
  // Parsing drops undeclared properties, so a payload may be given a whole record.
  const eventsJson = JSON.stringify(events.map((event) => auditEventSchema.parse(event)));
  await sql`
    insert into audit_entries (company_id, actor_id, kind, payload)
    select ${actor.companyId}, ${actor.userId}, event ->> 'kind', event -> 'payload'
    from jsonb_array_elements(${eventsJson}::jsonb) event
  `.execute(transaction);
}
