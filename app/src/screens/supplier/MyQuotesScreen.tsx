import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { type Quote, useOwnQuotes } from '@/api/requirements';
import { Card, Page, PagedList } from '@/components/common';
import { GoodsHeading } from '@/components/orders/GoodsHeading';
import { QuoteChip } from '@/components/requirements/QuoteParts';
import { useAppNavigation } from '@/navigation/routes';

function QuoteRow({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { requirement_id: id, requirement_number, qty, buyer } = quote;
  if (quote.view !== 'supplier' || !id || !requirement_number) return null;
  const lines = [
    t('requirements.terms', { qty, price: quote.supplier_price }),
    `${reference('requirement', requirement_number)} · ${buyer.legal_name}`,
  ];
  return (
    <Card onPress={() => navigation.navigate('Requirement', { id })}>
      <GoodsHeading goods={quote} lines={lines} aside={<QuoteChip quote={quote} />} />
    </Card>
  );
}

export default function MyQuotesScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('requirements.myQuotes')}>
      <PagedList
        query={useOwnQuotes()}
        renderItem={(quote) => <QuoteRow quote={quote} />}
        empty={{
          icon: 'pricetags-outline',
          title: t('requirements.noOwnQuotes'),
          hint: t('requirements.noOwnQuotesHint'),
        }}
      />
    </Page>
  );
}
