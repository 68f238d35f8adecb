import { underwriting as onScreen } from '../app/underwriting';

export const underwriting = {
  refusals: {
    application_waiting: 'Your application is with our credit desk. You can apply again once it is decided.',
    applicant_barred: 'This business cannot borrow just now. It is told: “{{why}}”',
    own_first_approval: 'You gave the first approval, so another member of staff must give the second.',
    no_first_approval: 'This application has no first approval to confirm.',
    no_loan_offer: 'There is no loan on offer just now. {{why}}',
    loan_needs_review: 'Our credit desk must review this loan first. Ask for a review.',
    loan_needs_no_review: 'This loan needs no review. You can accept it now.',
    loan_cost_changed:
      'The terms have changed, and this loan now costs {{total_cost, rupees}}. Read the key facts again.',
  },
  notices: {
    credit_approved: 'Your working capital limit is now {{limit, rupees}}.',
    credit_declined: 'We could not approve your application {{reference}}. Finance shows the reason.',
    loan_review_approved:
      'You can borrow up to {{amount, rupees}} as an instant loan. Accept it by {{until, day}}.',
    loan_review_declined:
      'We could not approve your instant loan of {{amount, rupees}}. Its page shows the reason.',
    score_ready: 'Your credit score is ready: {{score}}, Band {{band}}.',
    score_rose: 'Your credit score has risen to {{score}}, Band {{band}}.',
    score_fell: 'Your credit score has fallen to {{score}}, Band {{band}}. See how to raise it.',
  },
  events: {
    credit_applied_for: 'Applied for a limit of {{limit, rupees}}',
    credit_proposed: 'Gave first approval to a limit of {{limit, rupees}}',
    credit_approved: 'Approved a limit of {{limit, rupees}}',
    credit_declined: 'Declined an application for working capital',
    loan_review_approved: 'Approved an instant loan of {{amount, rupees}}',
    loan_review_declined: 'Declined an instant loan of {{amount, rupees}}',
  },
  factors: onScreen.factors,
  reasons: {
    overdue: {
      title_one: 'A repayment is {{count}} day overdue',
      title_other: 'A repayment is {{count}} days overdue',
      step: 'Pay all that is overdue to lift the cap of {{cap}}',
    },
    written_off: {
      title: 'A write-off holds your score at {{cap}}',
      step: 'Repay what is owed. The cap ends 24 months after the write-off',
    },
    late_payments: {
      title_one: '{{count}} of {{payments}} payments was late',
      title_other: '{{count}} of {{payments}} payments were late',
      step: 'Pay by the due date. Each payment on time wins points back',
    },
    few_payments: {
      title_one: '{{count}} payment on record, none late',
      title_other: '{{count}} payments on record, none late',
      step: 'Each payment on time adds points, and repaying credit adds the most',
    },
    long_delay: {
      title_one: 'Longest delay was {{count}} day',
      title_other: 'Longest delay was {{count}} days',
      step: 'Make every repayment by its due date. A delay counts for 12 months',
    },
    never_borrowed: {
      title: 'No borrowing yet, which earns {{points}} points',
      step: 'If you need credit, repaying it on time earns the rest',
    },
    high_usage: {
      title: '{{usage, percent}} of limit used over 90 days',
      step: 'Keep it to {{target, percent}} or less to gain {{gain}} points',
    },
    no_line: {
      title: 'No working capital limit, which earns {{points}} points',
      step: 'A buyer that uses half of its limit or less earns the rest',
    },
    low_volume: {
      title: '{{trade, rupees}} traded in 12 months',
      step: 'Reach {{target, rupees}} to gain {{gain}} points',
    },
    few_months: {
      title_one: 'Traded in {{count}} of the last 12 months',
      title_other: 'Traded in {{count}} of the last 12 months',
      step: 'Each month with trade adds 10 points, up to {{target}} months',
    },
    faults: {
      title_one: '{{count}} of {{orders}} orders was cancelled by you or lost in a dispute',
      title_other: '{{count}} of {{orders}} orders were cancelled by you or lost in a dispute',
      step: 'See each confirmed order through as agreed',
    },
    short_record: {
      title_one: '{{count}} order completed, none at fault',
      title_other: '{{count}} orders completed, none at fault',
      step: 'Each completed order adds a little',
    },
    few_partners: {
      title_one: 'Traded with {{count}} business',
      title_other: 'Traded with {{count}} businesses',
      step: 'Each new partner adds 6 points, up to {{target}} partners',
    },
    newly_verified: {
      title_one: 'Verified for {{count}} month',
      title_other: 'Verified for {{count}} months',
      step: 'This grows by itself until {{target}} months',
    },
  },
  shortfalls: {
    few_orders: {
      title_one: '{{count}} more completed order is needed',
      title_other: '{{count}} more completed orders are needed',
      step: 'A score needs {{needed}} orders whose quality was accepted',
    },
    few_days: {
      title_one: '{{count}} more day to go',
      title_other: '{{count}} more days to go',
      step: 'A score starts {{needed}} days after your business is verified',
    },
    low_score: {
      title: 'Your score is {{score}}, and a loan needs {{needed}}',
      step: 'Paying on time and completing orders raise it',
    },
    few_months: {
      title_one: '{{count}} more month to go',
      title_other: '{{count}} more months to go',
      step: 'Loans start {{needed}} months after your business is verified',
    },
    few_partners: {
      title_one: '{{count}} more trading partner is needed',
      title_other: '{{count}} more trading partners are needed',
      step: 'Complete orders with {{needed}} unrelated businesses',
    },
    low_trade: {
      title: '{{trade, rupees}} traded in 12 months',
      step: 'The smallest loan needs {{needed, rupees}} of completed trade',
    },
    account_changing: {
      title: 'Your new bank account is being checked',
      step: 'You can borrow 7 days after it is approved',
    },
    new_account: {
      title: 'Your bank account changed recently',
      step: 'For your safety, you can borrow from {{on, fullDay}}',
    },
    band_closed: {
      title: 'We are not lending in Band {{band}} just now',
      step: 'A higher score may bring an offer',
    },
    review_waiting: {
      title: 'Our credit desk is reviewing your request for {{amount, rupees}}',
      step: 'We will tell you here and by SMS',
    },
    review_declined: {
      title: 'Our credit desk declined: {{reason}}',
      step: 'You can ask again from {{on, fullDay}}',
    },
  },
  report: {
    title: 'Credit score report',
    subtitle: '{{name}} · {{on, fullDay}}',
    score: 'Score: {{score}} of {{most}}, Band {{band}}',
    notScored: onScreen.score.notYet,
    factor: 'Factor',
    points: 'Points',
    most: 'Out of',
    base: 'Starting points',
    total: 'Total, before any cap for arrears',
    reasons: onScreen.score.reasons,
    reason: 'Reason',
    nextStep: 'Next step',
    missed: onScreen.score.missed,
    history: onScreen.score.history,
    version: 'Agri Market score, rules version {{rule_version}}',
    notBureau: `${onScreen.score.notBureau} ${onScreen.score.howNotes}`,
  },
};
