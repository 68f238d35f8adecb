import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { space } from '@/constants/theme';
import { type BarGroup, layOutBars, seriesColor } from './bar-layout';
import { useLabelSize } from './labels';
import { Legend } from './Legend';
import { Plot } from './Plot';

interface Props {
  bars: BarGroup[];
  /** The short figure above a bar. */
  format: (value: number) => string;
  /** The whole figure, for screen readers and for a tapped bar. */
  formatInFull?: (value: number) => string;
  caption?: string;
  seriesNames?: [string, string];
  /** The most that a bar can be, such as 100%: it is ruled and labelled once. */
  ceiling?: number;
  selected?: number;
  /** Without it, a tap spells the bar's figures out under the chart. */
  onSelect?: (index: number) => void;
  height?: number;
}

export function BarChart({
  formatInFull,
  caption,
  seriesNames,
  selected,
  onSelect,
  height = 160,
  ...chart
}: Props) {
  const [tapped, setTapped] = useState<number>();
  const labelSize = useLabelSize();
  const chosen = tapped ?? selected;
  const inFull = formatInFull ?? chart.format;
  const columns = chart.bars.map(({ label, values }) => {
    const figures = values.flatMap((value, series) =>
      value === null ? [] : `${seriesNames?.[series] ?? ''} ${inFull(value)}`.trim(),
    );
    return figures.length > 0 ? `${label}: ${figures.join(', ')}` : null;
  });

  return (
    <View style={styles.chart}>
      {Boolean(caption ?? seriesNames) && (
        <Legend
          caption={caption}
          keys={seriesNames?.map((name, series) => ({ name, color: seriesColor(series) })) ?? []}
        />
      )}
      <Plot
        height={height}
        layOut={(width) => layOutBars({ ...chart, selected: chosen, height, labelSize }, width)}
        columns={columns}
        selected={chosen}
        onSelect={onSelect ?? setTapped}
      />
      {tapped !== undefined && (
        <Text size="caption" bold>
          {columns[tapped]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
});
