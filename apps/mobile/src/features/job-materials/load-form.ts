import type { RouteInput } from "@ridgeboard/domain/api/route";
import type { StockKey } from "@ridgeboard/domain/inventory/ledger";
import type { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import { compareDecimals, isDecimal, isZero } from "@ridgeboard/domain/numbers/decimal";

import {
  createLineFromJobLine,
  type DraftLine,
  type DraftValues,
  toRequestLine,
} from "./draft-lines";
import { findLine, getRemainingLines } from "./job-lines";

export type ShortLine = DraftLine & { readonly availableQuantity: string };

/** A load starts with all that remains of the plan. */
export function createLoadValues(jobLines: JobLine[]): DraftValues {
  const lines = getRemainingLines(jobLines).map((line) =>
    createLineFromJobLine(line, line.remainingQuantity),
  );
  return { lines, snapshot: jobLines };
}

export function buildLoadInput(
  jobId: string,
  { lines, snapshot }: DraftValues,
): RouteInput<typeof movementRoutes.createLoad> {
  const requestLines = lines.map((line) => ({
    ...toRequestLine(line),
    expectedNetQuantity: findLine(snapshot, line)?.netQuantity ?? "0",
  }));
  return { params: { id: jobId }, body: { lines: requestLines } };
}

/** Resets each line that has changed to what remains of its plan, and keeps the others as typed. */
export function rebaseLoadValues(
  { lines, snapshot }: DraftValues,
  jobLines: JobLine[],
): DraftValues {
  function hasChanged(key: StockKey): boolean {
    const before = findLine(snapshot, key);
    const after = findLine(jobLines, key);
    return (
      before?.netQuantity !== after?.netQuantity ||
      before?.plannedQuantity !== after?.plannedQuantity
    );
  }

  const changedLines = createLoadValues(jobLines).lines.filter(hasChanged);
  const keptLines = lines.filter((line) => !hasChanged(line));
  return { lines: [...changedLines, ...keptLines], snapshot: jobLines };
}

/** Replaces the line's price and availability with the latest figures, where the job has them. */
export function applyCurrentSupply(line: DraftLine, jobLines: readonly JobLine[]): DraftLine {
  const { unitPrice, availableQuantity } = findLine(jobLines, line)?.supply ?? line;
  return { ...line, unitPrice, availableQuantity };
}

export function isShortLine(line: DraftLine): line is ShortLine {
  if (line.availableQuantity === null || !isDecimal(line.quantity)) return false;
  return compareDecimals(line.quantity, line.availableQuantity) > 0;
}

/** Lowers each short line to what is available, and drops it when that is nothing. */
export function limitToAvailable(lines: readonly DraftLine[]): DraftLine[] {
  return lines.flatMap((line) => {
    if (!isShortLine(line)) return line;
    return isZero(line.availableQuantity) ? [] : { ...line, quantity: line.availableQuantity };
  });
}
