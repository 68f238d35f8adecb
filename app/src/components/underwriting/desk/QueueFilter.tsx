import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField, Segments, Stack } from '@/components/common';
import { useSettled } from '@/hooks/useSettled';

export function useQueueFilter() {
  const [view, setView] = useState<'waiting' | 'decided'>('waiting');
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim()) || undefined;
  return { query: { view, search }, typed, setTyped, setView };
}

export function QueueFilter({ query, typed, setTyped, setView }: ReturnType<typeof useQueueFilter>) {
  const { t } = useTranslation();
  return (
    <Stack>
      <SearchField label={t('underwriting.desk.search')} value={typed} onChange={setTyped} />
      <Segments
        label={t('underwriting.desk.view')}
        options={(['waiting', 'decided'] as const).map((value) => ({
          value,
          label: t(`common.statuses.${value}`),
        }))}
        value={query.view}
        onChange={setView}
      />
    </Stack>
  );
}
