import { and, eq, inArray, isNotNull, isNull, ne, notInArray, or, sql } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { loans } from '../../base/tables/credit';
import { lots } from '../../base/tables/lots';
import { orders, payments, requirements } from '../../base/tables/trade';
import { transfers } from '../../base/tables/transfers';
import { ordersMovedWrongly, ordersOffTheirLog } from './orders/logged-moves';

const holding = notInArray(orders.status, ['quoted', 'cancelled']);
const held = sql`coalesce(sum(${orders.qty}), 0)`;

export const tradeInvariants: Feature['invariants'] = {
  'a lot has sold what is confirmed and not cancelled': ({ db }) =>
    db
      .select({ id: lots.id })
      .from(lots)
      .leftJoin(orders, and(eq(orders.lot_id, lots.id), holding))
      .groupBy(lots.id)
      .having(ne(held, lots.qty_sold)),
  'a requirement is filled by what is confirmed and not cancelled': ({ db }) =>
    db
      .select({ id: requirements.id })
      .from(requirements)
      .leftJoin(orders, and(eq(orders.requirement_id, requirements.id), holding))
      .groupBy(requirements.id)
      .having(ne(held, requirements.qty_filled)),
  'a paid order was paid its total, once': ({ db }) =>
    db
      .select({ id: orders.id })
      .from(orders)
      .leftJoin(
        payments,
        and(eq(payments.order_id, orders.id), inArray(payments.status, ['captured', 'refunded'])),
      )
      .where(isNotNull(orders.paid_at))
      .groupBy(orders.id)
      .having(ne(sql`coalesce(sum(${payments.amount}), 0)`, orders.total_amount)),
  'an unpaid order has kept no money': ({ db }) =>
    db
      .select({ id: orders.id })
      .from(orders)
      .innerJoin(payments, eq(payments.order_id, orders.id))
      .where(and(isNull(orders.paid_at), eq(payments.status, 'captured'))),
  'a payment agrees with its transfer': ({ db }) =>
    db
      .select({ id: transfers.id })
      .from(transfers)
      .leftJoin(payments, eq(payments.transfer_id, transfers.id))
      .where(
        and(
          eq(transfers.purpose, 'order_payment'),
          or(
            isNull(payments.id),
            ne(payments.amount, transfers.amount),
            ne(sql`replace(${payments.status}, 'refunded', 'captured')`, transfers.status),
          ),
        ),
      ),
  'an order paid on credit, and no other, has a draw of its total': ({ db }) =>
    db
      .select({ id: orders.id })
      .from(orders)
      .leftJoin(loans, eq(loans.order_id, orders.id))
      .where(
        sql`${loans.principal} is distinct from
          case ${orders.payment_method} when 'working_capital' then ${orders.total_amount} end`,
      ),
  'an order moved only along the table, by those allowed': ordersMovedWrongly,
  'an order’s logged moves lead to its status': ordersOffTheirLog,
};
