import type { DrawTenor } from '@agri/core/rules/loans/terms';
import type { Paise } from '@agri/core/rules/money';
import { eq, sql } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { ensureClear } from '../../base/refusal';
import { creditLines, type Loan } from '../../base/tables/credit';
import type { Order } from '../../base/tables/trade';
import { lockBusiness } from '../accounts/business/rows';
import { post } from '../ledger/post';
import { proposeDraw, requireCostAsRead } from './key-facts';
import { lend, recordAcceptance } from './lend';
import { lineOf } from './lines';
import { whyNotDraw } from './why-not-draw';

/** Lends an order's total and pays the order with it. The caller marks the order paid. */
export async function drawForOrder(
  ctx: Context,
  actor: Member,
  order: Order,
  tenor: DrawTenor,
  expectedCost: Paise | undefined,
): Promise<Loan> {
  const { buyer_id: business_id, total_amount } = order;
  const buyer = await lockBusiness(ctx, business_id);
  ensureClear(await whyNotDraw(ctx, buyer, await lineOf(ctx, business_id), order));

  const proposal = await proposeDraw(ctx, order, tenor);
  requireCostAsRead(proposal, expectedCost);
  const acceptance = { business_id, language: actor.language, actor, order_id: order.id };
  const draw = await lend(ctx, await recordAcceptance(ctx, acceptance, proposal), ctx.today);
  await ctx.db
    .update(creditLines)
    .set({ used: sql`${creditLines.used} + ${total_amount}` })
    .where(eq(creditLines.buyer_id, business_id));
  await post(ctx, {
    cause: 'draw',
    subject_id: order.id,
    business_id,
    debit: { loans_to_pay_out: total_amount },
    credit: { buyer_advances: total_amount },
  });
  return draw;
}
