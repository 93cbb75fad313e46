import type {
  ChecklistItem,
  QcDecision,
  QcOutcome,
  QcResult,
} from "@ridgeboard/domain/qc/qc-schemas";

export interface ResultValues {
  itemId: string;
  title: string;
  outcome: QcOutcome;
  note: string;
  photoIds: string[];
}

export interface ReviewValues {
  decision: QcDecision;
  notes: string;
  /** Only the items that the inspector has marked. */
  results: ResultValues[];
}

export interface ReviewRow {
  readonly itemId: string;
  readonly title: string;
  readonly previousFailure: QcResult | undefined;
  readonly result: ResultValues | undefined;
}

/**
 * One row per checklist item, in order. An item that is marked or on the punch list keeps its row
 * and its title when an admin removes or renames it.
 */
export function buildReviewRows(
  checklistItems: readonly ChecklistItem[],
  punchList: readonly QcResult[],
  results: readonly ResultValues[],
): ReviewRow[] {
  const titlesByItemId = new Map(checklistItems.map(({ id, title }) => [id, title]));
  for (const { itemId, title } of [...punchList, ...results]) titlesByItemId.set(itemId, title);
  return [...titlesByItemId].map(([itemId, title]) => ({
    itemId,
    title,
    previousFailure: punchList.find((failure) => failure.itemId === itemId),
    result: results.find((result) => result.itemId === itemId),
  }));
}

export function buildResult(
  { itemId, title, result }: ReviewRow,
  outcome: QcOutcome,
): ResultValues {
  return { itemId, title, note: "", photoIds: [], ...result, outcome };
}

export function replaceResult(rows: readonly ReviewRow[], result: ResultValues): ResultValues[] {
  return rows.flatMap((row) => (row.itemId === result.itemId ? result : (row.result ?? [])));
}

/** A previous failure is never passed in bulk: the inspector has to mark it. */
export function canPassInBulk({ result, previousFailure }: ReviewRow): boolean {
  return result === undefined && previousFailure === undefined;
}

export function passRemainingRows(rows: readonly ReviewRow[]): ResultValues[] {
  return rows.flatMap((row) =>
    canPassInBulk(row) ? buildResult(row, "pass") : (row.result ?? []),
  );
}
