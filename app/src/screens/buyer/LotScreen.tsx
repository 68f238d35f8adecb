import type { Place } from '@agri/core/rules/places';
import { reference } from '@agri/core/rules/references';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLot } from '@/api/market';
import { Loaded, Page, Spinner } from '@/components/common';
import { LotForSale } from '@/components/market/LotForSale';
import { useParams } from '@/navigation/routes';

const OwnLot = lazy(async () => ({ default: (await import('@/components/selling/OwnLot')).OwnLot }));

export default function LotScreen() {
  const { t } = useTranslation();
  const [place, setPlace] = useState<Place>();
  const query = useLot(useParams<'Lot'>().id, place?.state);
  return (
    <Page title={t('market.lot', { lot: query.data ? reference('lot', query.data.number) : '' })}>
      <Suspense fallback={<Spinner />}>
        <Loaded query={query}>
          {(lot) =>
            lot.view === 'owner' ? (
              <OwnLot lot={lot} />
            ) : (
              <LotForSale key={lot.id} lot={lot} place={place} onPlace={setPlace} />
            )
          }
        </Loaded>
      </Suspense>
    </Page>
  );
}
