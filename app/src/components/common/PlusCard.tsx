import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

export function PlusCard({ title, hint, onPress }: { title: string; hint: string; onPress: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Touchable
      disabled={!online}
      onPress={() => onPress()}
      style={[styles.card, !online && styles.offlineCard]}
    >
      <Stack gap="none" grow>
        <Text bold ink={online ? 'text' : 'secondary'}>
          {title}
        </Text>
        <Hint>{online ? hint : t('common.needsInternet')}</Hint>
      </Stack>
      <View style={[styles.plus, !online && styles.offlinePlus]}>
        <Icon name="add" size={24} ink={online ? 'white' : 'secondary'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.lg,
    borderWidth: 1,
    borderColor: colors.action,
    borderRadius: radius.lg,
  },
  offlineCard: { borderColor: colors.disabled, backgroundColor: colors.track },
  plus: { padding: space.sm, borderRadius: radius.round, backgroundColor: colors.action },
  offlinePlus: { backgroundColor: colors.disabled },
});
