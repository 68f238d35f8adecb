import { hundredths } from '@agri/core/rules/decimal';
import { MIN_ORDER } from '@agri/core/rules/weight';
import { useTranslation } from 'react-i18next';
import type { OwnLotDetail } from '@/api/own-lots';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';
import {
  Body,
  Fact,
  Hint,
  IconButton,
  Notice,
  Row,
  Stack,
  StatTiles,
  StickyBar,
  SubmitButton,
  Text,
} from '../common';
import { CommodityPicture } from '../common/CommodityPicture';
import { isRemainder, LotChips } from './LotChips';
import { OrdersOfLot, StockHistory } from './LotHistory';
import { OwnProofs } from './OwnProofs';
import { useLotActions } from './useLotActions';

function Summary({ lot }: { lot: OwnLotDetail }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  return (
    <>
      <Row gap="md">
        <CommodityPicture commodityId={lot.commodity_id} photoUrl={lot.thumbnail_url} size={72} />
        <Stack gap="none" grow>
          <Text role="heading" aria-level={2} bold size="title">
            {t('common.goods', { id: lot.commodity_id, grade: lot.grade })}
          </Text>
          {!!lot.variety && <Hint>{lot.variety}</Hint>}
          <Text bold size="title" ink="action">
            {rupees(lot.ask_price)} <Hint>{t('selling.yourAsk')}</Hint>
          </Text>
        </Stack>
      </Row>
      <LotChips lot={lot} />
      <StatTiles
        tiles={[
          { value: t('common.qtl', { qty: lot.qty_available }), label: t('selling.tilesOfLot.available') },
          { value: t('common.qtl', { qty: lot.qty_sold }), label: t('selling.tilesOfLot.sold') },
          { value: rupees(lot.buyer_price), label: t('selling.tilesOfLot.buyersSee') },
        ]}
      />
      <Stack gap="xs">
        <Fact icon="location-outline" label={`${lot.location.line}, ${t('common.place', lot.location)}`} />
        <Fact
          icon="checkmark-done-outline"
          label={t('selling.stock.lastConfirmed', { on: lot.stock_confirmed_at })}
        />
      </Stack>
    </>
  );
}

/** A lot as its supplier sees it. The bar holds the one thing that the lot most needs. */
export function OwnLot({ lot }: { lot: OwnLotDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = useLotActions([lot], navigation.goBack);
  const { id, status } = lot;
  const blocked = lot.actions.edit?.blocked;

  function mainAction() {
    if (hundredths(lot.qty_available) < MIN_ORDER) {
      return { label: t('selling.topUp.action'), blocked, onPress: () => actions.open('top_up', lot) };
    }
    if (lot.actions.publish)
      return { label: actions.publishLabel(lot), blocked, onPress: () => actions.publish(lot) };
    if (lot.stock_to_confirm)
      return { label: t('selling.stock.confirm'), onPress: () => actions.confirmStock([lot]) };
    return { label: t('common.edit'), blocked, onPress: () => navigation.navigate('LotForm', { id }) };
  }

  return (
    <>
      <Body>
        <Summary lot={lot} />
        {(status === 'draft' || status === 'withdrawn') && (
          <Notice tone="neutral" text={t(`selling.notes.${status}`)} />
        )}
        {isRemainder(lot) && <Notice text={t('selling.topUp.prompt', { min: MIN_ORDER })} />}
        {lot.stock_to_confirm && (
          <Notice
            title={t('selling.stock.question', { qty: lot.qty_available })}
            text={t('selling.stock.why')}
          />
        )}
        <OrdersOfLot id={id} stage="requested" />
        <OwnProofs lot={lot} />
        <OrdersOfLot id={id} stage="sold" />
        <StockHistory id={id} />
      </Body>
      <StickyBar>
        <IconButton
          outlined
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={() => actions.open('menu', lot)}
        />
        <SubmitButton grow busy={actions.busy} {...mainAction()} />
      </StickyBar>
      {actions.sheets}
    </>
  );
}
