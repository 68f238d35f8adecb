import { useTranslation } from 'react-i18next';
import { useLot } from '@/api/market';
import { EmptyState, Loaded, Sheet } from '@/components/common';
import { placeOfBusiness } from '@/components/forms';
import { EditLotForm } from '@/components/selling/form/EditLotForm';
import { blankLot, valuesOf } from '@/components/selling/form/lot-values';
import { NewLotForm } from '@/components/selling/form/NewLotForm';
import { useBusiness } from '@/context/session';
import { useAppNavigation, useParams } from '@/navigation/routes';

function FromLot({ id, copy, onClose }: { id: string; copy: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const query = useLot(id);
  const lot = query.data;
  if (lot?.view !== 'owner') {
    return (
      <Sheet screen title={t(copy ? 'lots.form.new' : 'common.edit')} onClose={onClose}>
        <Loaded query={query}>
          {() => <EmptyState icon="lock-closed-outline" tone="neutral" title={t('common.notLoaded')} />}
        </Loaded>
      </Sheet>
    );
  }
  return copy ? (
    <NewLotForm initial={valuesOf(lot)} keptAs={`copy-of-lot:${id}`} onClose={onClose} />
  ) : (
    <EditLotForm lot={lot} onClose={onClose} />
  );
}

export default function LotFormScreen() {
  const { goBack } = useAppNavigation();
  const business = useBusiness();
  const { id, copyOf } = useParams<'LotForm'>() ?? {};
  const source = id ?? copyOf;
  return source ? (
    <FromLot id={source} copy={!id} onClose={goBack} />
  ) : (
    <NewLotForm initial={blankLot(placeOfBusiness(business))} keptAs="new-lot" onClose={goBack} />
  );
}
