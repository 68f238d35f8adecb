import { hundredths, lakhGrouped } from '@agri/core/rules/decimal';
import { amountRule, dayRule } from '@agri/core/rules/fields';
import { utrRule } from '@agri/core/rules/identifiers';
import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DeskTransfer, useConfirmTransfer, useDeskTransfer, useRejectTransfer } from '@/api/transfers';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/routes';
import { Card, Link, Loaded, Notice, SubmitButton, TotalRow, ValueRow } from '../../common';
import { ConfirmSheet, DateField, FormSheet, readWith, RupeesField, TextField, useForm } from '../../forms';
import { DeskDetail } from '../../ops';
import { TransferChip } from './TransferChip';

function ConfirmTransferSheet({ transfer, onClose }: { transfer: DeskTransfer; onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const confirm = useConfirmTransfer();
  const { id, direction } = transfer;
  const form = useForm({
    initial: { utr: transfer.utr ?? '', value_date: today, amount: lakhGrouped(hundredths(transfer.amount)) },
    rules: { utr: utrRule, value_date: dayRule, amount: amountRule },
    onSubmit: (body) => confirm.send({ params: { id }, body }).then(onClose),
  });
  const amount = readWith(amountRule, form.values.amount) ?? hundredths(transfer.amount);
  const wrong = amount !== hundredths(transfer.amount);
  return (
    <FormSheet
      title={t(`transfers.desk.confirm.${direction}`)}
      form={form}
      danger={wrong}
      submitLabel={t(wrong ? 'transfers.desk.returnAmount' : 'transfers.desk.confirmAmount', { amount })}
      onClose={onClose}
    >
      <TextField code label={t('transfers.utr')} {...form.field('utr')} />
      <DateField
        label={t(`transfers.desk.valueDate.${direction}`)}
        max={today}
        {...form.field('value_date')}
      />
      {direction === 'in' && (
        <RupeesField label={t('transfers.desk.amountArrived')} {...form.field('amount')} />
      )}
      {wrong && <Notice text={t('transfers.desk.wrongAmount', { due: transfer.amount })} />}
    </FormSheet>
  );
}

function Facts({ transfer }: { transfer: DeskTransfer }) {
  const { t } = useTranslation();
  const { rupees, moment, fullDay } = useFormats();
  const navigation = useAppNavigation();
  const { direction, utr, value_date, failure_reason, order, bank_ifsc, bank_account_last4 } = transfer;
  return (
    <>
      <Card look="plain">
        <ValueRow label={t('transfers.desk.started')} value={moment(transfer.created_at)} />
        <ValueRow
          label={t('transfers.desk.theirAccount')}
          value={bank_ifsc ? `${bank_ifsc} ••••${bank_account_last4 ?? ''}` : t('transfers.desk.byHand')}
        />
        {!!utr && <ValueRow bold label={t('transfers.utr')} value={utr} />}
        {!!value_date && (
          <ValueRow label={t(`transfers.desk.valueDate.${direction}`)} value={fullDay(value_date)} />
        )}
        <TotalRow label={t('common.amount')} value={rupees(transfer.amount)} />
      </Card>
      {!!failure_reason && <Notice tone="error" text={failure_reason} />}
      {order && (
        <Link
          icon="chevron-forward"
          label={t('transfers.desk.openOrder', { order: reference('order', order.number) })}
          onPress={() => navigation.navigate('Order', { id: order.id })}
        />
      )}
    </>
  );
}

export function TransferReview({ id }: { id: string }) {
  const { t } = useTranslation();
  const reject = useRejectTransfer();
  const [open, setOpen] = useState<'confirm' | 'reject'>();
  const close = () => setOpen(undefined);
  return (
    <Loaded query={useDeskTransfer(id)}>
      {(transfer) => {
        const { direction, actions, amount } = transfer;
        const footer = actions.confirm && (
          <>
            {!actions.confirm.blocked && (
              <SubmitButton
                look="danger"
                label={t(`transfers.desk.reject.${direction}`)}
                onPress={() => setOpen('reject')}
              />
            )}
            <SubmitButton
              grow
              label={t(`transfers.desk.confirm.${direction}`)}
              blocked={actions.confirm.blocked}
              onPress={() => setOpen('confirm')}
            />
          </>
        );
        return (
          <DeskDetail
            title={transfer.business_name}
            subtitle={`${reference('transfer', transfer.number)} · ${t(`transfers.desk.purposes.${transfer.purpose}`)}`}
            chip={<TransferChip transfer={transfer} />}
            footer={footer}
          >
            <Facts transfer={transfer} />
            {open === 'confirm' && <ConfirmTransferSheet transfer={transfer} onClose={close} />}
            {open === 'reject' && (
              <ConfirmSheet
                danger
                title={t(`transfers.desk.reject.${direction}`)}
                text={t(`transfers.desk.rejectHint.${direction}`, { amount })}
                confirmLabel={t('transfers.desk.markFailed')}
                reasonLabel={t('common.reason')}
                onConfirm={(reason) => reject.send({ params: { id }, body: { reason } })}
                onClose={close}
              />
            )}
          </DeskDetail>
        );
      }}
    </Loaded>
  );
}
