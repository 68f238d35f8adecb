import { reference } from '@agri/core/rules/references';
import { eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import type { Receivable } from '../../base/tables/receivables';
import { orders } from '../../base/tables/trade';
import { type Notice, notify } from '../notifications/notify';

/** Every notice about a supplier's money goes by SMS too. */
export async function tellSupplier(
  ctx: Context,
  receivable: Receivable,
  kind: Notice['kind'],
  params: Notice['params'],
): Promise<void> {
  const { number } = only(
    await ctx.db.select({ number: orders.number }).from(orders).where(eq(orders.id, receivable.order_id)),
  );
  await notify(ctx, receivable.supplier_id, {
    kind,
    params: { ...params, order: reference('order', number) },
    opens: 'receivable',
    subject_id: receivable.id,
    role: 'supplier',
    urgent: true,
  });
}
