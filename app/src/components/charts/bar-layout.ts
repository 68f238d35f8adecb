import { colors } from '@/constants/theme';
import { bar, level } from './drawing';
import type { LabelSize } from './labels';
import type { Layout } from './Plot';

export interface BarGroup {
  label: string;
  /** One for each series. Null leaves a gap, where zero is drawn and labelled. */
  values: (number | null)[];
}

interface Bars {
  bars: BarGroup[];
  format: (value: number) => string;
  ceiling?: number;
  selected?: number;
  height: number;
  labelSize: LabelSize;
}

const WIDEST_BAR = 24;
const LABEL_GAP = 6;
const LOWEST_BAR = 2;

export const seriesColor = (series: number) => (series === 0 ? colors.bar : colors.brown);

export function layOutBars(
  { bars, format, ceiling, selected, height, labelSize }: Bars,
  width: number,
): Layout {
  const figures = bars.flatMap(({ values }) => values).filter((value) => value !== null);
  const tallest = Math.max(ceiling ?? 0, ...figures) || 1;
  const base = height - labelSize.height - 4;
  const topOf = (value: number) => base - Math.max(LOWEST_BAR, (value / tallest) * (base - labelSize.height));
  const column = width / bars.length;
  const axisStep = Math.ceil((labelSize.widest(bars.map(({ label }) => label)) + LABEL_GAP) / column) || 1;
  const figureWidth = labelSize.widest(figures.filter((value) => value !== ceiling).map(format));

  const layout: Layout = {
    shapes: [{ path: level(base, 0, width), color: colors.disabled, stroke: 1 }],
    labels: [],
  };
  if (ceiling !== undefined) {
    layout.shapes.push({ path: level(topOf(ceiling), 0, width), color: colors.disabled, stroke: 1 });
    layout.labels.push({
      text: format(ceiling),
      x: 0,
      y: topOf(ceiling) - labelSize.height,
      anchor: 'flex-start',
    });
  }

  bars.forEach(({ label, values }, index) => {
    const middle = (index + 0.5) * column;
    const strong = index === selected;
    const pitch =
      values.length > 1
        ? Math.min((column * 0.84) / values.length, Math.max(figureWidth, WIDEST_BAR + 4))
        : column;
    const barWidth = Math.min(WIDEST_BAR, pitch * (values.length > 1 ? 0.84 : 0.5));
    // Crowded months are thinned out, counting from the one that matters most.
    if ((index - (selected ?? bars.length - 1)) % axisStep === 0) {
      layout.labels.push({ text: label, x: middle, y: base + 4, strong });
    }
    values.forEach((value, series) => {
      if (value === null) return;
      const top = { x: middle + (series - (values.length - 1) / 2) * pitch, y: topOf(value) };
      const color = strong && series === 0 ? colors.action : seriesColor(series);
      layout.shapes.push({ path: bar(top, barWidth, base), color });
      if (value !== ceiling && figureWidth <= pitch + 2) {
        layout.labels.push({ text: format(value), x: top.x, y: top.y - labelSize.height, strong });
      }
    });
  });
  return layout;
}
