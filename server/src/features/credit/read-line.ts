import { and, eq, isNotNull } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { explain } from '../../base/refusal';
import { loans } from '../../base/tables/credit';
import { availableOn, lineOf } from './lines';
import { nextDueOf } from './present-loan';
import { replayAll } from './queries';
import { whyLineIsShut } from './why-not-draw';

const NO_LINE = { status: null, limit: 0, used: 0, annual_turnover: null, frozen_at: null };

export async function readLine(ctx: Context, { business, language }: Member) {
  const line = await lineOf(ctx, business.id);
  const shut = line?.status === 'approved' ? await whyLineIsShut(ctx, business, line) : null;
  const [soonest] = await replayAll(
    ctx,
    await ctx.db
      .select()
      .from(loans)
      .where(and(eq(loans.business_id, business.id), isNotNull(loans.next_due_on)))
      .orderBy(loans.next_due_on, loans.number)
      .limit(1),
  );
  const nextDue = soonest && nextDueOf(soonest.position);
  return {
    ...(line ?? NO_LINE),
    available: availableOn(line),
    blocked: shut && explain(language, shut),
    next_due: nextDue ? { ...nextDue, loan_id: soonest.loan.id } : null,
  };
}
