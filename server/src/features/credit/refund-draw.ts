import type { Paise } from '@agri/core/rules/money';
import { eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { loans } from '../../base/tables/credit';
import { post } from '../ledger/post';
import { lockLoan } from './queries';
import { addEvent, followEvents } from './record-event';

/**
 * Applies a refund that stands in `owed_back` to the order's draw, as if that part had never been borrowed.
 * Gives what is left there, which exceeds the refund if interest already paid comes back with it.
 */
export async function refundDraw(ctx: Context, orderId: string, amount: Paise): Promise<Paise> {
  if (!amount) return 0;
  const draw = await lockLoan(ctx, eq(loans.order_id, orderId));
  await addEvent(ctx, draw, { kind: 'payment', source: 'refund', amount, value_on: draw.disbursed_on });
  const surplus = await followEvents(ctx, draw, { cause: 'draw_refund' });
  const applied = amount - surplus;
  await post(ctx, {
    cause: 'draw_refund',
    subject_id: orderId,
    business_id: draw.business_id,
    debit: { owed_back: applied },
    credit: { repayments_to_apply: applied },
  });
  return surplus;
}
