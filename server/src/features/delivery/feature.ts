import { and, eq, gt, lte } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { disputes, shipments } from '../../base/tables/delivery';
import { orders } from '../../base/tables/trade';
import { acceptBySilence } from './disputes/accept-quality';
import { unresolved } from './disputes/list-disputes';
import { invariants } from './invariants';
import { needingLogistics } from './logistics-queue';
import { routes } from './routes';
import { lorriesDue } from './shipments/lorries-due';
import { noticeLateLorries } from './shipments/notice-late-lorries';

export const delivery: Feature = {
  routes,
  jobs: [acceptBySilence, noticeLateLorries],
  openActions: {
    lorries_to_dispatch: (ctx, { id }) =>
      lorriesDue(ctx, id, 'supplier', lte(shipments.pickup_on, ctx.today)),
    lorries_to_receive: (ctx, { id }) => lorriesDue(ctx, id, 'buyer'),
    quality_to_check: (ctx, { id }) =>
      ctx.db
        .select({ id: orders.id })
        .from(orders)
        .where(
          and(eq(orders.buyer_id, id), eq(orders.status, 'delivered'), gt(orders.quality_due_at, ctx.now)),
        ),
  },
  queues: {
    logistics: needingLogistics,
    disputes: (ctx) => ctx.db.select({ id: disputes.id }).from(disputes).where(unresolved),
  },
  invariants,
};
