import type { Day } from '@agri/core/rules/dates';
import { ASSET_CLASSES } from '@agri/core/rules/loans/overdue';
import { meanUsage, type Step } from '@agri/core/rules/loans/usage';
import { and, count, eq, max, notInArray } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import { creditLimits, creditLines, loans } from '../../base/tables/credit';
import { loansSince, obligationsOf } from './obligations';
import type { Replayed } from './queries';

function principalOverTime({ loan, position }: Replayed): Step[] {
  return [
    { from_on: loan.disbursed_on, amount: loan.principal },
    ...position.applied.map(({ event, principalAfter }) => ({
      from_on: event.value_on,
      amount: principalAfter,
    })),
  ];
}

/** How a business has borrowed and paid since `from`, and where it stands today. */
export async function creditRecordOf(ctx: Context, businessId: string, from: Day) {
  const borrowed = await loansSince(ctx, businessId, from);
  const limits = await ctx.db
    .select({ from_on: creditLimits.from_on, amount: creditLimits.limit })
    .from(creditLimits)
    .innerJoin(creditLines, eq(creditLines.id, creditLimits.line_id))
    .where(eq(creditLines.buyer_id, businessId))
    .orderBy(creditLimits.from_on);
  const ever = only(
    await ctx.db
      .select({ loans: count(), written_off_on: max(loans.written_off_on) })
      .from(loans)
      .where(and(eq(loans.business_id, businessId), notInArray(loans.status, ['paying_out', 'cancelled']))),
  );
  const positions = borrowed.map(({ position }) => position);
  return {
    obligations: await obligationsOf(ctx, businessId, from, borrowed),
    days_overdue: Math.max(0, ...positions.map(({ daysOverdue }) => daysOverdue)),
    asset_class:
      ASSET_CLASSES.findLast((name) => positions.some(({ assetClass }) => assetClass === name)) ?? 'standard',
    ever_borrowed: ever.loans > 0,
    written_off_on: ever.written_off_on,
    usage_pct: meanUsage(
      limits,
      borrowed.filter(({ loan }) => loan.kind === 'draw').map(principalOverTime),
      ctx.today,
    ),
  };
}
