import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint, Text } from '@/components/common/Text';
import { colors } from '@/constants/theme';
import { line, type Shape } from './drawing';
import { MAX_LABEL_SCALE } from './labels';
import { ShapeCanvas } from './ShapeCanvas';

const SIZES = {
  small: { radius: 36, ticks: 19, tick: 7, stroke: 3, type: 'lead', scoreTop: 19 },
  medium: { radius: 64, ticks: 27, tick: 10, stroke: 4, type: 'display', scoreTop: 32 },
  large: { radius: 116, ticks: 37, tick: 15, stroke: 5, type: 'display', scoreTop: 46 },
} as const;

type Size = keyof typeof SIZES;

function ticksOf(size: Size, share: number): Shape[] {
  const { radius, ticks, tick, stroke } = SIZES[size];
  const outer = radius - stroke / 2;
  return Array.from({ length: ticks }, (_, index) => {
    const angle = (Math.PI * index) / (ticks - 1);
    const at = (reach: number) => ({
      x: radius - reach * Math.cos(angle),
      y: radius - reach * Math.sin(angle),
    });
    const color = index < Math.round(share * ticks) ? colors.bar : colors.disabled;
    return { path: line([at(outer - tick), at(outer)]), color, stroke };
  });
}

interface Props {
  /** Null when there is no score yet. */
  score: number | null;
  min: number;
  max: number;
  /** What a screen reader says for the score and its scale. */
  label: string;
  size?: Size;
  /** Shown under the score, such as its band. */
  children?: ReactNode;
}

export function ScoreGauge({ score, min, max, label, size = 'large', children }: Props) {
  const { radius, stroke, type, scoreTop } = SIZES[size];
  const height = radius + stroke;
  return (
    <View style={[styles.gauge, { width: 2 * radius }]}>
      <View style={styles.dial} aria-hidden>
        <ShapeCanvas
          width={2 * radius}
          height={height}
          shapes={ticksOf(size, ((score ?? min) - min) / (max - min))}
        />
      </View>
      <View style={[styles.reading, { minHeight: height, paddingTop: scoreTop }]}>
        <View accessible role="img" aria-label={label}>
          <Text size={type} bold maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {score ?? '–'}
          </Text>
        </View>
        {children}
      </View>
      {size !== 'small' && (
        <View style={styles.scale} aria-hidden>
          {[min, max].map((end) => (
            <Hint key={end}>{end}</Hint>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center' },
  dial: { position: 'absolute' },
  reading: { alignItems: 'center' },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
});
