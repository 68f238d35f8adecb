import { useTranslation } from 'react-i18next';
import { useLoans } from '@/api/credit';
import { Card, Hint, Link, Loaded, Section } from '@/components/common';
import { useAppNavigation } from '@/navigation/routes';
import { LoanRow } from './LoanRow';

const SHOWN = 5;

/** What is still owed, for a Finance tab. */
export function LoansSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const loans = useLoans({ view: 'open', limit: SHOWN });
  return (
    <Section
      title={t('credit.loans.title')}
      aside={<Link label={t('credit.loans.seeAll')} onPress={() => navigation.navigate('Loans')} />}
    >
      <Loaded query={loans}>
        {(open) =>
          open.length ? (
            open.map((loan) => <LoanRow key={loan.id} loan={loan} />)
          ) : (
            <Card look="plain">
              <Hint>{t('credit.loans.none.openHint')}</Hint>
            </Card>
          )
        }
      </Loaded>
    </Section>
  );
}
