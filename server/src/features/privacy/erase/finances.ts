import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { creditLines } from '../../../base/tables/credit';
import { insuranceCovers } from '../../../base/tables/insurance';
import { payouts, receivables } from '../../../base/tables/receivables';
import { transfers } from '../../../base/tables/transfers';
import { creditApplications, creditScores, loanReviews } from '../../../base/tables/underwriting';

/** Statements, scores and bank details go. Amounts and bank references stay, since the books rest on them. */
export async function eraseFinances({ db }: Context, id: string): Promise<void> {
  for (const table of [creditApplications, loanReviews, creditScores])
    await db.delete(table).where(eq(table.business_id, id));
  await db
    .update(creditLines)
    .set({ limit: 0, annual_turnover: 0, freeze_reason: null })
    .where(eq(creditLines.buyer_id, id));

  const theirs = db.select({ id: receivables.id }).from(receivables).where(eq(receivables.supplier_id, id));
  await db.update(payouts).set({ bank_account_last4: null }).where(inArray(payouts.receivable_id, theirs));
  await db.update(transfers).set({ failure_reason: null }).where(eq(transfers.business_id, id));

  const covers = eq(insuranceCovers.business_id, id);
  await db
    .delete(insuranceCovers)
    .where(and(covers, inArray(insuranceCovers.status, ['requested', 'declined'])));
}
