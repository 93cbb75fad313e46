import {
  WAITING_KINDS,
  type WaitingGroup,
  type WaitingItem,
  type WaitingKind,
} from "@ridgeboard/domain/dashboard/dashboard-routes";
import { sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import type { CompanyActor } from "../../platform/http/authenticate";
import { WAITING_SOURCES } from "./waiting-sources";

const MAX_ITEMS_PER_KIND = 3;

/** Runs the sources that apply to `actor` in one statement, and leaves out the empty groups. */
export async function listWaitingGroups(
  database: Database,
  actor: CompanyActor,
): Promise<WaitingGroup[]> {
  const kinds = WAITING_KINDS.filter((kind) => WAITING_SOURCES[kind].appliesTo(actor.role));
  const columns = kinds.map(
    (kind) => sql`(
      select json_agg(item)
      from (${WAITING_SOURCES[kind].buildQuery(actor)} limit ${sql.lit(MAX_ITEMS_PER_KIND + 1)}) item
    ) as ${sql.id(kind)}`,
  );
  const { rows } = await sql<Record<WaitingKind, WaitingItem[] | null>>`
    select ${sql.join(columns)}
  `.execute(database);

  return kinds.flatMap((kind) => {
    const items = rows[0]?.[kind];
    if (!items) return [];
    const hasMore = items.length > MAX_ITEMS_PER_KIND;
    return { kind, items: items.slice(0, MAX_ITEMS_PER_KIND), hasMore };
  });
}
