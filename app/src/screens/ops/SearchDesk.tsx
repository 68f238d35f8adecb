import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SearchResult, useSearch } from '@/api/accounts';
import { BusinessRecord } from '@/components/accounts/desk/BusinessRecord';
import { OrderRecord } from '@/components/accounts/desk/OrderRecord';
import { BusinessStatusChip } from '@/components/accounts/BusinessStatusChip';
import { useBusinessWords } from '@/components/accounts/useBusinessWords';
import { SearchField } from '@/components/common';
import { QueueCard, QueueDesk, useDesk } from '@/components/ops';
import { StatusChip } from '@/components/orders/StatusChip';
import { useSettled } from '@/hooks/useSettled';

function Result({ found }: { found: SearchResult }) {
  const words = useBusinessWords();
  return found.kind === 'order' ? (
    <QueueCard
      id={found.id}
      title={reference('order', found.number)}
      subtitle={`${found.buyer_name} · ${found.supplier_name}`}
      chip={<StatusChip status={found.status} />}
    />
  ) : (
    <QueueCard
      id={found.id}
      title={found.legal_name}
      subtitle={words.summary(found)}
      chip={<BusinessStatusChip status={found.status} />}
    />
  );
}

export default function SearchDesk() {
  const { t } = useTranslation();
  const { close } = useDesk();
  const [typed, setTyped] = useState('');
  const search = (text: string) => {
    close();
    setTyped(text);
  };
  return (
    <QueueDesk
      query={useSearch(useSettled(typed))}
      header={<SearchField label={t('accounts.search.label')} value={typed} onChange={search} />}
      empty={{
        icon: 'search-outline',
        tone: 'neutral',
        title: t('common.noMatch'),
        hint: t('accounts.search.hint'),
      }}
      renderItem={(found) => <Result found={found} />}
      renderDetail={(id, found) =>
        found?.kind === 'order' ? <OrderRecord order={found} /> : <BusinessRecord id={id} />
      }
    />
  );
}
