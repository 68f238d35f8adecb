import { momentOf } from '@agri/core/rules/dates';
import { eq } from 'drizzle-orm';
import { reading, transact } from '../base/context';
import { only } from '../base/rows';
import { ledgerLines, type LedgerAccount } from '../base/tables/ledger';
import { transfers } from '../base/tables/transfers';
import type { Client } from '../demo/client';
import { openBusiness } from '../demo/steps/accounts';
import { grantCredit } from '../demo/steps/underwriting';
import { lockBusiness } from '../features/accounts/business/rows';
import { proposeInstantLoan } from '../features/credit/key-facts';
import { openInstantLoan } from '../features/credit/open-instant-loan';
import { balanceOf } from '../features/ledger/balance';
import { settleTransfer } from '../features/transfers/settle-transfer';
import type { TestStage } from './stage';

/** Lends ₹1,00,000 at 12% for 12 months, without asking whether the business qualifies. */
export async function lendALakh(stage: TestStage, borrower: Client & { id: string }) {
  const { id } = await transact(stage.services, async (ctx) => {
    const terms = { principal: 1_00_000_00, annual_rate_pct: 12_00, tenor: 12 };
    const proposal = await proposeInstantLoan(ctx, await lockBusiness(ctx, borrower.id), terms);
    return openInstantLoan(ctx, { business_id: borrower.id, language: 'en', actor: null }, proposal);
  });
  return {
    id,
    params: { id },
    /** Under bank transfer, the payout waits for this. */
    settlePayout: (status: 'captured' | 'failed') =>
      transact(stage.services, async (ctx) => {
        const payout = only(await ctx.db.select().from(transfers).where(eq(transfers.subject_id, id)));
        await settleTransfer(ctx, payout.id, { status });
      }),
    read: () => borrower.call('GET /loans/:id', { params: { id } }),
    booked: (account: LedgerAccount) =>
      balanceOf(reading(stage.services), account, eq(ledgerLines.subject_id, id)),
  };
}

/** A buyer with a credit line, and deals that cost it exactly ₹2,500 a quintal. */
export async function buyerWithLine(stage: TestStage, limit: string) {
  const buyer = await openBusiness(stage);
  const supplier = await openBusiness(stage);
  await grantCredit(stage, buyer, limit);
  const dealFor = (qty: string) => ({
    buyer,
    supplier,
    commodity_id: 'wheat',
    qty,
    price: '2365',
    buyer_price: '2440',
  });
  return { buyer, supplier, dealFor };
}

/** Moves the clock with no job run on the way, as if the server had been down, and then runs them. */
export async function skipTo(stage: TestStage, day: string, time = '11:00') {
  stage.clock.moveTo(momentOf(day, time));
  await stage.runJobs();
}
