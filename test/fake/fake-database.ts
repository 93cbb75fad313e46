import { randomUUID } from "node:crypto";

import { ApiError } from "@ridgeboard/domain/errors/api-error";

/** Rows are plain mutable objects. A table exists from its first use; `filter` matches by equality. */
export function createFakeDatabase() {
  const tables = new Map();

  function select(tableName, filter = {}) {
    const conditions = Object.entries(filter);
    return (tables.get(tableName) ?? []).filter((row) =>
      conditions.every(([column, value]) => row[column] === value),
    );
  }

  function find(tableName, filter) {
    return select(tableName, filter)[0];
  }

  function findOrThrow(tableName, filter) {
    const row = find(tableName, filter);
    if (!row) throw new ApiError("not_found");
    return row;
  }

  function insert(tableName, fields) {
    const row = { id: randomUUID(), createdAt: new Date().toISOString(), ...fields };
    tables.set(tableName, [...select(tableName), row]);
    return row;
  }

  function remove(tableName, filter) {
    const removedRows = select(tableName, filter);
    tables.set(
      tableName,
      select(tableName).filter((row) => !removedRows.includes(row)),
    );
  }

  return { select, find, findOrThrow, insert, remove };
}
