import { hundredths } from '@agri/core/rules/decimal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type QuoteFor, useReviseQuote, useWithdrawQuote } from '@/api/requirements';
import { Card, Chip, Row, SubmitButton, Text } from '../common';
import { ConfirmSheet } from '../forms';
import { isOpen, QuoteChip, QuoteOutlook } from './QuoteParts';
import { QuoteSheet } from './QuoteSheet';

export function OwnQuote({ quote }: { quote: QuoteFor<'supplier'> }) {
  const { t } = useTranslation();
  const revise = useReviseQuote();
  const withdraw = useWithdrawQuote();
  const [open, setOpen] = useState<'revise' | 'withdraw'>();
  const close = () => setOpen(undefined);
  const { id, qty, supplier_price: price, waived, actions } = quote;
  const terms = t('requirements.terms', { qty, price });
  return (
    <Card label={terms}>
      <Row spread wrap>
        <Text bold>{terms}</Text>
        <QuoteChip quote={quote} />
      </Row>
      <Row spread wrap>
        <QuoteOutlook quote={quote} />
        {waived && isOpen(quote) && <Chip tone="success" icon="pricetag" label={t('orders.waiver')} />}
      </Row>
      {actions.revise && (
        <Row>
          <SubmitButton
            small
            look="quiet"
            label={t('requirements.withdraw')}
            onPress={() => setOpen('withdraw')}
          />
          <SubmitButton
            small
            grow
            look="outline"
            label={t('requirements.revise')}
            onPress={() => setOpen('revise')}
          />
        </Row>
      )}
      {open === 'revise' && (
        <QuoteSheet
          title={t('requirements.revise')}
          commodityId={quote.commodity_id}
          qty={hundredths(qty)}
          price={price}
          onSend={(body) => revise.send({ params: { id }, body })}
          onClose={close}
        />
      )}
      {open === 'withdraw' && (
        <ConfirmSheet
          danger
          title={t('requirements.withdraw')}
          text={terms}
          confirmLabel={t('requirements.withdraw')}
          onConfirm={() => withdraw.send({ params: { id } })}
          onClose={close}
        />
      )}
    </Card>
  );
}
