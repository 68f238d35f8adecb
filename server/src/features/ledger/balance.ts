import type { Paise } from '@agri/core/rules/money';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import { type LedgerAccount, ledgerLines } from '../../base/tables/ledger';

/** Debits less credits, so a liability's or an income's balance is negative. */
export async function balanceOf(
  ctx: Pick<Context, 'db'>,
  account: LedgerAccount,
  where?: SQL,
): Promise<Paise> {
  const rows = await ctx.db
    .select({ balance: sql<number>`coalesce(sum(${ledgerLines.amount}), 0)` })
    .from(ledgerLines)
    .where(and(eq(ledgerLines.account, account), where));
  return only(rows).balance;
}
