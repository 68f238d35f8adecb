import { addDays } from '@agri/core/rules/dates';
import { toDecimal } from '@agri/core/rules/decimal';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loanEvents } from '../../base/tables/credit';
import { openBusiness } from '../../demo/steps/accounts';
import { confirmTransfer } from '../../demo/steps/payouts';
import { findDiscrepancies } from '../../find-discrepancies';
import { lendALakh, skipTo } from '../../testing/borrowers';
import { openStage } from '../../testing/stage';

const anyStep = fc.record({
  wait: fc.integer({ min: 0, max: 45 }),
  act: fc.constantFrom('repay', 'repay', 'repay', 'reverse', 'waive'),
  paise: fc.oneof(fc.constant(8_885_00), fc.integer({ min: 1, max: 70_000_00 })),
  backDated: fc.integer({ min: 0, max: 25 }),
});

test('the ledger equals the replay after any run of late, back-dated, bounced and waived payments', async () => {
  const stage = await openStage({ bankTransfers: true });
  const borrower = await openBusiness(stage);
  const reason = 'Bank advice';

  async function take({ act, paise, backDated }, { params }) {
    const account = await stage.staff.call('GET /ops/loans/:id', { params });
    if (act === 'repay' && account.status === 'open') {
      const body = { amount: toDecimal(paise), lower_instalment: paise % 2 === 1 };
      const { transfer_id } = await borrower.call('POST /loans/:id/repayments', { params, body });
      await confirmTransfer(stage, borrower, transfer_id, addDays(stage.today(), -backDated));
    } else if (act === 'reverse' && account.reversible.length) {
      const transaction_id = account.reversible[paise % account.reversible.length];
      await stage.staff.call('POST /ops/loans/:id/reversals', { params, body: { transaction_id, reason } });
    } else if (act === 'waive' && account.actions.waive) {
      await stage.staff.call('POST /ops/loans/:id/waivers', {
        params,
        body: { amount: account.charges_outstanding, reason },
      });
    }
  }

  for (const life of fc.sample(fc.array(anyStep, { minLength: 7, maxLength: 9 }), {
    seed: 20_270_106,
    numRuns: 6,
  })) {
    const loan = await lendALakh(stage, borrower);
    await loan.settlePayout('captured');
    for (const step of life) {
      await skipTo(stage, addDays(stage.today(), step.wait));
      await take(step, loan);
      expect(toDecimal(await loan.booked('loan_principal'))).toBe((await loan.read()).principal_outstanding);
    }
    expect(await findDiscrepancies(stage.db, stage.clock.now())).toEqual([]);
  }
  const kinds = new Set(
    (await stage.db.select().from(loanEvents)).map(({ kind, reversed_at }) =>
      reversed_at ? 'reversed' : kind,
    ),
  );
  expect([...kinds].sort()).toEqual(['handed_back', 'payment', 'reversed', 'waiver']);
});
