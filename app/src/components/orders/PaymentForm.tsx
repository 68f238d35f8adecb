import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type BuyersOrder, usePayOrder } from '@/api/orders';
import { announce } from '@/context/announcements';
import { useFormats } from '@/hooks/useFormats';
import {
  Body,
  Card,
  Figure,
  Notice,
  RadioCard,
  RefusalNotice,
  Section,
  StickyBar,
  SubmitButton,
} from '../common';
import { type DrawTerms, WorkingCapitalChoice } from '../credit/WorkingCapitalChoice';
import { GoodsHeading } from './GoodsHeading';
import { BillLines } from './PriceLines';

export function PaymentForm({ order, onPaid }: { order: BuyersOrder; onPaid: () => void }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const pay = usePayOrder();
  const [onCredit, setOnCredit] = useState(false);
  const [terms, setTerms] = useState<DrawTerms>({ tenor_days: 30, accept_terms: false });
  const [failed, setFailed] = useState(false);
  const { id, total_amount: total, actions } = order;

  function submit() {
    setFailed(false);
    pay
      .send({
        params: { id },
        body: onCredit ? { method: 'working_capital', ...terms } : { method: 'gateway' },
      })
      .then(
        ({ status }) => {
          setFailed(status === 'failed');
          if (status === 'captured') announce(t('payments.paid', { total }));
          if (status !== 'failed') onPaid();
        },
        // The refusal shows above the button.
        () => undefined,
      );
  }

  const trouble = (
    <>
      {failed && <Notice tone="error" title={t('payments.failed')} text={t('payments.failedHint')} />}
      <RefusalNotice refusal={pay.refusal} />
    </>
  );
  return (
    <>
      <Body>
        <Figure
          align="center"
          size="display"
          ink="action"
          label={t('payments.toPay')}
          value={rupees(total)}
        />
        <Card look="plain">
          <GoodsHeading
            goods={order}
            lines={[`${reference('order', order.number)} · ${order.supplier.legal_name}`]}
          />
          <BillLines bill={order} />
        </Card>
        <Section title={t('payments.how')}>
          <RadioCard
            icon="card-outline"
            title={t('payments.inFull')}
            hint={t('payments.inFullHint')}
            selected={!onCredit}
            onPress={() => setOnCredit(false)}
          />
          {actions.pay && (
            <WorkingCapitalChoice
              orderId={id}
              selected={onCredit}
              onSelect={() => setOnCredit(true)}
              terms={terms}
              onChange={setTerms}
            />
          )}
        </Section>
      </Body>
      <StickyBar above={trouble}>
        <SubmitButton
          grow
          label={t(failed ? 'payments.retryAmount' : 'payments.payAmount', { total })}
          busy={pay.busy}
          disabled={!actions.pay || (onCredit && !terms.accept_terms)}
          blocked={actions.pay?.blocked}
          onPress={submit}
        />
      </StickyBar>
    </>
  );
}
