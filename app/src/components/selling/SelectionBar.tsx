import { MAX_LOTS_AT_ONCE } from '@agri/core/rules/lots';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnLotRow } from '@/api/own-lots';
import { Link, Row, StickyBar, SubmitButton, Text } from '../common';
import { WithdrawSheet } from './RemovalSheets';
import { RepriceSheet } from './RepriceSheet';
import { isListed, useLotActions } from './useLotActions';

interface Props {
  shown: OwnLotRow[];
  selected: OwnLotRow[];
  /** Null ends the selecting. */
  onSelect: (lots: OwnLotRow[] | null) => void;
}

/** What can be done to many lots at once. */
export function SelectionBar({ shown, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const { confirmStock, busy } = useLotActions();
  const [sheet, setSheet] = useState<'reprice' | 'withdraw' | null>(null);
  const all = shown.slice(0, MAX_LOTS_AT_ONCE);
  const live = selected.filter(({ status }) => status === 'live');
  const listed = selected.filter(isListed);
  const finish = () => onSelect(null);
  const ends = { onDone: finish, onClose: () => setSheet(null) };
  return (
    <StickyBar
      above={
        <Row gap="lg">
          <Text bold grow>
            {t('selling.selected', { lots: selected.length })}
          </Text>
          <Link label={t('selling.selectAll', { lots: all.length })} onPress={() => onSelect(all)} />
          <Link ink="secondary" label={t('common.cancel')} onPress={finish} />
        </Row>
      }
    >
      <Row wrap grow>
        <SubmitButton
          small
          grow
          label={t('selling.reprice.action')}
          disabled={!selected.length}
          onPress={() => setSheet('reprice')}
        />
        {live.some((lot) => lot.stock_to_confirm) && (
          <SubmitButton
            small
            grow
            look="outline"
            label={t('selling.stock.confirm')}
            busy={busy}
            onPress={() => confirmStock(live, finish)}
          />
        )}
        <SubmitButton
          small
          grow
          look="danger"
          label={t('selling.withdraw.action')}
          disabled={!listed.length}
          onPress={() => setSheet('withdraw')}
        />
      </Row>
      {sheet === 'reprice' && <RepriceSheet lots={selected} {...ends} />}
      {sheet === 'withdraw' && <WithdrawSheet lots={listed} {...ends} />}
    </StickyBar>
  );
}
