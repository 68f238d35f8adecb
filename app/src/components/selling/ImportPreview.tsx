import { hundredths, sum } from '@agri/core/rules/decimal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LotsFile } from '@/api/own-lots';
import { useFormats } from '@/hooks/useFormats';
import { Button, Card, Chip, Fact, Hint, Notice, PagedList, Row, Stack, StatTiles, Text } from '../common';
import { CommodityPicture } from '../common/CommodityPicture';

const ERRORS_AT_A_TIME = 20;
const NOTHING_TO_FETCH = {
  error: null,
  isFetching: false,
  hasMore: false,
  refetch: () => Promise.resolve(),
  loadMore: () => undefined,
};

function RowErrors({ errors }: Pick<LotsFile, 'errors'>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ERRORS_AT_A_TIME);
  return (
    <Notice tone="error" title={t('lots.import.errors')} text={t('lots.import.errorsHint')}>
      {errors.slice(0, shown).map(({ row, message }) => (
        <Text key={`${row} ${message}`}>
          <Text bold>{t('lots.import.row', { row })}</Text> · {message}
        </Text>
      ))}
      {errors.length > shown && (
        <Button
          small
          look="quiet"
          label={t('common.showMore')}
          onPress={() => setShown(shown + ERRORS_AT_A_TIME)}
        />
      )}
    </Notice>
  );
}

function ReadRow({ lot }: { lot: LotsFile['items'][number] }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const facts = [
    t('lots.import.row', { row: lot.row }),
    t('common.quintals', { qty: lot.qty_available }),
    lot.variety,
    lot.location?.district,
  ];
  return (
    <Card look="plain">
      <Row gap="md">
        <CommodityPicture commodityId={lot.commodity_id} size={40} />
        <Stack gap="none" grow>
          <Text bold>{t('common.goods', { id: lot.commodity_id, grade: lot.grade })}</Text>
          <Hint>{facts.filter(Boolean).join(' · ')}</Hint>
        </Stack>
        <Text bold size="lead" ink="action">
          {rupees(lot.ask_price)}
        </Text>
      </Row>
      {(!!lot.far_off || lot.on_sale) && (
        <Row wrap gap="xs">
          {lot.far_off && (
            <Chip tone="waiting" icon="warning-outline" label={t(`lots.import.farOff.${lot.far_off}`)} />
          )}
          {lot.on_sale && <Chip tone="waiting" icon="copy-outline" label={t('lots.import.onSale')} />}
        </Row>
      )}
    </Card>
  );
}

/** What a file would list, with everything doubtful at the top. */
export function ImportPreview({ name, read: { items, errors } }: { name: string; read: LotsFile }) {
  const { t } = useTranslation();
  const farOff = items.filter(({ far_off }) => far_off);
  const onSale = items.filter(({ on_sale }) => on_sale).length;
  const badRows = new Set(errors.map(({ row }) => row)).size;
  const qty = sum(items.map((item) => hundredths(item.qty_available)));
  const rows = [...new Set([...farOff, ...items])].map((item) => ({ ...item, id: String(item.row) }));
  return (
    <PagedList
      query={{ ...NOTHING_TO_FETCH, data: rows }}
      renderItem={(lot) => <ReadRow lot={lot} />}
      empty={{ icon: 'document-outline', tone: 'neutral', title: t('lots.import.nothing') }}
      header={
        <>
          <Fact icon="document-outline" label={name} />
          <StatTiles
            tiles={[
              { value: String(items.length), label: t('lots.import.ready', { count: items.length }) },
              { value: t('common.qtl', { qty }), label: t('lots.import.inAll') },
              { value: String(badRows), label: t('lots.import.bad', { count: badRows }) },
            ]}
          />
          {badRows > 0 && <RowErrors errors={errors} />}
          {onSale > 0 && (
            <Notice icon="copy-outline" text={t('lots.import.onSaleCount', { count: onSale })} />
          )}
          {farOff.length > 0 && (
            <Notice icon="warning-outline" text={t('lots.import.farOffCount', { count: farOff.length })} />
          )}
        </>
      }
    />
  );
}
