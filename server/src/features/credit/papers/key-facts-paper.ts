import type { Language } from '@agri/core/locales/languages';
import { dayOf } from '@agri/core/rules/dates';
import type { Block, Paper } from '../../../base/pdf';
import type { Business } from '../../../base/tables/accounts';
import type { Loan } from '../../../base/tables/credit';
import { formatsIn, say } from '../../../base/words';
import { keyFactsOf } from '../key-facts';
import { referenceOf } from '../queries';
import { columnsOf, partiesOf } from './parts';

type Facts = ReturnType<typeof keyFactsOf>;

function figures(language: Language, facts: Facts): Block {
  const { rupees, percent } = formatsIn(language);
  return {
    kind: 'rows',
    rows: [
      [say(language, 'credit.facts.principal'), rupees(facts.principal)],
      [say(language, 'credit.facts.fee'), rupees(facts.fee)],
      [say(language, 'credit.facts.netPayout'), rupees(facts.net_payout)],
      [
        say(language, 'credit.facts.term'),
        say(language, `credit.facts.terms.${facts.kind}`, { tenor: facts.tenor }),
      ],
      [
        say(language, 'credit.facts.rate'),
        say(language, 'credit.facts.perYear', { rate: facts.annual_rate_pct }),
      ],
      [say(language, 'credit.facts.apr'), percent(facts.apr_pct)],
      [say(language, 'credit.facts.interest'), rupees(facts.total_interest)],
      [say(language, 'credit.facts.totalCost'), rupees(facts.total_cost)],
    ],
    total: [say(language, 'credit.facts.total'), rupees(facts.total_repayable)],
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
  const facts = keyFactsOf({ ...loan, disbursed_on: dayOf(loan.accepted_at) });
  const conditions = [
    say(language, 'credit.facts.counting'),
    say(language, 'credit.facts.late', { rate: facts.late_rate_pct }),
    say(language, 'credit.facts.prepayment'),
    say(language, 'credit.facts.coolingOff', { until: facts.cooling_off_until }),
    say(language, 'credit.complaints', { contact: facts.grievance_contact }),
    say(language, 'credit.facts.accepted', { at: loan.accepted_at }),
  ];
  return {
    title: say(language, 'credit.facts.title'),
    subtitle: say(language, 'credit.facts.subtitle', {
      kind: say(language, `credit.kinds.${loan.kind}`),
      reference: referenceOf(loan),
      proposal: loan.proposal_number,
    }),
    footer: loan.lender,
    blocks: [
      partiesOf(language, borrower, loan.lender),
      figures(language, facts),
      { kind: 'heading', text: say(language, 'credit.facts.schedule') },
      schedule(language, facts),
      { kind: 'heading', text: say(language, 'credit.facts.conditions') },
      ...conditions.map((text): Block => ({ kind: 'paragraph', text })),
    ],
  };
}
