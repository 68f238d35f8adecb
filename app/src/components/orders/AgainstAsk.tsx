import { hundredths } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { useLot } from '@/api/market';
import { Hint } from '../common';

/** Sets a buyer's offer against what the supplier asks for the lot. */
export function AgainstAsk({ lotId, offer }: { lotId: string; offer: string }) {
  const { t } = useTranslation();
  const lot = useLot(lotId).data;
  if (!lot || !('ask_price' in lot)) return null;
  const { ask_price, number } = lot;
  const below = hundredths(ask_price) - hundredths(offer);
  if (below <= 0) return null;
  return (
    <Hint bold ink="brown">
      {t('orders.answer.belowAsk', { offer, below, ask_price, lot: reference('lot', number) })}
    </Hint>
  );
}
