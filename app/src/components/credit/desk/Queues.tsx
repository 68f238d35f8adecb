import type { BookView } from '@agri/core/rules/loans/states';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookedLoans, useDeskLines } from '@/api/credit-desk';
import { SearchField, Segments, Stack } from '@/components/common';
import { DeskDetail, QueueCard, QueueDesk, useDesk } from '@/components/ops';
import { useFormats } from '@/hooks/useFormats';
import { useSettled } from '@/hooks/useSettled';
import { AccountCard } from './AccountCard';
import { AccountReview } from './AccountReview';
import { LineChip, LinePanel } from './LinePanel';

/** A desk's views and its search, with the controls that change them. */
export function useViews<View extends BookView | 'lines' | 'summary'>(views: readonly [View, ...View[]]) {
  const { t } = useTranslation();
  const { title, close } = useDesk();
  const [view, setView] = useState(views[0]);
  const [typed, setTyped] = useState('');
  const options = views.map((value) => ({ value, label: t(`creditDesk.views.${value}`) }));
  const choose = (chosen: View) => {
    close();
    setView(chosen);
  };
  const header = (
    <Stack>
      <Segments label={title} options={options} value={view} onChange={choose} />
      {view !== 'summary' && <SearchField label={t('creditDesk.search')} value={typed} onChange={setTyped} />}
    </Stack>
  );
  return { view, search: useSettled(typed).trim(), header };
}

interface Props {
  search: string;
  header: ReactNode;
}

export function AccountsQueue({ view, search, header }: Props & { view: BookView }) {
  const { t } = useTranslation();
  return (
    <QueueDesk
      query={useBookedLoans(view, search)}
      header={header}
      empty={{
        icon: 'checkmark-done-outline',
        title: t(search ? 'creditDesk.noMatch' : `creditDesk.empty.${view}`),
        hint: t('creditDesk.emptyHint'),
      }}
      renderItem={(loan) => <AccountCard loan={loan} />}
      renderDetail={(id) => <AccountReview id={id} />}
    />
  );
}

export function LinesQueue({ search, header }: Props) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  return (
    <QueueDesk
      query={useDeskLines(search)}
      header={header}
      empty={{
        icon: 'wallet-outline',
        title: t(search ? 'creditDesk.noMatch' : 'creditDesk.empty.lines'),
        hint: t('creditDesk.emptyHint'),
      }}
      renderItem={(line) => (
        <QueueCard
          id={line.id}
          title={line.borrower.legal_name}
          subtitle={line.borrower.district}
          figure={rupees(line.limit)}
          chip={<LineChip line={line} />}
        />
      )}
      renderRow={(line) => (
        <DeskDetail title={line.borrower.legal_name} subtitle={line.borrower.district}>
          <LinePanel line={line} />
        </DeskDetail>
      )}
    />
  );
}
