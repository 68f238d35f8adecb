import { addDays, type Day } from '@agri/core/rules/dates';
import { DAYS_TO_PAY } from '@agri/core/rules/receivables';
import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import type { Order } from '../../../base/tables/trade';
import { issuePurchaseStatement } from '../../documents/follow-order';
import { recountSupplierRecord } from '../../lots/supplier-records';
import { fixDueDate } from '../../receivables/follow-order';
import { amendOrder, moveOrder } from '../../trade/orders/move-order';

export const dueDateFrom = (ctx: Context): Day => addDays(ctx.today, DAYS_TO_PAY);

async function afterClosing(ctx: Context, order: Order): Promise<void> {
  await fixDueDate(ctx, order, dueDateFrom(ctx));
  await recountSupplierRecord(ctx, order.supplier_id);
  await issuePurchaseStatement(ctx, order);
}

/** The buyer keeps the goods, and the supplier's days run from today. */
export async function closeAsAccepted(ctx: Context, actor: Actor | null, order: Order): Promise<void> {
  const changes = { quality_accepted_at: ctx.now, closed_at: ctx.now, supplier_due_date: dueDateFrom(ctx) };
  await afterClosing(ctx, await moveOrder(ctx, actor, order, 'quality_accepted', changes));
}

/** It stays `disputed`, since nothing is cancelled once paid. */
export async function closeAsRejected(ctx: Context, order: Order, supplierIsPaid: boolean): Promise<void> {
  const changes = { closed_at: ctx.now, supplier_due_date: supplierIsPaid ? dueDateFrom(ctx) : null };
  await afterClosing(ctx, await amendOrder(ctx, order, changes));
}
