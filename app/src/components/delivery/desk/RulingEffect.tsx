import { hundredths } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import type { useRulingPreview } from '@/api/delivery';
import { Card, RefusalNotice, Spinner, Text, ValueRow } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';

export function RulingEffect({
  query: { data: effect, error },
}: {
  query: ReturnType<typeof useRulingPreview>;
}) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  if (!effect) return error ? <RefusalNotice refusal={error} /> : <Spinner />;
  const { supplier_before: amount, supplier_after, supplier_debt } = effect;
  return (
    <Card look="cream">
      <Text bold ink="brown">
        {t('disputes.ruling.effect')}
      </Text>
      <ValueRow label={t('disputes.ruling.buyerGets')} value={rupees(effect.buyer_refund)} />
      <ValueRow
        label={t('disputes.ruling.supplierGets')}
        hint={amount === supplier_after ? undefined : t('disputes.ruling.supplierWas', { amount })}
        value={rupees(supplier_after)}
      />
      {hundredths(supplier_debt) > 0 && (
        <ValueRow
          ink="error"
          label={t('disputes.ruling.supplierOwes')}
          hint={t('disputes.ruling.supplierOwesHint')}
          value={rupees(supplier_debt)}
        />
      )}
      <ValueRow
        label={t('disputes.ruling.platformCost')}
        hint={t('disputes.ruling.platformCostHint')}
        value={rupees(effect.platform_cost)}
      />
    </Card>
  );
}
