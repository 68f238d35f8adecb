import { and, eq, gt, inArray, isNotNull, ne, notInArray, sql, sum } from 'drizzle-orm';
import type { Context } from '../../base/context';
import type { Feature } from '../../base/feature';
import { creditLines, type Loan, loanEvents, loans } from '../../base/tables/credit';
import { ledgerLines } from '../../base/tables/ledger';
import { transfers } from '../../base/tables/transfers';
import { balancesOf, figuresOf } from './book-loans';
import { replayAll } from './queries';

const BATCH = 500;

async function differingFromLedger(ctx: Pick<Context, 'db' | 'today'>, batch: Loan[]): Promise<Loan[]> {
  const { subject_id, account, amount } = ledgerLines;
  const posted = await ctx.db
    .select({ subject_id, account, balance: sum(amount).mapWith(Number) })
    .from(ledgerLines)
    .where(
      inArray(
        subject_id,
        batch.map(({ id }) => id),
      ),
    )
    .groupBy(subject_id, account);
  const balances = new Map(posted.map((row) => [`${row.subject_id} ${row.account}`, row.balance]));

  const replayed = await replayAll(ctx, batch, (loan) => loan.booked_on);
  return replayed
    .filter((each) => {
      const expected = balancesOf({ ...each.loan, ...figuresOf(ctx, each) });
      return Object.entries(expected).some(
        ([name, balance]) => (balances.get(`${each.loan.id} ${name}`) ?? 0) !== balance,
      );
    })
    .map(({ loan }) => loan);
}

export const invariants: Feature['invariants'] = {
  'the ledger equals the replay of every loan': async (ctx) => {
    const differing: Loan[] = [];
    for (let after: number | undefined = 0; after !== undefined;) {
      const batch: Loan[] = await ctx.db
        .select()
        .from(loans)
        .where(and(gt(loans.number, after), notInArray(loans.status, ['paying_out', 'cancelled'])))
        .orderBy(loans.number)
        .limit(BATCH);
      differing.push(...(await differingFromLedger(ctx, batch)));
      after = batch.at(-1)?.number;
    }
    return differing;
  },
  'a line has used what its draws still owe': (ctx) =>
    ctx.db
      .select({ id: creditLines.id })
      .from(creditLines)
      .leftJoin(loans, and(eq(loans.business_id, creditLines.buyer_id), eq(loans.kind, 'draw')))
      .groupBy(creditLines.id)
      .having(ne(creditLines.used, sql`coalesce(sum(${loans.principal_outstanding}), 0)`)),
  'a line is within its limit, but for repayments that bounced': (ctx) =>
    ctx.db
      .select({ id: creditLines.id })
      .from(creditLines)
      .leftJoin(loans, and(eq(loans.business_id, creditLines.buyer_id), eq(loans.kind, 'draw')))
      .leftJoin(loanEvents, and(eq(loanEvents.loan_id, loans.id), isNotNull(loanEvents.reversed_at)))
      .where(gt(creditLines.used, creditLines.limit))
      .groupBy(creditLines.id)
      .having(sql`count(${loanEvents.id}) = 0`),
  'a repayment counts only while its money is in the bank': (ctx) =>
    ctx.db
      .select({ id: loanEvents.id })
      .from(loanEvents)
      .innerJoin(transfers, eq(transfers.id, loanEvents.transfer_id))
      .where(
        sql`(${loanEvents.value_on} is not null and ${loanEvents.reversed_at} is null)
          <> (${transfers.status} = 'captured' and ${transfers.reversed_at} is null)`,
      ),
  'every repayment is applied, and every loan paid out': (ctx) =>
    ctx.db
      .select({ id: ledgerLines.business_id })
      .from(ledgerLines)
      .where(inArray(ledgerLines.account, ['repayments_to_apply', 'loans_to_pay_out']))
      .groupBy(ledgerLines.business_id, ledgerLines.account)
      .having(sql`sum(${ledgerLines.amount}) <> 0`),
};
