import { and, eq, inArray, isNotNull, ne, notInArray, sql } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { lots } from '../../base/tables/lots';
import { orders, payments, requirements } from '../../base/tables/trade';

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
};
