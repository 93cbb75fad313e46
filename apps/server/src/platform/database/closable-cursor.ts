import type { EventEmitter } from "node:events";

import type { PostgresCursor } from "kysely";
import PgCursor from "pg-cursor";

/** pg-cursor without its callback overloads. */
const Cursor: new <Row>(text: string, values: unknown[]) => PostgresCursor<Row> & EventEmitter =
  PgCursor;

/** After an error, pg-cursor's `close` waits for a message that a lost connection never sends. */
export class ClosableCursor<Row> extends Cursor<Row> {
  private hasFailed = false;

  constructor(text: string, values: unknown[]) {
    super(text, values);
    this.once("error", () => (this.hasFailed = true));
  }

  override async close(): Promise<void> {
    if (!this.hasFailed) await super.close();
  }
}
