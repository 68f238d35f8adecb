import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import type { Point } from './drawing';
import { MAX_LABEL_SCALE } from './labels';

const ROOM = 120;
const SHIFT = { 'flex-start': 0, center: ROOM / 2, 'flex-end': ROOM };

/** A label whose top edge is anchored at a point of the drawing. */
export interface Label extends Point {
  text: string;
  anchor?: keyof typeof SHIFT;
  strong?: boolean;
}

export function ChartLabel({ text, x, y, anchor = 'center', strong }: Label) {
  return (
    <View style={[styles.label, { left: x - SHIFT[anchor], top: y, alignItems: anchor }]}>
      <Text
        size="caption"
        bold={strong}
        ink={strong ? 'text' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: ROOM },
});
