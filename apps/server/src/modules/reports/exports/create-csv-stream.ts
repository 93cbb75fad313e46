import { Readable } from "node:stream";

import Papa from "papaparse";

import type { ExportColumn } from "./export-columns";
import { escapeEmbeddedFormulas } from "./formula-escaping";

/** Puts the header before `csvRows`, and fails when no chunk passes for `stallTimeoutMs`. */
export function createCsvStream(
  columns: readonly ExportColumn[],
  csvRows: AsyncIterable<Buffer>,
  stallTimeoutMs: number,
): Readable {
  const stream = Readable.from(generateChunks(), { objectMode: false });
  const stallTimer = setTimeout(() => {
    stream.destroy(new Error(`The export made no progress for ${stallTimeoutMs} ms`));
  }, stallTimeoutMs);

  async function* generateChunks(): AsyncGenerator<string | Buffer> {
    yield formatHeader(columns);
    for await (const chunk of csvRows) {
      stallTimer.refresh();
      yield chunk;
    }
  }

  return stream.once("close", () => clearTimeout(stallTimer));
}

/** Without the byte-order mark Excel does not read the file as UTF-8. */
function formatHeader(columns: readonly ExportColumn[]): string {
  const line = Papa.unparse([columns.map(({ header }) => escapeEmbeddedFormulas(header))], {
    quotes: (header: string) => header.includes(";"),
    escapeFormulae: true,
  });
  return `${Papa.BYTE_ORDER_MARK}${line}\n`;
}
