import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { colors, space } from '@/constants/theme';
import { useLabelSize } from './labels';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { extremes, layOutTrend, type TrendPoint } from './trend-layout';

interface Props {
  /** Evenly spaced periods, oldest first. */
  points: TrendPoint[];
  format: (value: number) => string;
  caption?: string;
  /** A dashed line to compare with, such as the MSP. */
  reference?: { name: string; value: number };
  height?: number;
}

/** A line in its low–high band. The latest point, or the tapped one, is spelled out below. */
export function TrendChart({ points, format, caption, reference, height = 150 }: Props) {
  const [tapped, setTapped] = useState<number>();
  const labelSize = useLabelSize();
  const columns = points.map(({ label, value, low, high }) => {
    if (value === null) return null;
    const range = low === high ? '' : ` (${format(low ?? value)} – ${format(high ?? value)})`;
    return `${label}: ${format(value)}${range}`;
  });
  const selected = tapped !== undefined && columns[tapped] ? tapped : columns.findLastIndex(Boolean);
  const inset = labelSize.widest(extremes(points, reference?.value).map(format)) + space.sm;
  const trend = { points, reference: reference?.value, format, selected, height, inset, labelSize };

  return (
    <View style={styles.chart}>
      <Legend
        caption={caption}
        keys={
          reference ? [{ name: `${reference.name} ${format(reference.value)}`, color: colors.brown }] : []
        }
      />
      <Plot
        height={height}
        layOut={(width) => layOutTrend(trend, width)}
        columns={columns}
        inset={inset}
        selected={selected}
        onSelect={setTapped}
      />
      <Text size="caption" bold>
        {columns[selected]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
});
