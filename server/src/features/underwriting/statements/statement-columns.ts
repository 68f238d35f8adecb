import { wordsOf } from '../../../base/sheets/find-header';

const DAY = '(date|dat|dt|दिनांक|तारीख|तिथि)';
const TRANSACTION = '(transaction|transactions|txn|tran|trans|trn|लेनदेन)';
const AMOUNT = '(amount|amt|राशि|रकम)';
const OUT = '(debits?|dr|withdrawals?|withdrawls?|withdrawn|paidout|moneyout|नामे|निकासी|आहरण|डेबिट)';
const IN = '(credits?|cr|deposits?|deposited|paidin|moneyin|जमा|क्रेडिट)';
const EITHER_WAY = `(${OUT}+(or)?${IN}+|${IN}+(or)?${OUT}+|dc|cd)`;

const HEADINGS = {
  date: `(${TRANSACTION}|entry|book|booking|gl)?(post|posted|posting)?${DAY}(of${TRANSACTION})?((and)?time)?`,
  value_date: `(value|val)${DAY}`,
  narration: `(${TRANSACTION}|account)?(narration|narrative|description|particulars?|remarks?|details?|विवरण)`,
  debit: `${AMOUNT}?${OUT}+${AMOUNT}?`,
  credit: `${AMOUNT}?${IN}+${AMOUNT}?`,
  amount: `${TRANSACTION}?${AMOUNT}${EITHER_WAY}?`,
  side: `(${TRANSACTION}?(type)?${EITHER_WAY}(indicator|flag|type)?|(${TRANSACTION}|${AMOUNT})?type)`,
  balance: `(closing|running|available|account|total|ledger|net)?(balance|bal|शेष|बैलेंस)${AMOUNT}?${EITHER_WAY}?`,
};
export type StatementColumn = keyof typeof HEADINGS;

const PATTERNS = (Object.keys(HEADINGS) as StatementColumn[]).map((column) => ({
  column,
  pattern: new RegExp(`^${HEADINGS[column]}$`),
}));
const CURRENCY_OR_FORMAT = /\b(in )?(inr|rs|rupees)\b|\bdd (mm|mmm|mon) (yy|yyyy)\b/g;

function named(words: string[]): StatementColumn | undefined {
  const name = words.join(' ').replace(CURRENCY_OR_FORMAT, '').replaceAll(' ', '');
  return PATTERNS.find(({ pattern }) => pattern.test(name))?.column;
}

/** Every word must be known, so that "Amount (USD)" or "Debit count" is never taken for rupees. */
export function statementColumnOf(heading: string): StatementColumn | undefined {
  const words = wordsOf(heading.replace(/\bin\s*₹/i, ''));
  // Public-sector banks print each heading in Hindi and in English.
  return named(words) ?? named(words.filter((word) => /^\w/.test(word)));
}
