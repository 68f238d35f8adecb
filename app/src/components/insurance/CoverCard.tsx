import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cover, CoverQuote } from '@/api/insurance';
import { useFormats } from '@/hooks/useFormats';
import { Card, Chip, Hint, Row, Text, ValueRow } from '../common';

const TONES = { requested: 'waiting', covered: 'success', declined: 'error' } as const;

/** A quote, or the cover that was asked for on it. */
export function CoverCard({ cover, children }: { cover: Cover | CoverQuote; children?: ReactNode }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const asked = 'status' in cover ? cover : undefined;
  const title = t(`insurance.kinds.${cover.kind}`);
  return (
    <Card look="plain" label={title}>
      <Row spread>
        <Text bold>{title}</Text>
        {asked && <Chip tone={TONES[asked.status]} label={t(`insurance.statuses.${asked.status}`)} />}
      </Row>
      <ValueRow label={t('insurance.insured')} value={rupees(cover.insured_amount)} />
      <ValueRow
        label={
          asked?.status === 'covered'
            ? t('insurance.premium')
            : t('insurance.indicativePremium', { rate: cover.rate_pct })
        }
        value={rupees(cover.premium)}
      />
      {!!asked?.insurer && <ValueRow label={t('insurance.insurer')} value={asked.insurer} />}
      {!!asked?.policy_number && (
        <ValueRow bold label={t('insurance.policyNumber')} value={asked.policy_number} />
      )}
      {!!asked?.decline_reason && <Hint>{asked.decline_reason}</Hint>}
      {children}
    </Card>
  );
}
