import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, space, typeScale } from '@/constants/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { InputBox } from './InputBox';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFilter?: () => void;
  /** How many filters are on. */
  filters?: number;
}

export function SearchField({ label, value, onChange, onFilter, filters = 0 }: Props) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={60}
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.input}
      before={<Icon name="search-outline" ink="secondary" />}
      after={
        <>
          {!!value && (
            <IconButton icon="close" ink="secondary" label={t('common.clear')} onPress={() => onChange('')} />
          )}
          {onFilter && (
            <Touchable onPress={onFilter} style={styles.filter}>
              <Icon name="options-outline" ink="action" />
              <Text bold ink="action">
                {filters ? `${t('common.filter')} · ${filters}` : t('common.filter')}
              </Text>
            </Touchable>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typeScale.body.fontSize },
  filter: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
});
