import type { Paise } from '@agri/core/rules/money';
import type { DELETION_BLOCKS } from '@agri/core/rules/privacy';
import { reference } from '@agri/core/rules/references';
import { and, eq, isNotNull, isNull, ne, or } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { ledgerLines } from '../../base/tables/ledger';
import { receivables } from '../../base/tables/receivables';
import { orders } from '../../base/tables/trade';
import { transfers } from '../../base/tables/transfers';
import { openDebtOf } from '../credit/open-debt';
import { balanceOf } from '../ledger/balance';

interface Block {
  kind: (typeof DELETION_BLOCKS)[number];
  id: string;
  reference: string | null;
  amount: Paise | null;
}

const MOST_OF_A_KIND = 20;

/** A buyer's mere request does not hold a supplier back: it is withdrawn with the lot. */
async function activeOrders(ctx: Context, id: string): Promise<Block[]> {
  const theirs = or(eq(orders.buyer_id, id), and(eq(orders.supplier_id, id), ne(orders.status, 'quoted')));
  const rows = await ctx.db
    .select({ id: orders.id, number: orders.number })
    .from(orders)
    .where(and(theirs, isNull(orders.closed_at)))
    .orderBy(orders.number)
    .limit(MOST_OF_A_KIND);
  return rows.map((row) => ({
    ...row,
    kind: 'order',
    reference: reference('order', row.number),
    amount: null,
  }));
}

async function unpaidReceivables(ctx: Context, id: string): Promise<Block[]> {
  const rows = await ctx.db
    .select({ id: receivables.id, amount: receivables.amount, number: orders.number })
    .from(receivables)
    .innerJoin(orders, eq(orders.id, receivables.order_id))
    .where(and(eq(receivables.supplier_id, id), ne(receivables.status, 'paid')))
    .orderBy(receivables.due_date, receivables.number)
    .limit(MOST_OF_A_KIND);
  return rows.map((row) => ({ ...row, kind: 'receivable', reference: reference('order', row.number) }));
}

/** A refund that failed and awaits another try still needs the bank account. */
async function transfersInFlight(ctx: Context, id: string): Promise<Block[]> {
  const rows = await ctx.db
    .select({ id: transfers.id, amount: transfers.amount, number: transfers.number })
    .from(transfers)
    .where(
      and(eq(transfers.business_id, id), or(eq(transfers.status, 'created'), isNotNull(transfers.retry_at))),
    )
    .orderBy(transfers.number)
    .limit(MOST_OF_A_KIND);
  return rows.map((row) => ({ ...row, kind: 'transfer', reference: reference('transfer', row.number) }));
}

async function debts(ctx: Context, id: string): Promise<Block[]> {
  const loans = (await openDebtOf(ctx, id)).slice(0, MOST_OF_A_KIND).map((loan): Block => ({
    kind: loan.status === 'written_off' ? 'write_off' : 'loan',
    id: loan.id,
    reference: reference('loan', loan.number),
    amount: null,
  }));
  const amount = await balanceOf(ctx, 'supplier_debt', eq(ledgerLines.business_id, id));
  return amount > 0 ? [...loans, { kind: 'debt', id, reference: null, amount }] : loans;
}

/** What must be finished before a business's data can go. A user with no business has nothing to finish. */
export async function blocksOf(ctx: Context, businessId: string | null): Promise<Block[]> {
  if (!businessId) return [];
  const blocks: Block[] = [];
  for (const find of [activeOrders, unpaidReceivables, transfersInFlight, debts])
    blocks.push(...(await find(ctx, businessId)));
  return blocks;
}
