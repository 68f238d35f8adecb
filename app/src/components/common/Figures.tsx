import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, type Ink, radius, space } from '@/constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Row, Stack } from './Layout';
import { Hint, Text } from './Text';

const TILE_WIDTH = 96;

export function StatTiles({ tiles }: { tiles: { value: string; label: string }[] }) {
  // Larger text gets fewer tiles to a row, so that no amount breaks in two.
  const minWidth = TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row align="stretch" wrap>
      {tiles.map(({ value, label }) => (
        <Card key={label} look="cream" style={[styles.tile, { minWidth }]}>
          <Text bold ink="brown" align="center">
            {value}
          </Text>
          <Hint ink="brown" align="center">
            {label}
          </Hint>
        </Card>
      ))}
    </Row>
  );
}

interface ValueRowProps {
  label: string;
  value: ReactNode;
  hint?: string;
  bold?: boolean;
  ink?: Ink;
}

export function ValueRow({ label, value, hint, bold, ink }: ValueRowProps) {
  return (
    <Row align="flex-start" gap="md">
      <Stack gap="none" grow>
        <Text bold={bold} ink={bold ? 'text' : 'secondary'}>
          {label}
        </Text>
        {!!hint && <Hint>{hint}</Hint>}
      </Stack>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text selectable bold={bold} ink={ink} align="right" style={styles.value}>
          {value}
        </Text>
      )}
    </Row>
  );
}

export function TotalRow({ label, value, ink = 'action' }: { label: string; value: string; ink?: Ink }) {
  return (
    <>
      <Divider />
      <Row spread>
        <Text bold size="lead">
          {label}
        </Text>
        <Text bold size="lead" ink={ink} style={styles.whole}>
          {value}
        </Text>
      </Row>
    </>
  );
}

interface FigureProps {
  label: string;
  value: string;
  hint?: string;
  size?: 'body' | 'lead' | 'title' | 'display';
  ink?: Ink;
  align?: 'center' | 'right';
}

/** A small label over a bold figure. */
export function Figure({ label, value, hint, size = 'lead', ink, align }: FigureProps) {
  return (
    <View style={styles.figure}>
      <Hint align={align}>{label}</Hint>
      <Text bold size={size} ink={ink} align={align}>
        {value}
      </Text>
      {!!hint && <Hint align={align}>{hint}</Hint>}
    </View>
  );
}

const BARS = { green: colors.bar, amber: colors.outline, brown: colors.brown, red: colors.error };

export function ProgressBar({
  share,
  label,
  color = 'green',
}: {
  share: number;
  label: string;
  color?: keyof typeof BARS;
}) {
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%`, backgroundColor: BARS[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, paddingHorizontal: space.xs, paddingVertical: space.sm },
  value: { maxWidth: '62%' },
  whole: { flexShrink: 0 },
  figure: { flexShrink: 1 },
  track: { height: 8, alignSelf: 'stretch', borderRadius: radius.sm, backgroundColor: colors.hairline },
  filled: { height: 8, borderRadius: radius.sm },
});
