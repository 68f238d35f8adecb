import { daysBetween } from '@agri/core/rules/dates';
import { hundredths } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import type { Receivable } from '@/api/receivables';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useNow';
import { Card, Chip, Figure, Hint, Link, Ribbon, Row, Stack, SubmitButton, Text } from '../common';

function Standing({ receivable: { status, held_for, paying } }: { receivable: Receivable }) {
  const { t } = useTranslation();
  if (status === 'paid') return <Chip tone="success" icon="checkmark" label={t('common.statuses.paid')} />;
  if (paying) return <Chip tone="waiting" dot label={t('receivables.paying')} />;
  if (held_for) return <Chip tone="error" icon="pause" label={t('receivables.held')} />;
  return <Chip tone="waiting" dot label={t(`receivables.statuses.${status}`)} />;
}

function Figures({ receivable }: { receivable: Receivable }) {
  const { t } = useTranslation();
  const { rupees, day } = useFormats();
  const today = useToday();
  const { status, due_date, paid_on, pay_on, days_early, waived, actions } = receivable;

  function when() {
    if (paid_on) return { label: t('receivables.paidOn'), value: day(paid_on) };
    if (status === 'early_requested' || due_date <= today)
      return { label: t('receivables.payingOn'), value: day(pay_on) };
    return { label: t('receivables.dueIn', { count: daysBetween(today, due_date) }), value: day(due_date) };
  }
  // While early payment is blocked, the figure is what the due date brings.
  const withheld = !!actions.take_early?.blocked;
  const net = paid_on
    ? 'receivables.youGot'
    : actions.take_early && !withheld
      ? 'receivables.youGetToday'
      : 'receivables.youGet';
  return (
    <Row spread wrap align="flex-start">
      <Figure size="body" {...when()} />
      {days_early > 0 && !withheld && (
        <Figure
          size="body"
          label={t('receivables.earlyFee')}
          value={rupees(receivable.fee)}
          ink={waived ? 'action' : 'text'}
        />
      )}
      <Figure
        size="body"
        align="right"
        label={t(net)}
        value={rupees(
          withheld ? hundredths(receivable.net_amount) + hundredths(receivable.fee) : receivable.net_amount,
        )}
      />
    </Row>
  );
}

interface Props {
  receivable: Receivable;
  onTakeEarly?: () => void;
  onOpen?: () => void;
}

export function ReceivableCard({ receivable, onTakeEarly, onOpen }: Props) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const { waived, status, held_for, usual_fee, days_early, actions, commodity_id, qty } = receivable;
  const order = reference('order', receivable.order_number);
  const badged = waived && status === 'open' && !held_for;
  return (
    <Card label={t('receivables.forOrder', { order })}>
      <Stack gap="none">
        <Row spread>
          <Text size="title" bold>
            {rupees(receivable.amount)}
          </Text>
          {badged ? (
            <Ribbon tone="success" icon="pricetag" label={t('receivables.feeWaived')} />
          ) : (
            <Standing receivable={receivable} />
          )}
        </Row>
        <Row spread gap="xs">
          <Hint grow>{t('receivables.summary', { order, commodity_id, qty })}</Hint>
          {onOpen && <Link label={t('receivables.details')} icon="chevron-forward" onPress={onOpen} />}
        </Row>
      </Stack>
      <Figures receivable={receivable} />
      {waived && days_early > 0 && <Hint>{t('receivables.waiverSaves', { usual_fee })}</Hint>}
      {actions.take_early && onTakeEarly && (
        <SubmitButton
          small
          look={waived ? 'filled' : 'outline'}
          label={t('receivables.takeEarly')}
          blocked={actions.take_early.blocked}
          onPress={onTakeEarly}
        />
      )}
    </Card>
  );
}
