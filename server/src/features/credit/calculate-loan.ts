import type { Read } from '@agri/core/contract/index';
import { costOf } from '@agri/core/rules/loans/cost';
import { firstInterestOf, termsOf } from '@agri/core/rules/loans/terms';
import { rupees } from '@agri/core/rules/money';
import { refuseField, refuseInput } from '../../base/refusal';

export function calculateLoan({
  months,
  fee = 0,
  instalment,
  ...asked
}: Read<'POST /loans/calculate', 'body'>) {
  if (fee >= asked.principal) refuseField('fee', 'too_big', { max: rupees(asked.principal - 1) });
  const agreement = { ...asked, kind: 'instant', tenor: months, late_rate_pct: 0, fee } as const;
  const usual = termsOf(agreement);
  const terms = { ...usual, instalment: instalment ?? usual.instalment };
  const interest = firstInterestOf(terms);
  if (terms.instalment < interest)
    refuseInput('schedule_never_ends', { instalment: terms.instalment, interest });
  return costOf(agreement, terms);
}
