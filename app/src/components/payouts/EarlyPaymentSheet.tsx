import { addDays, daysBetween } from '@agri/core/rules/dates';
import { hundredths, toDecimal } from '@agri/core/rules/decimal';
import { EARLY_PAYMENT_RATE, earlyPaymentOf } from '@agri/core/rules/receivables';
import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Receivable, useReceivable, useTakeEarlyPayment } from '@/api/receivables';
import { announce } from '@/context/announcements';
import { useBusiness } from '@/context/session';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useNow';
import {
  Card,
  Hint,
  IconButton,
  IconRow,
  Notice,
  ProgressBar,
  Row,
  Stack,
  Text,
  TotalRow,
  ValueRow,
} from '../common';
import { ConfirmSheet, DateField } from '../forms';

export function EarlyPaymentSheet({
  receivable: listed,
  onClose,
}: {
  receivable: Receivable;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const today = useToday();
  const { bank_account_last4 } = useBusiness();
  const take = useTakeEarlyPayment();
  const detail = useReceivable(listed.id).data;
  const { id, due_date, waived, commodity_id, qty, ...receivable } = detail ?? listed;
  const [payOn, setPayOn] = useState(today);

  const lastDay = addDays(due_date, -1);
  const daysEarly = daysBetween(payOn, due_date);
  const owed = hundredths(receivable.net_amount) + hundredths(receivable.fee);
  const { fee, net_amount } = earlyPaymentOf(owed, daysEarly, waived);

  async function confirm() {
    const { status } = await take.send({
      body: { receivable_id: id, pay_on: payOn, expected_net: toDecimal(net_amount) },
    });
    announce(t(`receivables.early.outcomes.${status}`, { net_amount, payOn }));
  }

  return (
    <ConfirmSheet
      title={t('receivables.takeEarly')}
      confirmLabel={t('receivables.early.confirm', { net_amount })}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Stack gap="none" align="center">
        <Text size="display" bold ink="action">
          {rupees(net_amount)}
        </Text>
        <Text bold align="center">
          {t(payOn === today ? 'receivables.early.todayOr' : 'receivables.early.onDayOr', {
            net_amount,
            payOn,
            owed,
            due_date,
          })}
        </Text>
        <Hint align="center">
          {t('receivables.summary', {
            order: reference('order', receivable.order_number),
            commodity_id,
            qty,
          })}
        </Hint>
      </Stack>
      <Row align="flex-end">
        <IconButton
          outlined
          icon="chevron-back"
          ink="action"
          label={t('receivables.early.sooner')}
          disabled={payOn <= today}
          onPress={() => setPayOn(addDays(payOn, -1))}
        />
        <DateField
          grow
          label={t('receivables.early.payMeOn')}
          min={today}
          max={lastDay}
          value={payOn}
          onChange={(day) => day >= today && day <= lastDay && setPayOn(day)}
        />
        <IconButton
          outlined
          icon="chevron-forward"
          ink="action"
          label={t('receivables.early.later')}
          disabled={payOn >= lastDay}
          onPress={() => setPayOn(addDays(payOn, 1))}
        />
      </Row>
      <Stack gap="xs">
        <ProgressBar
          share={daysEarly / Math.max(1, daysBetween(today, due_date))}
          label={t('receivables.early.daysEarly', { count: daysEarly })}
        />
        <Row spread>
          <Hint bold ink="action">
            {t('receivables.early.daysEarly', { count: daysEarly })}
          </Hint>
          <Hint>{t('receivables.early.due', { due_date })}</Hint>
        </Row>
      </Stack>
      <Card look="plain">
        <ValueRow label={t('receivables.amountDue')} value={rupees(owed)} />
        <ValueRow
          label={t('receivables.early.fee')}
          hint={
            waived
              ? t('receivables.early.waived')
              : t('receivables.early.rate', { rate: EARLY_PAYMENT_RATE, count: daysEarly })
          }
          value={rupees(-fee)}
        />
        <TotalRow label={t('receivables.youGet')} value={rupees(net_amount)} />
      </Card>
      {detail && hundredths(detail.to_set_off) > 0 && (
        <Notice text={t('receivables.setOff', { amount: detail.to_set_off })} />
      )}
      <IconRow
        icon="business-outline"
        title={t('receivables.toAccount', { last4: bank_account_last4 })}
        hint={t('receivables.early.orWait', { due_date })}
      />
    </ConfirmSheet>
  );
}
