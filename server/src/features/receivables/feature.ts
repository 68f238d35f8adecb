import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { ledgerLines } from '../../base/tables/ledger';
import { payouts, receivables as receivableTable } from '../../base/tables/receivables';
import { transfers } from '../../base/tables/transfers';
import { debtRepaymentSettled, debtToRepay } from './debt';
import { payoutSettled, payWhatIsDue } from './pay-receivable';
import { receivableRoutes } from './routes';

export const receivables: Feature = {
  routes: receivableRoutes,
  jobs: [payWhatIsDue],
  settlements: { payout: payoutSettled, debt_repayment: debtRepaymentSettled },
  openActions: { debt_to_repay: (ctx, business) => debtToRepay(ctx, business.id) },
  invariants: {
    'the ledger owes a supplier what is left of each receivable': ({ db }) =>
      db
        .select({ id: receivableTable.id })
        .from(receivableTable)
        .leftJoin(
          ledgerLines,
          and(eq(ledgerLines.subject_id, receivableTable.id), eq(ledgerLines.account, 'supplier_payable')),
        )
        .groupBy(receivableTable.id)
        .having(
          sql`coalesce(-sum(${ledgerLines.amount}), 0) <> ${receivableTable.amount} - ${receivableTable.covered}`,
        ),
    'a paid receivable is wholly met': ({ db }) =>
      db
        .select({ id: receivableTable.id })
        .from(receivableTable)
        .where(and(eq(receivableTable.status, 'paid'), ne(receivableTable.covered, receivableTable.amount))),
    'a payout agrees with its transfer': ({ db }) =>
      db
        .select({ id: payouts.id })
        .from(payouts)
        .innerJoin(transfers, eq(transfers.id, payouts.transfer_id))
        .where(
          or(
            ne(payouts.net_amount, transfers.amount),
            ne(sql`replace(${payouts.status}, 'paid', 'captured')`, transfers.status),
          ),
        ),
    'no receivable is paid twice': ({ db }) =>
      db
        .select({ id: transfers.subject_id })
        .from(transfers)
        .where(and(eq(transfers.purpose, 'payout'), ne(transfers.status, 'failed')))
        .groupBy(transfers.subject_id)
        .having(sql`count(*) > 1`),
  },
};
