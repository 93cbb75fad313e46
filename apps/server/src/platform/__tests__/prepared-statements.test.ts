import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { isOneOf, matchesSearchWords } from "../database/conditions";

const server = setUpTestServer();

function isPreparedAfterRunning(condition) {
  return server.database.connection().execute(async (connection) => {
    const query = connection.selectFrom("materials").select("id").where(condition);
    await query.execute();
    const { rows } = await sql`select statement from pg_prepared_statements`.execute(connection);
    return rows.some((row) => row.statement === query.compile().sql);
  });
}

test("a parameterized statement is prepared", async () => {
  expect(await isPreparedAfterRunning(isOneOf("sku", ["TPO-60"]))).toBe(true);
});

test("a search is not prepared, so it never gets a generic plan", async () => {
  expect(await isPreparedAfterRunning(matchesSearchWords("searchText", "nail"))).toBe(false);
});
