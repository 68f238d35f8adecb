import { useTranslation } from 'react-i18next';
import type { InstantLoan } from '@/api/underwriting';
import { Body, Button, IconDisc, Section } from '@/components/common';
import { useSession } from '@/context/session';
import { useAppNavigation } from '@/navigation/routes';
import { AdviceList } from './ScoreParts';

export function NoOffer({ loan: { missing, open_loan_id } }: { loan: InstantLoan }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { flags } = useSession();
  return (
    <Body>
      <Section title={t('underwriting.loan.notYet')}>
        <AdviceList items={missing} mark={() => <IconDisc name="hourglass-outline" tone="waiting" />} />
      </Section>
      {open_loan_id && (
        <Button
          label={t('underwriting.loan.seeLoan')}
          onPress={() => navigation.navigate('Loan', { id: open_loan_id })}
        />
      )}
      {flags.credit_score && (
        <Button
          look="outline"
          label={t('underwriting.loan.seeScore')}
          onPress={() => navigation.navigate('CreditScore')}
        />
      )}
    </Body>
  );
}
