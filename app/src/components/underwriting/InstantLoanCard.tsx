import { useTranslation } from 'react-i18next';
import { useInstantLoan } from '@/api/underwriting';
import { FlagGate, IconDisc } from '@/components/common';
import { useAppNavigation } from '@/navigation/routes';
import { LinkCard } from './LinkCard';

function OfferSummary() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data } = useInstantLoan();
  const offer = data?.offer;
  const withoutOffer = data?.missing[0]?.title ?? t('underwriting.loan.about');
  return (
    <LinkCard
      picture={<IconDisc name="cash-outline" tone={offer ? 'success' : 'neutral'} />}
      title={t('underwriting.loan.title')}
      hint={
        offer
          ? t('underwriting.loan.upTo', { amount: offer.max_amount, rate: offer.annual_rate_pct })
          : withoutOffer
      }
      onPress={() => navigation.navigate('InstantLoan')}
    />
  );
}

export function InstantLoanCard() {
  const { t } = useTranslation();
  return (
    <FlagGate flag="instant_loans" title={t('underwriting.loan.title')}>
      <OfferSummary />
    </FlagGate>
  );
}
