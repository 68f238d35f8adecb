import { eq, sql } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { only } from '../../base/rows';
import { transfers as transferTable } from '../../base/tables/transfers';
import { balanceOf } from '../ledger/balance';
import { sweepTransfers } from './start-transfer';

export const transfers: Feature = {
  jobs: [sweepTransfers],
  invariants: {
    'the bank account in the ledger equals the transfers made': async (ctx) => {
      const { direction, amount, status } = transferTable;
      const { moved } = only(
        await ctx.db
          .select({
            moved: sql<number>`coalesce(sum(case ${direction} when 'in' then ${amount} else -${amount} end), 0)`,
          })
          .from(transferTable)
          .where(eq(status, 'captured')),
      );
      return moved === (await balanceOf(ctx, 'bank')) ? [] : [{ id: 'bank' }];
    },
  },
};
