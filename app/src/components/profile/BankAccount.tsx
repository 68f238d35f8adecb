import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BusinessProfile } from '@/api/accounts';
import { useWrite } from '@/api/writes';
import { useAppNavigation } from '@/navigation/routes';
import { useBusinessWords } from '../accounts/useBusinessWords';
import { Body, Card, Figure, IconDisc, Notice, Row, StickyBar, SubmitButton, Text } from '../common';
import { ConfirmSheet } from '../forms';
import { BankChangeSheet } from './BankChangeSheet';

export function BankAccount({ business }: { business: BusinessProfile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const words = useBusinessWords();
  const withdraw = useWrite('DELETE /business/bank-change');
  const [sheet, setSheet] = useState<'change' | 'withdraw' | null>(null);
  const close = () => setSheet(null);
  const latest = business.bank_change;
  const waiting = latest?.status === 'pending';
  const change = () => (business.verified_at ? setSheet('change') : navigation.navigate('BusinessSetup'));
  return (
    <>
      <Body>
        <Card>
          <Row gap="md">
            <IconDisc name="card-outline" />
            <Figure
              label={t('profile.bank.current')}
              value={words.account(business)}
              hint={business.legal_name}
            />
          </Row>
        </Card>
        {!!business.payouts_held_at && <Notice tone="error" text={t('profile.bank.held')} />}
        {waiting && (
          <Notice
            icon="hourglass-outline"
            title={t('profile.bank.waiting')}
            text={t('profile.bank.waitingText', { account: words.account(latest) })}
          />
        )}
        {!!latest?.rejection_reason && (
          <Notice
            tone="error"
            title={t('profile.bank.refused', { account: words.account(latest) })}
            text={latest.rejection_reason}
          />
        )}
        {!waiting && !!business.verified_at && <Text ink="secondary">{t('profile.bank.how')}</Text>}
      </Body>
      <StickyBar>
        {waiting ? (
          <SubmitButton
            grow
            look="danger"
            label={t('profile.bank.withdraw')}
            onPress={() => setSheet('withdraw')}
          />
        ) : (
          <SubmitButton grow label={t('profile.bank.change')} onPress={change} />
        )}
      </StickyBar>
      {sheet === 'change' && <BankChangeSheet onClose={close} />}
      {sheet === 'withdraw' && (
        <ConfirmSheet
          danger
          title={t('profile.bank.withdraw')}
          text={t('profile.bank.withdrawText')}
          confirmLabel={t('profile.bank.withdraw')}
          onConfirm={() => withdraw.send({})}
          onClose={close}
        />
      )}
    </>
  );
}
