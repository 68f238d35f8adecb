import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { useBusiness } from '@/context/session';
import { useFormats } from '@/hooks/useFormats';
import { Hint, Touchable } from '../common';
import { CommodityPicture } from '../common/CommodityPicture';

const WIDELY_TRADED = ['chana', 'wheat', 'turmeric', 'soybean', 'moong', 'maize', 'mustard', 'cumin'];
const MOST_SHOWN = 10;
const TILE = 72;

/** The business's own commodities first. Tapping the chosen one clears it. */
export function CommodityRail({ value, onChange }: { value: string; onChange: (id: string) => void }) {
  const { t } = useTranslation();
  const { commodity } = useFormats();
  const usual = [...new Set([...useBusiness().commodity_ids, ...WIDELY_TRADED])].slice(0, MOST_SHOWN);
  const shown = !value || usual.includes(value) ? usual : [value, ...usual];
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('common.commodity')}
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.tiles}
    >
      {shown.map((id) => (
        <Touchable
          key={id}
          role="checkbox"
          aria-checked={id === value}
          aria-label={commodity(id)}
          onPress={() => onChange(id === value ? '' : id)}
          style={[styles.tile, id === value && styles.chosen]}
        >
          <CommodityPicture commodityId={id} size={TILE} style={styles.picture} />
          <Hint
            bold
            align="center"
            numberOfLines={1}
            ink={id === value ? 'white' : 'brown'}
            style={styles.caption}
          >
            {commodity(id).replace(/ \(.*/, '')}
          </Hint>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -space.lg },
  tiles: { gap: space.sm, paddingHorizontal: space.lg },
  tile: {
    minWidth: TILE,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.creamOutline,
    borderRadius: radius.md,
    backgroundColor: colors.cream,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
  picture: { width: '100%', height: 48, borderRadius: 0 },
  caption: { paddingHorizontal: space.xs + 2, paddingVertical: 2 },
});
