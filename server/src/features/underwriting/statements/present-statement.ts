import type { Language } from '@agri/core/locales/languages';
import { monthOf } from '@agri/core/rules/dates';
import { ratio } from '@agri/core/rules/decimal';
import { RUPEE } from '@agri/core/rules/money';
import { monthsBetween } from '@agri/core/rules/score/inputs';
import type { StatementFault, StatementReading, Unread } from '@agri/core/rules/statements';
import { say } from '../../../base/words';

/** An import must refuse these. A statement may be one, so its message gives no advice. */
const FOR_STAFF = ['sheet_pdf', 'sheet_photo', 'sheet_old_xls'] as const;

const isStatementFault = (fault: string): fault is StatementFault => fault.startsWith('statement_');

function whyUnread(language: Language, { unreadable, row, value }: Unread): string {
  const own = isStatementFault(unreadable) ? unreadable : FOR_STAFF.find((fault) => fault === unreadable);
  const cause = say(language, own ? `sheets.statements.${own}` : `refusals.${unreadable}`, { row, value });
  return say(language, 'sheets.statements.goesToStaff', { cause });
}

export function presentStatement(language: Language, reading: StatementReading | null) {
  if (!reading) return { readable: false };
  if ('unreadable' in reading) return { readable: false, message: whyUnread(language, reading) };
  // A calendar month counts even if it had no entries.
  const months = 1 + monthsBetween(`${monthOf(reading.first_date)}-01`, reading.last_date);
  return {
    ...reading,
    readable: true,
    monthly_credits: RUPEE * ratio([reading.total_credits], months * RUPEE),
  };
}
