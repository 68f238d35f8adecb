import { colors } from '@/constants/theme';
import { dashedLevel, dot, level, line } from './drawing';
import type { LabelSize } from './labels';
import type { Layout } from './Plot';

export interface TrendPoint {
  label: string;
  /** Null for a period without data, which the line passes over. */
  value: number | null;
  low?: number | null;
  high?: number | null;
}

interface Trend {
  points: TrendPoint[];
  reference?: number;
  format: (value: number) => string;
  selected: number;
  height: number;
  /** The width of the figures at the left. */
  inset: number;
  labelSize: LabelSize;
}

const MOST_DOTS = 16;

/** The least and the most that the chart has to show; empty when there is nothing. */
export function extremes(points: TrendPoint[], reference?: number): number[] {
  const figures = [reference, ...points.flatMap(({ value, low, high }) => [value, low, high])].filter(
    (figure) => typeof figure === 'number',
  );
  return figures.length > 0 ? [...new Set([Math.min(...figures), Math.max(...figures)])] : [];
}

export function layOutTrend(
  { points, reference, format, selected, height, inset, labelSize }: Trend,
  width: number,
): Layout {
  const marks = extremes(points, reference);
  const [least = 0, most = least] = marks;
  const top = labelSize.height / 2;
  const base = height - labelSize.height - top;
  const yOf = (value: number) =>
    base - (most === least ? 0.5 : (value - least) / (most - least)) * (base - top);
  const known = points.flatMap(({ value, low, high }, index) => {
    if (value === null) return [];
    const x = inset + ((index + 0.5) * (width - inset)) / points.length;
    return { index, x, y: yOf(value), low: { x, y: yOf(low ?? value) }, high: { x, y: yOf(high ?? value) } };
  });
  const band = line([...known.map(({ high }) => high), ...known.map(({ low }) => low).reverse()]);
  const dots = known.filter(({ index }) => index === selected || known.length <= MOST_DOTS);
  const axis = height - labelSize.height;

  return {
    shapes: [
      { path: band, color: colors.actionTint },
      ...marks.map((mark) => ({ path: level(yOf(mark), inset, width), color: colors.hairline, stroke: 1 })),
      {
        path: reference === undefined ? '' : dashedLevel(yOf(reference), inset, width),
        color: colors.brown,
        stroke: 1,
      },
      { path: line(known), color: colors.bar, stroke: 2 },
      ...dots.map((point) =>
        point.index === selected
          ? { path: dot(point, 4.5), color: colors.action }
          : { path: dot(point, 2.5), color: colors.bar },
      ),
    ].filter(({ path }) => path),
    labels: [
      ...marks.map((mark) => ({
        text: format(mark),
        x: 0,
        y: yOf(mark) - top,
        anchor: 'flex-start' as const,
      })),
      { text: points[0]?.label ?? '', x: inset, y: axis, anchor: 'flex-start' },
      { text: points.slice(1).at(-1)?.label ?? '', x: width, y: axis, anchor: 'flex-end' },
    ],
  };
}
