import type { FieldRule } from './fields';

/** Typed the same in every language. */
export const CONFIRMING_WORD = 'DELETE';

export const UNDO_DAYS = 7;
export const ARCHIVE_YEARS = 8;

/** What can stand in the way of a deletion. */
export const DELETION_BLOCKS = ['order', 'receivable', 'transfer', 'loan', 'write_off', 'debt'] as const;

export const ARCHIVE_KINDS = ['tax_paper', 'loan_agreement'] as const;

export const confirmingWordRule: FieldRule<string> = (typed) =>
  typed.trim() === CONFIRMING_WORD ? { value: CONFIRMING_WORD } : { problem: 'type_delete' };
