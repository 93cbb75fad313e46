import { Readable } from "node:stream";

import type { ExportColumn } from "./export-columns";
import type { RowBatches } from "./read-export-rows";
import { writeCsvHeader, writeCsvRows } from "./write-csv";

/** Fetches a batch only when the reader needs it, and fails after `stallTimeoutMs` without one. */
export function createCsvStream(
  columns: readonly ExportColumn[],
  batches: RowBatches,
  stallTimeoutMs: number,
): Readable {
  const stream = Readable.from(generateChunks(), { objectMode: false });
  const stallTimer = setTimeout(() => {
    stream.destroy(new Error(`The export made no progress for ${stallTimeoutMs} ms`));
  }, stallTimeoutMs);

  async function* generateChunks(): AsyncGenerator<string> {
    yield writeCsvHeader(columns);
    for await (const rows of batches) {
      stallTimer.refresh();
      yield writeCsvRows(columns, rows);
    }
  }

  return stream.once("close", () => clearTimeout(stallTimer));
}
