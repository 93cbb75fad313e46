import {
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
  sql,
} from "kysely";
import type pg from "pg";

/** Bounds the plan cache of each connection. Statements past the limit run unprepared. */
const MAX_PREPARED_STATEMENTS = 1000;
/** The length that PostgreSQL assumes for an array whose value it does not know. */
const ASSUMED_ARRAY_LENGTH = 10;
const CUSTOM_PLAN_COMMENT = "/* custom plan */";

/**
 * A statement that contains this runs unprepared, and is planned for its actual values. Use it where
 * the best plan depends on them: after five runs a prepared statement may keep one plan for all.
 */
export const CUSTOM_PLAN = sql.raw(CUSTOM_PLAN_COMMENT);

/**
 * A uuid[] parameter. PostgreSQL plans a statement again on every run when it sees a short array,
 * because that plan looks cheaper than the cached one, so a short array is hidden in a subquery.
 */
export function bindIdArray(ids: readonly string[]): RawBuilder<string[]> {
  return ids.length <= ASSUMED_ARRAY_LENGTH ? sql`(select ${ids}::uuid[])` : sql`${ids}::uuid[]`;
}

/** Names each parameterized statement, so that PostgreSQL parses it once per connection. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (text.includes(CUSTOM_PLAN_COMMENT)) return undefined;
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();

    function query(statement: string | PostgresCursor<unknown>, values: unknown[] = []): unknown {
      if (typeof statement !== "string")
        return client.query(statement as unknown as pg.Submittable);
      if (values.length === 0) return client.query(statement);
      return client.query({ name: getStatementName(statement), text: statement, values });
    }

    return { query: query as PostgresPoolClient["query"], release: client.release };
  }

  return { connect, end: () => pool.end() };
}
