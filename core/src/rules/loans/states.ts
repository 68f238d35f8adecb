import { rupeesRule } from '../fields';
import { MAX_AMOUNT } from '../money';

/** An instant loan is `paying_out` until its money leaves, and `cancelled` if the bank turns that away. */
export const LOAN_STATUSES = ['paying_out', 'open', 'written_off', 'closed', 'cancelled'] as const;
export type LoanStatus = (typeof LOAN_STATUSES)[number];

/** Written-off debt stays owed and repayable. */
export const OWING_STATUSES: LoanStatus[] = ['open', 'written_off'];
export const UNSETTLED_STATUSES: LoanStatus[] = ['paying_out', ...OWING_STATUSES];
export const SETTLED_STATUSES: LoanStatus[] = ['closed', 'cancelled'];

export const LINE_STATUSES = ['applied', 'approved', 'declined'] as const;

/** Where a payment came from: the borrower, a refund on the order, or money that the platform owed the borrower. */
export const PAYMENT_SOURCES = ['repayment', 'refund', 'set_off'] as const;

export const ENTRY_KINDS = ['lent', ...PAYMENT_SOURCES, 'waiver', 'handed_back'] as const;

export const BOOK_VIEWS = ['overdue', 'write_off', 'owing', 'closed'] as const;
export type BookView = (typeof BOOK_VIEWS)[number];

/** A line that nothing is drawn on can be cut to nothing. */
export const limitRule = rupeesRule(0, MAX_AMOUNT);
