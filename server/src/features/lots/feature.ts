import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { lots as lotTable, stockChanges } from '../../base/tables/lots';
import { rejectedProofsOf, stockToConfirm } from './list-own-lots';
import { proofsToCheck } from './proofs/proof-queue';
import { lotRoutes } from './routes';
import { askAboutStock } from './stock-checks';

export const lots: Feature = {
  routes: lotRoutes,
  jobs: [askAboutStock],
  queues: { proofs: proofsToCheck },
  openActions: {
    proofs_to_replace: (ctx, { id }) => rejectedProofsOf(ctx, id),
    stock_to_confirm: (ctx, { id }) =>
      ctx.db
        .select({ id: lotTable.id })
        .from(lotTable)
        .where(and(eq(lotTable.supplier_id, id), stockToConfirm)),
  },
  invariants: {
    'a lot’s stock equals its recorded changes': ({ db }) =>
      db
        .select({ id: lotTable.id })
        .from(lotTable)
        .leftJoin(stockChanges, eq(stockChanges.lot_id, lotTable.id))
        .groupBy(lotTable.id)
        .having(ne(sql`coalesce(sum(${stockChanges.change}), 0)`, lotTable.qty_available)),
    'a lot’s stock is what was listed, less what it has sold': ({ db }) =>
      db
        .select({ id: lotTable.id })
        .from(lotTable)
        .leftJoin(
          stockChanges,
          and(eq(stockChanges.lot_id, lotTable.id), inArray(stockChanges.cause, ['listed', 'edited'])),
        )
        .groupBy(lotTable.id)
        .having(
          ne(sql`coalesce(sum(${stockChanges.change}), 0) - ${lotTable.qty_sold}`, lotTable.qty_available),
        ),
  },
};
