import { scaleLinear } from "d3-scale";

const SEGMENT_GAP_RADIANS = 0.04;
const TICK_COUNT = 4;

export interface ValueAxis {
  readonly ticks: readonly number[];
  /** The distance of `value` from the top of the plot. */
  readonly getY: (value: number) => number;
}

/** An axis with round ticks that always includes zero. */
export function buildValueAxis(values: readonly number[], top: number, bottom: number): ValueAxis {
  const domain = [Math.min(0, ...values), Math.max(0, ...values)];
  const scale = scaleLinear(domain, [bottom, top]).nice(TICK_COUNT);
  return { ticks: scale.ticks(TICK_COUNT), getY: scale };
}

export interface ColumnPage<Column> {
  readonly columns: readonly Column[];
  readonly hasEarlier: boolean;
  readonly hasLater: boolean;
}

/** Page 0 holds the last `pageSize` columns. The earliest page overlaps the next, so it is full too. */
export function getColumnPage<Column>(
  columns: readonly Column[],
  pageSize: number,
  pageIndex: number,
): ColumnPage<Column> {
  const start = Math.max(0, columns.length - (pageIndex + 1) * pageSize);
  const end = start + pageSize;
  return {
    columns: columns.slice(start, end),
    hasEarlier: start > 0,
    hasLater: end < columns.length,
  };
}

/** One arc per value around the origin. They start at the top and follow the reading direction. */
export function buildDonutPaths(
  values: readonly number[],
  radius: number,
  isRtl: boolean,
): string[] {
  const gap = values.length > 1 ? SEGMENT_GAP_RADIANS : 0;
  const total = values.reduce((sum, value) => sum + value, 0);
  const getSweep = scaleLinear([0, total], [0, 2 * Math.PI - gap * values.length]);
  const arcCommand = `A ${radius} ${radius} 0 0 ${isRtl ? 0 : 1}`;

  function formatPoint(angle: number): string {
    const x = Math.sin(angle) * (isRtl ? -radius : radius);
    return `${x.toFixed(2)} ${(-Math.cos(angle) * radius).toFixed(2)}`;
  }

  const paths: string[] = [];
  let start = gap / 2;
  for (const sweep of values.map(getSweep)) {
    // Two halves, because one arc command cannot draw a full ring.
    const points = [start, start + sweep / 2, start + sweep].map(formatPoint);
    paths.push(`M ${points.join(` ${arcCommand} `)}`);
    start += sweep + gap;
  }
  return paths;
}
