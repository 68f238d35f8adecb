import { hundredths, lakhGrouped } from '@agri/core/rules/decimal';
import { reasonRule, rupeesRule } from '@agri/core/rules/fields';
import type { Paise } from '@agri/core/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Hint, Row, Section, SubmitButton } from '@/components/common';
import { ConfirmSheet, FormMessage, readWith, RupeesField, TextField, useForm } from '@/components/forms';
import { useDesk } from '@/components/ops';
import { announce } from '@/context/announcements';

interface Props {
  business: string;
  amountLabel: string;
  requested: string;
  least: Paise;
  /** Above this, the approval waits for a second member of staff. */
  secondApprovalAbove?: string;
  blocked?: string | null;
  onApprove: (amount: string, reason: string) => Promise<unknown>;
  onDecline: (reason: string) => Promise<unknown>;
}

export function DecisionForm({
  business,
  amountLabel,
  requested,
  least,
  secondApprovalAbove,
  blocked,
  onApprove,
  onDecline,
}: Props) {
  const { t } = useTranslation();
  const { close } = useDesk();
  const [asking, setAsking] = useState<string>();
  const amountRule = rupeesRule(least, hundredths(requested));
  const form = useForm({
    initial: { amount: lakhGrouped(requested), reason: '' },
    rules: { amount: amountRule, reason: reasonRule },
    onSubmit: (_, intent) => setAsking(intent),
  });
  const amount = readWith(amountRule, form.values.amount) ?? 0;
  const needsSecond = secondApprovalAbove !== undefined && amount > hundredths(secondApprovalAbove);
  const approveLabel = amount ? t('underwriting.desk.approve', { amount }) : t('common.approve');
  const declining = asking === 'decline';

  async function decide() {
    await (declining ? onDecline(form.values.reason) : onApprove(form.values.amount, form.values.reason));
    announce(
      t(!declining && needsSecond ? 'underwriting.desk.sentOn' : 'underwriting.desk.decided', { business }),
    );
    close();
  }

  return (
    <Card>
      <Section title={t('underwriting.desk.decision')}>
        <Row wrap gap="md" align="flex-start">
          <View style={styles.amount}>
            <RupeesField label={amountLabel} {...form.field('amount')} />
          </View>
          <View style={styles.reason}>
            <TextField label={t('underwriting.desk.reason')} maxLength={500} {...form.field('reason')} />
          </View>
        </Row>
        <FormMessage form={form} />
        <Row wrap gap="md" align="flex-end">
          <Hint style={styles.reason}>
            {amount > 0 &&
              `${t('underwriting.desk.share', { share: Math.floor((100 * amount) / hundredths(requested)) })} `}
            {t(needsSecond ? 'underwriting.desk.needsSecond' : 'underwriting.desk.needsReason')}
          </Hint>
          <SubmitButton look="danger" label={t('common.decline')} onPress={() => form.submit('decline')} />
          <SubmitButton label={approveLabel} blocked={blocked} onPress={() => form.submit('approve')} />
        </Row>
      </Section>
      {asking && (
        <ConfirmSheet
          title={t(declining ? 'underwriting.desk.declineQuestion' : 'underwriting.desk.approveQuestion', {
            business,
            amount,
          })}
          text={t('underwriting.desk.theyWillRead', { reason: form.values.reason })}
          confirmLabel={declining ? t('common.decline') : approveLabel}
          danger={declining}
          onConfirm={decide}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { flexBasis: 170, flexGrow: 1 },
  reason: { flexBasis: 260, flexGrow: 20, flexShrink: 1 },
});
