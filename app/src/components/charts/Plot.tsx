import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { ChartLabel, type Label } from './ChartLabel';
import type { Shape } from './drawing';
import { ShapeCanvas } from './ShapeCanvas';

export interface Layout {
  shapes: Shape[];
  labels: Label[];
}

interface Props {
  height: number;
  layOut: (width: number) => Layout;
  /** What a screen reader says for each of the equal columns; null where there is nothing to say. */
  columns: (string | null)[];
  /** Room kept for an axis, left of the columns. */
  inset?: number;
  selected?: number;
  onSelect: (index: number) => void;
}

/** Fills its parent's width with a drawing, its labels, and a column to tap for each period. */
export function Plot({ height, layOut, columns, inset = 0, selected, onSelect }: Props) {
  const [width, setWidth] = useState(0);
  const layout = width > inset && layOut(width);
  return (
    // A hidden screen measures zero: the last drawing is kept for when it comes back.
    <View
      testID="plot"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {layout && (
        <View style={styles.drawing} aria-hidden>
          <ShapeCanvas width={width} height={height} shapes={layout.shapes} />
          {layout.labels.map((label, index) => (
            <ChartLabel key={index} {...label} />
          ))}
        </View>
      )}
      <View style={[styles.columns, { marginLeft: inset }]}>
        {columns.map((spoken, index) =>
          spoken === null ? (
            <View key={index} style={styles.column} />
          ) : (
            <Pressable
              key={index}
              role="button"
              aria-label={spoken}
              accessibilityState={{ selected: index === selected }}
              onPress={() => onSelect(index)}
              style={({ pressed }) => [styles.column, pressed && styles.pressed]}
            />
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden' },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, borderRadius: radius.sm },
  pressed: { backgroundColor: colors.action, opacity: 0.12 },
});
