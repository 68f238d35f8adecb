import { StyleSheet, View } from 'react-native';
import { sizes, space, type Tone, tones } from '@/constants/theme';
import { Hint, Icon, type IconName, Row, Touchable } from '../common';
import { frame } from '../common/frame';

interface Props {
  tone: Tone;
  icon: IconName;
  text: string;
  lines: number;
  onPress: () => void;
}

/** A band under the header that leads somewhere. */
export function Strip({ tone, icon, text, lines, onPress }: Props) {
  const { ink, fill } = tones[tone];
  return (
    <Touchable onPress={onPress}>
      <View style={{ backgroundColor: fill }}>
        <Row style={[frame.column, styles.strip]}>
          <Icon name={icon} size={16} ink={ink} />
          <Hint bold grow ink={ink} numberOfLines={lines}>
            {text}
          </Hint>
          <Icon name="chevron-forward" size={16} ink={ink} />
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: sizes.target, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
