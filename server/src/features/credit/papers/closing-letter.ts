import { sum } from '@agri/core/rules/decimal';
import type { Member } from '../../../base/actor';
import type { Paper } from '../../../base/pdf';
import { refuse } from '../../../base/refusal';
import type { Loan } from '../../../base/tables/credit';
import { formatsIn, say } from '../../../base/words';
import { referenceOf } from '../queries';
import { partiesOf } from './parts';

export function closingLetter(loan: Loan, { business, language }: Member): Paper {
  const reference = referenceOf(loan);
  if (loan.status !== 'closed') refuse('loan_not_closed', { reference });
  const { rupees } = formatsIn(language);
  const { principal, interest_earned, charges_earned } = loan;
  const kind = say(language, `credit.kinds.${loan.kind}`);
  return {
    title: say(language, 'credit.closing.title'),
    subtitle: `${kind} ${reference}`,
    footer: say(language, 'credit.complaints', { contact: loan.grievance_contact }),
    blocks: [
      partiesOf(language, business, loan.lender),
      {
        kind: 'paragraph',
        text: say(language, 'credit.closing.body', {
          kind,
          reference,
          principal,
          from: loan.disbursed_on,
          on: loan.closed_on,
        }),
      },
      {
        kind: 'rows',
        rows: [
          [say(language, 'credit.columns.principal'), rupees(principal)],
          [say(language, 'credit.columns.interest'), rupees(interest_earned)],
          [say(language, 'credit.columns.charges'), rupees(charges_earned)],
        ],
        total: [
          say(language, 'credit.closing.total'),
          rupees(sum([principal, interest_earned, charges_earned])),
        ],
      },
      { kind: 'paragraph', text: say(language, 'credit.closing.proviso'), small: true },
    ],
  };
}
