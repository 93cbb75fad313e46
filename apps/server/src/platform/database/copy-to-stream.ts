import { createQueryId, PostgresQueryCompiler, type RawBuilder } from "kysely";
import pg from "pg";
import { type CopyToStreamQuery, to as createCopyToQuery } from "pg-copy-streams";

/** COPY accepts no bound parameters, so each one is written as an escaped string literal. */
class LiteralQueryCompiler extends PostgresQueryCompiler {
  protected override appendValue(value: unknown): void {
    if (typeof value !== "string") {
      throw new TypeError(`A COPY parameter must be a string, got ${typeof value}`);
    }
    this.append(pg.escapeLiteral(value));
  }
}

/** Passes the output of a `copy ... to stdout` statement to `consume`, which may stop early. */
export async function copyToStream<Result>(
  pool: pg.Pool,
  statement: RawBuilder<unknown>,
  consume: (output: CopyToStreamQuery) => Promise<Result>,
): Promise<Result> {
  const query = new LiteralQueryCompiler().compileQuery(
    statement.toOperationNode(),
    createQueryId(),
  );
  const client = await pool.connect();
  const output = client.query(createCopyToQuery(query.sql));
  // pg-copy-streams emits an error without destroying the stream, even after `consume` has settled.
  output.on("error", () => output.destroy());
  try {
    return await consume(output);
  } finally {
    // Closing the connection is what stops an unfinished COPY.
    client.release(!output.readableEnded);
  }
}
