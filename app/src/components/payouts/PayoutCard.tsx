import { hundredths } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import { type ReceivableDetail, usePayoutAdvice } from '@/api/receivables';
import { useFormats } from '@/hooks/useFormats';
import { Card, Chip, Hint, Row, SubmitButton, Text, TotalRow, ValueRow } from '../common';

const TONES = { created: 'waiting', paid: 'success', failed: 'error' } as const;
const TAKEN_OFF = ['fee', 'debt_cleared', 'arrears_cleared'] as const;

export function PayoutCard({
  receivableId,
  payout,
}: {
  receivableId: string;
  payout: ReceivableDetail['payouts'][number];
}) {
  const { t } = useTranslation();
  const { rupees, fullDay } = useFormats();
  const advice = usePayoutAdvice();
  const { status, bank_account_last4, bank_reference } = payout;
  const failed = status === 'failed';
  return (
    <Card look="plain">
      <Row spread>
        <Text bold>{fullDay(payout.paid_on ?? payout.created_at)}</Text>
        <Chip tone={TONES[status]} label={t(`receivables.payout.statuses.${status}`)} />
      </Row>
      {!failed && <ValueRow label={t('receivables.amountDue')} value={rupees(payout.amount)} />}
      {TAKEN_OFF.filter((line) => hundredths(payout[line]) && !(failed && line === 'fee')).map((line) => (
        <ValueRow
          key={line}
          label={t(`receivables.payout.${line}`)}
          value={rupees(-hundredths(payout[line]))}
        />
      ))}
      {failed ? (
        <Hint>{t('receivables.payout.notSent', { amount: payout.net_amount })}</Hint>
      ) : (
        <TotalRow label={t('receivables.payout.toBank')} value={rupees(payout.net_amount)} />
      )}
      {!!bank_account_last4 && <Hint>{t('receivables.toAccount', { last4: bank_account_last4 })}</Hint>}
      {!!bank_reference && <ValueRow label={t('receivables.payout.bankReference')} value={bank_reference} />}
      {status === 'paid' && (
        <SubmitButton
          small
          look="outline"
          icon="download-outline"
          label={t('receivables.payout.advice')}
          busy={advice.busy}
          onPress={() => advice.download({ params: { id: receivableId } })}
        />
      )}
    </Card>
  );
}
