import { utrRule } from '@agri/core/rules/identifiers';
import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAbandonTransfer, useReportUtr, useTransfer } from '@/api/transfers';
import { useFormats } from '@/hooks/useFormats';
import { Card, Chip, Hint, Loaded, Notice, Row, SubmitButton, Text, TotalRow, ValueRow } from '../common';
import { ConfirmSheet, FormSheet, TextField, useForm } from '../forms';

function UtrSheet({ id, utr, onClose }: { id: string; utr: string; onClose: () => void }) {
  const { t } = useTranslation();
  const report = useReportUtr();
  const form = useForm({
    initial: { utr },
    rules: { utr: utrRule },
    onSubmit: (body) => report.send({ params: { id }, body }).then(onClose),
  });
  return (
    <FormSheet title={t('transfers.enterUtr')} form={form} submitLabel={t('common.send')} onClose={onClose}>
      <TextField code label={t('transfers.utr')} hint={t('transfers.utrHint')} {...form.field('utr')} />
    </FormSheet>
  );
}

/** Where to send a bank transfer, and what has become of it. Other providers need nothing from the payer. */
export function BankTransferCard({ transferId: id }: { transferId: string }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const abandon = useAbandonTransfer();
  const [open, setOpen] = useState<'utr' | 'abandon'>();
  const close = () => setOpen(undefined);
  return (
    <Loaded query={useTransfer(id)}>
      {({ pay_to, utr, amount, number, failure_reason }) =>
        pay_to ? (
          <Card label={t('transfers.title')}>
            <Row spread wrap>
              <Text size="lead" bold>
                {t('transfers.title')}
              </Text>
              <Chip tone="waiting" dot label={t(utr ? 'transfers.checking' : 'transfers.toPay')} />
            </Row>
            <Hint>{t(utr ? 'transfers.checkingHint' : 'transfers.how')}</Hint>
            <ValueRow label={t('transfers.payee')} value={pay_to.legal_name} />
            <ValueRow label={t('transfers.account')} value={pay_to.bank_account} />
            <ValueRow label={t('transfers.ifsc')} value={pay_to.bank_ifsc} />
            <ValueRow label={t('transfers.reference')} value={reference('transfer', number)} />
            {!!utr && <ValueRow label={t('transfers.utr')} value={utr} />}
            <TotalRow label={t('transfers.exactly')} value={rupees(amount)} />
            <SubmitButton
              look={utr ? 'outline' : 'filled'}
              label={t(utr ? 'transfers.correctUtr' : 'transfers.enterUtr')}
              onPress={() => setOpen('utr')}
            />
            {!utr && (
              <SubmitButton
                small
                look="quiet"
                label={t('transfers.abandon')}
                onPress={() => setOpen('abandon')}
              />
            )}
            {open === 'utr' && <UtrSheet id={id} utr={utr ?? ''} onClose={close} />}
            {open === 'abandon' && (
              <ConfirmSheet
                danger
                title={t('transfers.abandon')}
                text={t('transfers.abandonHint', { amount })}
                confirmLabel={t('transfers.notSent')}
                onConfirm={() => abandon.send({ params: { id } })}
                onClose={close}
              />
            )}
          </Card>
        ) : (
          !!failure_reason && <Notice tone="error" title={t('transfers.rejected')} text={failure_reason} />
        )
      }
    </Loaded>
  );
}
