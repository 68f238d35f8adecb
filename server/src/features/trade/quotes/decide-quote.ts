import type { Read } from '@agri/core/contract/index';
import type { Role } from '@agri/core/rules/businesses';
import { reference } from '@agri/core/rules/references';
import { eq } from 'drizzle-orm';
import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { refuseField } from '../../../base/refusal';
import { quotes } from '../../../base/tables/trade';
import { lockBusiness, readBusiness } from '../../accounts/business/rows';
import { readCommodity } from '../../catalogue/queries';
import { notify } from '../../notifications/notify';
import { callOff } from '../orders/call-off';
import { confirmOrder, sealOrder } from '../orders/confirm-order';
import { openOrder } from '../orders/open-order';
import { requireSide } from '../parties';
import { amendRequirement, remainderOf, requireOpen } from '../requirements/filling';
import { lockOpenQuote } from './find-quote';
import { endQuotes } from './quote-rows';

/** A quote is accepted once, and its remainder lapses. Gives the confirmed order's id. */
export async function acceptQuote(
  ctx: Context,
  actor: Member,
  id: string,
  input: Read<'POST /quotes/:id/accept', 'body'>,
): Promise<string> {
  const buyer = await lockBusiness(ctx, actor.business.id);
  const { quote, side, ...parent } = await lockOpenQuote(ctx, actor, id);
  requireSide(side, 'buyer');
  const { expected_total } = input;
  if (!parent.requirement) {
    if (input.qty && input.qty !== quote.qty) refuseField('qty', 'not_valid');
    await confirmOrder(ctx, actor, parent.order.id, expected_total);
    return parent.order.id;
  }

  const { requirement } = parent;
  requireOpen(ctx, requirement);
  const needed = remainderOf(requirement);
  const { qty = Math.min(quote.qty, needed) } = input;
  if (qty > quote.qty) refuseField('qty', 'above_available', { available: quote.qty });
  if (qty > needed) refuseField('qty', 'above_needed', { needed });

  const supplier = await readBusiness(ctx, quote.supplier_id);
  const order = await openOrder(ctx, quote, {
    qty,
    supplier,
    gst_pct: (await readCommodity(ctx, quote.commodity_id)).gst_pct,
  });
  await sealOrder(ctx, actor, order, {
    buyer,
    supplier,
    expected_total,
    promised_date: requirement.window_end,
  });
  await amendRequirement(ctx, requirement, { qty_filled: requirement.qty_filled + qty });
  return order.id;
}

/** The buyer declines a quote, or its supplier withdraws it. */
export async function dropQuote(ctx: Context, actor: Member, id: string, by: Role): Promise<void> {
  const { quote, side, ...parent } = await lockOpenQuote(ctx, actor, id);
  requireSide(side, by);
  if (!parent.requirement) return callOff(ctx, actor, parent.order, by);
  await endQuotes(ctx, eq(quotes.id, id), by === 'buyer' ? 'declined' : 'withdrawn');
  if (by === 'supplier') return;
  const { id: subject_id, number } = parent.requirement;
  await notify(ctx, quote.supplier_id, {
    kind: 'quote_declined',
    params: { requirement: reference('requirement', number) },
    opens: 'requirement',
    subject_id,
    role: 'supplier',
  });
}
