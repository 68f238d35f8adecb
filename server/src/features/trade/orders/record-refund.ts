import type { Paise } from '@agri/core/rules/money';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { only } from '../../../base/rows';
import { type Order, orders, payments } from '../../../base/tables/trade';

/** The table's own check keeps an order's refunds within its total. */
export async function recordRefund(ctx: Context, { id }: Order, amount: Paise): Promise<Order> {
  const order = only(
    await ctx.db
      .update(orders)
      .set({ refunded_amount: sql`${orders.refunded_amount} + ${amount}` })
      .where(eq(orders.id, id))
      .returning(),
  );
  if (order.refunded_amount === order.total_amount) {
    await ctx.db
      .update(payments)
      .set({ status: 'refunded' })
      .where(and(eq(payments.order_id, id), eq(payments.status, 'captured')));
  }
  return order;
}
