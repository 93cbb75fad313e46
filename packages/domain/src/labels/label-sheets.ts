import type { PaperSize } from "../printing/paper-size";

const INCH = 72;
const MILLIMETER = INCH / 25.4;

/** Lengths are in points. The grid is centered on the page, and its rows have no gap. */
export interface LabelSheet {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly labelWidth: number;
  readonly labelHeight: number;
  readonly columnGap: number;
}

export const LABEL_SHEETS: Readonly<Record<PaperSize, LabelSheet>> = {
  // Avery L7160
  a4: {
    columnCount: 3,
    rowCount: 7,
    labelWidth: 63.5 * MILLIMETER,
    labelHeight: 38.1 * MILLIMETER,
    columnGap: 2.54 * MILLIMETER,
  },
  // Avery 5160
  letter: {
    columnCount: 3,
    rowCount: 10,
    labelWidth: 2.625 * INCH,
    labelHeight: INCH,
    columnGap: 0.125 * INCH,
  },
};

export function countLabelsPerSheet(paperSize: PaperSize): number {
  const { columnCount, rowCount } = LABEL_SHEETS[paperSize];
  return columnCount * rowCount;
}

/** `startPosition` counts from 1, left to right and top to bottom. */
export function countSheets(
  paperSize: PaperSize,
  startPosition: number,
  labelCount: number,
): number {
  return Math.ceil((startPosition - 1 + labelCount) / countLabelsPerSheet(paperSize));
}
