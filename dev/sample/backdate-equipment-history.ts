import type pg from "pg";

/** Writes the database directly, because the API accepts no date in the past. */
export async function backdateEquipmentHistory(
  client: pg.Client,
  overdueEquipmentIds: readonly string[],
): Promise<void> {
  await client.query(`
      update equipment_usages
      set requested_at = requested_at - interval '16 days 50 minutes',
        decided_at = decided_at - interval '16 days',
        returned_at = returned_at - interval '11 days 2 hours',
        expected_return = expected_return - 11
      where state = 'returned';

      update maintenance_entries set at = at - interval '11 days 2 hours'
      where kind = 'returned_damaged';

      -- Orders each tool's first usage before the one that damaged it.
      update equipment_usages
      set requested_at = requested_at - interval '14 days',
        decided_at = decided_at - interval '14 days',
        returned_at = returned_at - interval '14 days',
        expected_return = expected_return - 14
      where condition_in <> 'damaged';

      update equipment_usages
      set requested_at = requested_at - interval '6 days 35 minutes',
        decided_at = decided_at - interval '6 days'
      where state = 'approved';
    `);
  await client.query(
    `update equipment_usages set expected_return = current_date - 3
      where state = 'approved' and equipment_id = any($1)`,
    [overdueEquipmentIds],
  );
}
