import { and, eq, gt, isNotNull, isNull, ne, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../base/context';
import type { Feature } from '../../base/feature';
import { buyerCredits, shipments, weightSettlements } from '../../base/tables/delivery';
import { ledgerLines } from '../../base/tables/ledger';
import { orders, payments } from '../../base/tables/trade';
import { transfers } from '../../base/tables/transfers';

const ordersWhere = (broken: SQL | undefined) => (ctx: Pick<Context, 'db'>) =>
  ctx.db.select({ id: orders.id }).from(orders).where(broken);

const total = (amount: SQLWrapper, from: SQLWrapper, where: SQL | undefined) =>
  sql`(select coalesce(sum(${amount}), 0) from ${from} where ${where})`;

const wasPaid = isNotNull(orders.paid_at);
const credited = total(
  sql`${buyerCredits.taxable_amount} + ${buyerCredits.tax_amount}`,
  buyerCredits,
  eq(buyerCredits.order_id, orders.id),
);
const paid = total(
  payments.amount,
  payments,
  and(eq(payments.order_id, orders.id), ne(payments.status, 'failed')),
);
const sentBack = total(
  transfers.amount,
  transfers,
  and(eq(transfers.subject_id, orders.id), eq(transfers.purpose, 'refund'), ne(transfers.status, 'failed')),
);
const advance = total(
  ledgerLines.amount,
  ledgerLines,
  and(eq(ledgerLines.subject_id, orders.id), eq(ledgerLines.account, 'buyer_advances')),
);
const booked = total(
  shipments.qty,
  shipments,
  and(eq(shipments.order_id, orders.id), isNull(shipments.called_off_at)),
);
const weighed = sql`exists (select from ${weightSettlements} where ${eq(weightSettlements.order_id, orders.id)})`;

export const invariants: Feature['invariants'] = {
  'no refund exceeds its payment': ordersWhere(and(wasPaid, or(gt(credited, paid), gt(sentBack, paid)))),
  'an order’s credits add up to what it has refunded': ordersWhere(
    and(wasPaid, ne(orders.refunded_amount, credited)),
  ),
  'nothing is left in buyer advances for a closed or dispatched order': ordersWhere(
    and(or(isNotNull(orders.closed_at), isNotNull(orders.dispatched_at)), ne(advance, 0)),
  ),
  'buyer advances hold the total of an order that is paid and not yet dispatched': ordersWhere(
    and(eq(orders.status, 'paid'), isNull(orders.closed_at), ne(advance, sql`-${orders.total_amount}`)),
  ),
  'lorries carry no more than their order': ordersWhere(gt(booked, orders.qty)),
  'every delivered order, and no other, has its weights': ordersWhere(
    sql`(${isNotNull(orders.delivered_at)}) <> ${weighed}`,
  ),
};
