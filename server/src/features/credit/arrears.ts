import { sum } from '@agri/core/rules/decimal';
import type { Paise } from '@agri/core/rules/money';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { loans } from '../../base/tables/credit';
import { isOverdue, replayAll } from './queries';

/** A business's overdue draws and loans, longest overdue first. */
export function overdueLoansOf(ctx: Context, businessId: string) {
  return ctx.db
    .select()
    .from(loans)
    .where(and(eq(loans.business_id, businessId), isOverdue(ctx)))
    .orderBy(loans.next_due_on, loans.number);
}

export async function arrearsOf(ctx: Context, businessId: string): Promise<Paise> {
  const overdue = await replayAll(ctx, await overdueLoansOf(ctx, businessId));
  return sum(overdue.map(({ position }) => position.overdue));
}
