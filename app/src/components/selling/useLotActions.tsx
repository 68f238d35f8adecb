import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type OwnLotRow, useConfirmStock, useEditLot } from '@/api/own-lots';
import { announce } from '@/context/announcements';
import { useOnline } from '@/hooks/useOnline';
import { useAppNavigation } from '@/navigation/routes';
import { MenuSheet } from '../common';
import type { MenuItem } from '../common/Sheet';
import { DeleteSheet, WithdrawSheet } from './RemovalSheets';
import { TopUpSheet } from './TopUpSheet';

type Step = 'menu' | 'top_up' | 'withdraw' | 'delete';

export const isListed = ({ status }: OwnLotRow) => status === 'live' || status === 'sold_out';

/** All that can be done to one lot, from the list or from its own screen. `sheets` must be rendered. */
export function useLotActions(lots: OwnLotRow[] = [], onDeleted?: () => void) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const edit = useEditLot();
  const stock = useConfirmStock();
  const [task, setTask] = useState<{ step: Step; opened: OwnLotRow } | null>(null);
  const open = (step: Step, opened: OwnLotRow) => setTask({ step, opened });
  const close = () => setTask(null);

  const publish = ({ id, number }: OwnLotRow) =>
    edit.fire({ params: { id }, body: { status: 'live' } }, () =>
      announce(t('lots.form.published', { lot: reference('lot', number) })),
    );
  const publishLabel = (lot: OwnLotRow) => t(lot.status === 'draft' ? 'lots.form.publish' : 'selling.relist');
  const confirmStock = (live: OwnLotRow[], onDone?: () => void) =>
    stock.fire({ body: { ids: live.map(({ id }) => id) } }, ({ changed }) => {
      announce(t('selling.stock.confirmed', { count: changed }));
      onDone?.();
    });

  function menuOf(lot: OwnLotRow): MenuItem[] {
    const { id } = lot;
    const items: (MenuItem | false)[] = [
      !isListed(lot) && { icon: 'storefront-outline', title: publishLabel(lot), onPress: () => publish(lot) },
      {
        icon: 'create-outline',
        title: t('common.edit'),
        onPress: () => navigation.navigate('LotForm', { id }),
      },
      { icon: 'add-circle-outline', title: t('selling.topUp.action'), onPress: () => open('top_up', lot) },
      lot.status === 'live' && {
        icon: 'checkmark-done-outline',
        title: t('selling.stock.confirm'),
        onPress: () => confirmStock([lot]),
      },
      {
        icon: 'copy-outline',
        title: t('selling.duplicate'),
        onPress: () => navigation.navigate('LotForm', { copyOf: id }),
      },
      isListed(lot) && {
        danger: true,
        icon: 'eye-off-outline',
        title: t('selling.withdraw.action'),
        onPress: () => open('withdraw', lot),
      },
      !lot.quoted && {
        danger: true,
        icon: 'trash-outline',
        title: t('common.delete'),
        onPress: () => open('delete', lot),
      },
    ];
    return items.filter((item) => !!item).map((item) => ({ ...item, disabled: !online }));
  }

  // The latest copy, so that a top-up adds to the stock as it is now.
  const lot = task && (lots.find(({ id }) => id === task.opened.id) ?? task.opened);
  const sheets = lot && (
    <>
      {task.step === 'menu' && (
        <MenuSheet
          title={t('market.lot', { lot: reference('lot', lot.number) })}
          items={menuOf(lot)}
          onClose={close}
        />
      )}
      {task.step === 'top_up' && <TopUpSheet lot={lot} onClose={close} />}
      {task.step === 'withdraw' && <WithdrawSheet lots={[lot]} onClose={close} />}
      {task.step === 'delete' && <DeleteSheet lot={lot} onDone={onDeleted} onClose={close} />}
    </>
  );
  return { open, publish, publishLabel, confirmStock, busy: edit.busy || stock.busy, sheets };
}
