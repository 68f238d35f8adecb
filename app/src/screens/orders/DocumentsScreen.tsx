import { useTranslation } from 'react-i18next';
import { useDocuments, useOrderDocuments } from '@/api/documents';
import { Body, Loaded, Page, PagedList } from '@/components/common';
import { DocumentCard, OrderLink } from '@/components/documents/DocumentCard';
import { IssuedPapers } from '@/components/documents/IssuedPapers';
import { PapersToMake } from '@/components/documents/PapersToMake';
import { InsuranceSection } from '@/components/insurance/InsuranceSection';
import { InstantLoanCard } from '@/components/underwriting/InstantLoanCard';
import { useParams } from '@/navigation/routes';

function OfOrder({ orderId }: { orderId: string }) {
  return (
    <Loaded query={useOrderDocuments(orderId)}>
      {(file) => (
        <Body>
          <IssuedPapers file={file} />
          {file.side !== 'supplier' && <PapersToMake orderId={orderId} file={file} />}
          {file.side !== 'staff' && (
            <>
              <InsuranceSection orderId={orderId} />
              <InstantLoanCard />
            </>
          )}
        </Body>
      )}
    </Loaded>
  );
}

function Recent() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useDocuments()}
      renderItem={(paper) => (
        <DocumentCard paper={paper}>
          <OrderLink paper={paper} />
        </DocumentCard>
      )}
      empty={{ icon: 'document-text-outline', title: t('documents.none'), hint: t('documents.fromOrders') }}
    />
  );
}

export default function DocumentsScreen() {
  const { t } = useTranslation();
  const orderId = useParams<'Documents'>()?.orderId;
  return <Page title={t('documents.title')}>{orderId ? <OfOrder orderId={orderId} /> : <Recent />}</Page>;
}
