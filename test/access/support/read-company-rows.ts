import { sql } from "kysely";

/** Every row that belongs to the company or to one of its members, as sorted JSON strings. */
export async function readCompanyRows(database, companyId) {
  const { rows: ownerColumns } = await sql`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public'
      and (column_name in ('company_id', 'user_id')
        or (column_name = 'id' and table_name in ('companies', 'users')))
  `.execute(database);
  const selections = ownerColumns.map(
    ({ tableName, columnName }) => sql`
      select to_jsonb(stored_row)::text as json from ${sql.table(tableName)} stored_row
      where ${sql.ref(columnName)} in (select id from owner_ids)
    `,
  );
  const { rows } = await sql`
    with owner_ids (id) as (
      select unnest(array[company_id, user_id]) from memberships where company_id = ${companyId}
    )
    ${sql.join(selections, sql` union all `)}
  `.execute(database);
  return rows.map(({ json }) => json).sort();
}
