import type { Language } from '@agri/core/locales/languages';
import { dayOf } from '@agri/core/rules/dates';
import type { Block, Paper } from '../../../base/pdf';
import type { Business } from '../../../base/tables/accounts';
import type { Loan } from '../../../base/tables/credit';
import { formatsIn, say, sayWithin } from '../../../base/words';
import { keyFactsOf } from '../key-facts';
import { referenceOf } from '../queries';
import { columnsOf, partiesOf } from './parts';

type Facts = ReturnType<typeof keyFactsOf>;

function figures(language: Language, facts: Facts): Block {
  const words = sayWithin(language, 'credit.facts');
  const { rupees, percent } = formatsIn(language);
  return {
    kind: 'rows',
    rows: [
      [words('principal'), rupees(facts.principal)],
      [words('fee'), rupees(facts.fee)],
      [words('netPayout'), rupees(facts.net_payout)],
      [words('term'), words(`terms.${facts.kind}`, { tenor: facts.tenor })],
      [words('rate'), words('perYear', { rate: facts.annual_rate_pct })],
      [words('apr'), percent(facts.apr_pct)],
      [words('interest'), rupees(facts.total_interest)],
      [words('totalCost'), rupees(facts.total_cost)],
    ],
    total: [words('total'), rupees(facts.total_repayable)],
  };
}

function schedule(language: Language, facts: Facts): Block {
  const { rupees, fullDay } = formatsIn(language);
  return {
    kind: 'table',
    columns: columnsOf(language, ['number', 'date'], ['principal', 'interest', 'amount', 'balance']),
    rows: facts.schedule.map((row) => [
      String(row.number),
      fullDay(row.due_date),
      ...[row.principal, row.interest, row.amount, row.balance].map(rupees),
    ]),
  };
}

/** The agreement: the key facts as they stood on the day of acceptance, in the language in which they were read. */
export function keyFactsPaper(loan: Loan, borrower: Business): Paper {
  const { language } = loan;
  const words = sayWithin(language, 'credit.facts');
  const facts = keyFactsOf({ ...loan, disbursed_on: dayOf(loan.accepted_at) });
  const conditions = [
    words('counting'),
    words('late', { rate: facts.late_rate_pct }),
    words('prepayment'),
    words('coolingOff', { until: facts.cooling_off_until }),
    say(language, 'credit.complaints', { contact: facts.grievance_contact }),
    words('accepted', { at: loan.accepted_at }),
  ];
  return {
    title: words('title'),
    subtitle: words('subtitle', {
      kind: say(language, `credit.kinds.${loan.kind}`),
      reference: referenceOf(loan),
      proposal: loan.proposal_number,
    }),
    footer: loan.lender,
    blocks: [
      partiesOf(language, borrower, loan.lender),
      figures(language, facts),
      { kind: 'heading', text: words('schedule') },
      schedule(language, facts),
      { kind: 'heading', text: words('conditions') },
      { kind: 'paragraph', text: conditions.join('\n') },
    ],
  };
}
