import type { Language } from '@agri/core/locales/languages';
import type { Context } from '../../../base/context';
import { offer } from '../../../base/refusal';
import type { Shipment } from '../../../base/tables/delivery';
import type { Side } from '../../trade/orders/find-order';
import { linkTo } from '../../uploads/links';
import { isLate, statusOf } from './lorries';

export function presentLorry(ctx: Context, language: Language, side: Side, lorry: Shipment) {
  const status = statusOf(lorry);
  return {
    ...lorry,
    status,
    late: isLate(lorry, ctx.now),
    driver_phone_last4: lorry.driver_phone?.slice(-4) ?? null,
    loading_slip: lorry.loading_slip ? linkTo(ctx, lorry.loading_slip) : null,
    weighbridge_slip: lorry.weighbridge_slip ? linkTo(ctx, lorry.weighbridge_slip) : null,
    actions: offer(language, {
      dispatch: status === 'assigned' && side !== 'buyer' && null,
      deliver: status === 'dispatched' && side !== 'supplier' && null,
      change: (status === 'assigned' || status === 'dispatched') && side === 'staff' && null,
      call_off: status === 'assigned' && side === 'staff' && null,
    }),
  };
}
