import { sql } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { ledgerLines } from '../../base/tables/ledger';

export const ledger: Feature = {
  invariants: {
    'every ledger entry balances': (ctx) =>
      ctx.db
        .select({ id: ledgerLines.entry_id })
        .from(ledgerLines)
        .groupBy(ledgerLines.entry_id)
        .having(sql`sum(${ledgerLines.amount}) <> 0`),
  },
};
