import { and, eq, isNull, lt } from 'drizzle-orm';
import { deadline } from '../../../base/jobs';
import { only } from '../../../base/rows';
import { shipments } from '../../../base/tables/delivery';
import { orders } from '../../../base/tables/trade';
import { tellBothSides } from '../../trade/orders/tell-side';
import { amendLorry, stillToArrive, wordsFor } from './lorries';

export const noticeLateLorries = deadline(
  'notice late lorries',
  shipments,
  (ctx) => and(stillToArrive, lt(shipments.eta, ctx.now), isNull(shipments.late_noticed_at)),
  async (ctx, lorry) => {
    await amendLorry(ctx, lorry, { late_noticed_at: ctx.now });
    const order = only(await ctx.db.select().from(orders).where(eq(orders.id, lorry.order_id)));
    await tellBothSides(ctx, order, { kind: 'lorry_late', params: wordsFor(lorry) });
  },
);
