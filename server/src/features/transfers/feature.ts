import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { only } from '../../base/rows';
import { transfers as transferTable } from '../../base/tables/transfers';
import { balanceOf } from '../ledger/balance';
import { transferQueues } from './desk';
import { transferRoutes } from './routes';
import { retryRefunds, sweepTransfers } from './start-transfer';

export const transfers: Feature = {
  routes: transferRoutes,
  jobs: [retryRefunds, sweepTransfers],
  queues: transferQueues,
  invariants: {
    'the bank account in the ledger equals the transfers made': async (ctx) => {
      const { direction, amount, status, reversed_at } = transferTable;
      const { moved } = only(
        await ctx.db
          .select({
            moved: sql<number>`coalesce(sum(case ${direction} when 'in' then ${amount} else -${amount} end), 0)`,
          })
          .from(transferTable)
          .where(and(eq(status, 'captured'), isNull(reversed_at))),
      );
      return moved === (await balanceOf(ctx, 'bank')) ? [] : [{ id: 'bank' }];
    },
  },
};
