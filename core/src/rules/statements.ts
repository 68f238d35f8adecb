import type { Day } from './dates';
import type { Paise } from './money';
import type { SheetFault } from './sheets';

export interface StatementMonth {
  /** `YYYY-MM`. */
  month: string;
  credits: Paise;
  debits: Paise;
}

/** What a bank statement shows. The balances are null for a file that prints none. */
export interface StatementSummary {
  rows: number;
  first_date: Day;
  last_date: Day;
  total_credits: Paise;
  total_debits: Paise;
  opening_balance: Paise | null;
  closing_balance: Paise | null;
  average_balance: Paise | null;
  balance_adds_up: boolean | null;
  first_break_row: number | null;
  /** Null without narrations to tell by. */
  returned_items: number | null;
  /** Only those that have entries. */
  months: StatementMonth[];
}

/** Why a spreadsheet that opened is still not understood as a statement. */
export type StatementFault =
  | 'statement_no_header'
  | 'statement_no_entries'
  | 'statement_bad_date'
  | 'statement_bad_amount'
  | 'statement_no_amount'
  | 'statement_date_order'
  | 'statement_no_balance'
  | 'statement_unclear_row'
  | 'statement_balances_differ';

export interface Unread {
  unreadable: StatementFault | SheetFault;
  row?: number;
  value?: string;
}

export type StatementReading = StatementSummary | Unread;
