import { UNSETTLED_STATUSES } from '@agri/core/rules/loans/states';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { type Loan, loans } from '../../base/tables/credit';

/** The draws and loans that a business still owes on, or is about to receive. */
export function openDebtOf(ctx: Context, businessId: string): Promise<Loan[]> {
  return ctx.db
    .select()
    .from(loans)
    .where(and(eq(loans.business_id, businessId), inArray(loans.status, UNSETTLED_STATUSES)))
    .orderBy(loans.number);
}
