import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { type OwnLotRow, useDeleteLot, useWithdrawLots } from '@/api/own-lots';
import { announce } from '@/context/announcements';
import { ConfirmSheet } from '../forms';

interface Props {
  onDone?: () => void;
  onClose: () => void;
}

export function WithdrawSheet({ lots, onDone, onClose }: Props & { lots: OwnLotRow[] }) {
  const { t } = useTranslation();
  const withdraw = useWithdrawLots();
  return (
    <ConfirmSheet
      danger
      title={t('selling.withdraw.title', { count: lots.length })}
      text={t('selling.withdraw.text')}
      confirmLabel={t('selling.withdraw.action')}
      onClose={onClose}
      onConfirm={async () => {
        const { changed } = await withdraw.send({ body: { ids: lots.map(({ id }) => id) } });
        announce(t('selling.withdraw.done', { count: changed }));
        onDone?.();
      }}
    />
  );
}

export function DeleteSheet({ lot: { id, number }, onDone, onClose }: Props & { lot: OwnLotRow }) {
  const { t } = useTranslation();
  const remove = useDeleteLot();
  const lot = reference('lot', number);
  return (
    <ConfirmSheet
      danger
      title={t('selling.remove.title', { lot })}
      text={t('selling.remove.text')}
      confirmLabel={t('common.delete')}
      onClose={onClose}
      onConfirm={async () => {
        const { removed } = await remove.send({ params: { id } });
        announce(t(removed ? 'selling.remove.done' : 'selling.remove.kept', { lot }));
        onDone?.();
      }}
    />
  );
}
