import type { Answer } from '@agri/core/contract/index';
import type { OpenAction } from '@agri/core/rules/open-actions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { type SupplierSegment, useAppNavigation } from '@/navigation/routes';
import { type IconName, MenuSheet } from '../common';
import { Strip } from './Strip';

type Waiting = Answer<'GET /home'>['open_actions'][number];

const PLACES: Record<OpenAction, [IconName, 'Orders' | 'Finance' | 'Requirements' | SupplierSegment]> = {
  overdue_credit: ['alert-circle-outline', 'Finance'],
  payments_due: ['card-outline', 'Orders'],
  orders_to_confirm: ['cube-outline', 'Orders'],
  quotes_to_answer: ['pricetags-outline', 'Requirements'],
  lorries_to_receive: ['navigate-outline', 'Orders'],
  quality_to_check: ['flask-outline', 'Orders'],
  repayments_due: ['calendar-outline', 'Finance'],
  offers_to_answer: ['pricetags-outline', 'Orders'],
  lorries_to_dispatch: ['navigate-outline', 'Orders'],
  requirements_to_quote: ['megaphone-outline', 'requirements'],
  proofs_to_replace: ['document-text-outline', 'lots'],
  stock_to_confirm: ['layers-outline', 'lots'],
  debt_to_repay: ['wallet-outline', 'Finance'],
};

/** What is waiting, the active role's first. Tapping it lists everything, each leading to where it is done. */
export function OpenActions({ actions }: { actions: Waiting[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, switchRole } = useSession();
  const [listing, setListing] = useState(false);
  if (!actions.length) return null;

  const elsewhere = (action: Waiting) => action.role !== role && action.role !== 'any';
  const ordered = [...actions.filter((action) => !elsewhere(action)), ...actions.filter(elsewhere)];
  const word = ({ kind, count }: Waiting) => t(`shell.actions.${kind}`, { count });
  const urgent = ({ kind }: Waiting) => kind === 'overdue_credit';

  function goTo(action: Waiting) {
    const [, place] = PLACES[action.kind];
    if (action.role !== 'any') switchRole(action.role);
    if (place === 'Requirements') navigation.navigate(place);
    else if (place === 'Orders' || place === 'Finance') navigation.navigate('Home', { screen: place });
    else navigation.navigate('Home', { screen: 'Market', params: { segment: place } });
  }

  return (
    <>
      <Strip
        tone={actions.some(urgent) ? 'error' : 'waiting'}
        icon="flash"
        text={ordered.map((action) => word(action).replace(' ', '\u00a0')).join('\u00a0· ')}
        lines={2}
        onPress={() => setListing(true)}
      />
      {listing && (
        <MenuSheet
          title={t('shell.waiting')}
          onClose={() => setListing(false)}
          items={ordered.map((action) => ({
            icon: PLACES[action.kind][0],
            title: word(action),
            hint:
              action.role === 'any' || action.role === role ? undefined : t(`common.roles.${action.role}`),
            danger: urgent(action),
            onPress: () => goTo(action),
          }))}
        />
      )}
    </>
  );
}
