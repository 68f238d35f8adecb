import { daysBetween, monthOf } from '@agri/core/rules/dates';
import { sum } from '@agri/core/rules/decimal';
import { MAX_AMOUNT, type Paise } from '@agri/core/rules/money';
import type { StatementMonth, StatementReading, StatementSummary } from '@agri/core/rules/statements';
import { readSheet } from '../../../base/sheets/read-sheet';
import { countReturns } from './count-returns';
import { followBalance, type Trail } from './follow-balance';
import { type Entry, readEntries } from './read-entries';
import { statementColumnOf } from './statement-columns';

function monthsOf(entries: Entry[]): StatementMonth[] {
  const months = new Map<string, StatementMonth>();
  for (const { day, amount } of entries) {
    const totals = months.get(monthOf(day)) ?? { month: monthOf(day), credits: 0, debits: 0 };
    totals[amount > 0 ? 'credits' : 'debits'] += Math.abs(amount);
    months.set(totals.month, totals);
  }
  return [...months.values()].sort((a, b) => a.month.localeCompare(b.month));
}

/** The mean of each day's closing balance, from the first entry to the last, as a bank works it out. */
function averageBalance(entries: Entry[]): Paise {
  const closings = [...new Map(entries.map(({ day, balance }) => [day, balance ?? 0]))].sort(([a], [b]) =>
    a.localeCompare(b),
  );
  let [paiseDays, days] = [0n, 0n];
  closings.forEach(([day, balance], index) => {
    const next = closings[index + 1];
    const held = BigInt(next ? daysBetween(day, next[0]) : 1);
    paiseDays += BigInt(balance) * held;
    days += held;
  });
  return Number((paiseDays + (paiseDays < 0n ? -days : days) / 2n) / days);
}

function summarise({ entries, opening, breaks }: Trail): StatementSummary {
  const months = monthsOf(entries);
  const days = entries.map(({ day }) => day).sort();
  return {
    rows: entries.length,
    first_date: days[0] ?? '',
    last_date: days.at(-1) ?? '',
    total_credits: sum(months.map(({ credits }) => credits)),
    total_debits: sum(months.map(({ debits }) => debits)),
    opening_balance: opening,
    closing_balance: entries.at(-1)?.balance ?? null,
    average_balance: opening === null ? null : averageBalance(entries),
    balance_adds_up: opening === null ? null : breaks.length === 0,
    first_break_row: breaks[0] ?? null,
    returned_items: entries.some(({ narration }) => narration) ? countReturns(entries) : null,
    months,
  };
}

/** A statement's figures, or why there are none. It is all of the file or nothing. */
export async function readStatement(bytes: Uint8Array): Promise<StatementReading> {
  const sheet = await readSheet(bytes, statementColumnOf);
  if ('unreadable' in sheet) return sheet;
  const read = readEntries(sheet.rows);
  if ('unreadable' in read) return read;
  if (sum(read.entries.map(({ amount }) => Math.abs(amount))) > 100 * MAX_AMOUNT)
    return { unreadable: 'sheet_too_big' };
  const trail = followBalance(read.entries);
  return 'unreadable' in trail ? trail : summarise(trail);
}
